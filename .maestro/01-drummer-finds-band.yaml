appId: app.earshot.mobile
name: For me → post → band → video → message
---
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: 'bob@earshot.test'
- tapOn: 'Feed'
- tapOn: 'For me'
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'Jazz quartet needs a drummer, .*'
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'Quarteto Garoa Azul, Band .*'
- assertVisible: 'Active this .*'

- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'Play video 1 of .*'
# The demo video ids are invented, so the video itself does not play.
- assertVisible: 'Open in YouTube'
- tapOn: 'Back'
- tapOn: 'Back'

- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'Message'
- runFlow:
    file: subflows/send-message.yaml
    env:
      TEXT: 'I play jazz drums. Can I come on Tuesday?'
