appId: app.earshot.mobile
---
# Needs LABEL. Centring keeps the control clear of a footer and of the tab capsule.
- scrollUntilVisible:
    element: ${LABEL}
    centerElement: true
- tapOn: ${LABEL}
