appId: app.earshot.mobile
name: Welcome → sign up → profile → map
---
- runFlow: subflows/launch.yaml
- evalScript: ${output.runId = Date.now().toString(36)}
- tapOn: 'Create account'
- runFlow:
    file: subflows/submit-credentials.yaml
    env:
      EMAIL: 'rafa-${output.runId}@earshot.test'
- tapOn: '.*accept the terms.*'
- tapOn: 'Continue'

- tapOn: 'Musician'
# The handle follows the name, so the name must be new.
- tapOn:
    id: 'name-field'
- inputText: 'Rafa ${output.runId}'
- hideKeyboard
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'Use my location'
- assertVisible: 'São Paulo.*'
- runFlow:
    file: subflows/scroll-and-tap.yaml
    env:
      LABEL: 'Drums'
- tapOn: 'Create profile'
- assertVisible: 'Search, São Paulo, .* nearby'
