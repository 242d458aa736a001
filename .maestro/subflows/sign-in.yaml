appId: app.earshot.mobile
---
# Needs EMAIL, one of dev/testLogins.ts. Ends on the Map tab.
- runFlow: launch.yaml
- tapOn: 'Sign in'
- runFlow: submit-credentials.yaml
- extendedWaitUntil:
    visible: 'Search, .* nearby'
    timeout: 30000
