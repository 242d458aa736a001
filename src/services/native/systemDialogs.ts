import { openSettings } from 'expo-linking';
import { Alert, Share } from 'react-native';
import type { SystemDialogs } from '../services';

export const systemDialogs: SystemDialogs = {
  showAlert: (title, message, buttons) => Alert.alert(title, message, buttons),
  async share(message) {
    await Share.share({ message });
  },
  openAppSettings: openSettings,
};
