appId: app.earshot.mobile
---
# Starts the dev client signed out, on the bundle that `npm run dev` serves at METRO_URL.
- launchApp:
    clearState: true
    permissions:
      all: allow
# Avenida Paulista, in the middle of the demo data.
- setLocation:
    latitude: -23.5614
    longitude: -46.6559
- openLink: 'earshot://expo-development-client/?url=${encodeURIComponent(METRO_URL)}&disableOnboarding=1&disableFab=1&disableAutoLaunch=1'
# iOS can ask before it opens the link.
- runFlow:
    when:
      platform: iOS
    commands:
      - tapOn:
          text: 'Open'
          optional: true
# The first start waits for Metro to build the bundle.
- extendedWaitUntil:
    visible: 'Your music scene, on one map'
    timeout: 180000
