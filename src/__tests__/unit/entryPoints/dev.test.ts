import { loadEntryPoint, stubFetch } from '@test/app/loadEntryPoint';
import { File } from 'expo-file-system';
import NativeMapView from '@/services/native/NativeMapView';
import { writeTestImage } from '@test/app/testImages';

// Metro's default port is 8081, so the port offset is 100.
jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'metro.example:8181' } }));

const rootElement = loadEntryPoint('dev/index');
const { services } = rootElement.props;

it('registers the app', () => {
  expect(rootElement.type).toBe('App');
});

it('hands in the native adapters', () => {
  expect(services.MapView).toBe(NativeMapView);
});

it("finds the Functions emulator at Metro's host and port offset", async () => {
  const fetch = stubFetch({ result: null });

  await services.api.requestSignInLink({ email: 'nina@example.com', language: 'en' });

  const [url] = fetch.mock.lastCall;
  expect(url).toBe('http://metro.example:8186/demo-earshot/southamerica-east1/api');
});

it("finds the Auth emulator at Metro's host and port offset", async () => {
  const fetch = stubFetch({});

  await services.auth.sendPasswordReset('nina@example.com', 'en');

  const [url] = fetch.mock.lastCall;
  expect(new URL(url).origin).toBe('http://metro.example:8183');
});

it('keeps an upload on the device', async () => {
  const { url } = await services.mediaStore.upload(writeTestImage(), 'account/photo.jpg');

  expect(new File(url).exists).toBe(true);
});
