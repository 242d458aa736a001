function createDeviceState() {
  return {
    /** By MMKV instance id. It survives restartApp. */
    mmkvStores: {},
    /** What the user chooses in the photo picker: options of writeTestImage. Empty is Cancel. */
    selectedPhotos: [],
    alerts: {
      isGranted: false,
      willGrant: true,
      promptCount: 0,
      channelIds: new Set(),
      visible: [],
      /** Every displayed alert, including those since replaced or cancelled. */
      history: [],
      initialNotification: null,
      eventHandlers: {},
    },
    isConnected: true,
    netInfoListeners: new Set(),
    location: { isGranted: false, canAskAgain: true, willGrant: true, position: null },
  };
}

/** The state behind the mocked native modules. Each test starts with a new device. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}
