appId: app.earshot.mobile
name: Post → matches → message → filled
---
- runFlow:
    file: subflows/sign-in.yaml
    env:
      EMAIL: 'mare@earshot.test'
- runFlow:
    file: subflows/start-post.yaml
    env:
      CATEGORY: 'Musician wanted'
      TITLE: 'Substitute bassist'
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'Bass'
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'One-off'
- runFlow: subflows/choose-date.yaml
- tapOn: 'Publish as Maré Alta'

- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'Matches, .*'
- assertVisible: '.*available as a substitute.*'
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'Message Otávio Brandt'
- assertVisible: 'About this post, Substitute bassist'
- runFlow:
    file: subflows/send-message.yaml
    env:
      TEXT: 'Can you play two sets with us?'

- tapOn: 'Back'
- tapOn: 'Back'
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'Mark as filled'
- assertVisible: 'Reopen'
