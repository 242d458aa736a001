appId: app.earshot.mobile
---
# Needs TEXT and an open conversation.
- tapOn: 'Message'
- inputText: ${TEXT}
- tapOn: 'Send'
- assertVisible: '.* · Sent'
