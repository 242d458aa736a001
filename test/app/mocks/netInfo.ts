import { device } from '../device';

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    device.netInfoListeners.add(listener);
    listener({ isConnected: device.isConnected });
    return () => device.netInfoListeners.delete(listener);
  },
};
