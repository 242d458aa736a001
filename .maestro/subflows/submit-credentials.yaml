appId: app.earshot.mobile
---
# Needs EMAIL. A field and its caption share one text, so this selects the field by its id.
- tapOn:
    id: 'email-field'
- inputText: ${EMAIL}
# Enter moves to the password, and then submits.
- pressKey: Enter
- inputText: 'earshot-demo'
- pressKey: Enter
