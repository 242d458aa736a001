import { openSettings } from 'expo-linking';
import { Share } from 'react-native';
import { systemDialogs } from '@/services/native/systemDialogs';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

it('shares a link as the message, because Android ignores the url field', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await systemDialogs.share('https://earshot.example/post/1');

  expect(Share.share).toHaveBeenCalledWith({ message: 'https://earshot.example/post/1' });
});

it("opens the app's page in the system settings", async () => {
  await systemDialogs.openAppSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
