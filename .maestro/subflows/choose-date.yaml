appId: app.earshot.mobile
---
# Accepts the suggested date, tomorrow evening: one sheet on iOS, two dialogs on Android.
- runFlow:
    file: scroll-and-tap.yaml
    env:
      LABEL: '.*, Choose a date'
- runFlow:
    when:
      platform: iOS
    commands:
      - tapOn: 'Done'
- runFlow:
    when:
      platform: Android
    commands:
      - tapOn: 'OK'
      - tapOn: 'OK'
