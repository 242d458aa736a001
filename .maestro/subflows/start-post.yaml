appId: app.earshot.mobile
---
# Needs CATEGORY and TITLE, and starts on any tab.
- tapOn: 'Feed'
- tapOn: 'New post'
- tapOn: ${CATEGORY}
- tapOn:
    id: 'title-field'
- inputText: ${TITLE}
- hideKeyboard
