import { loadEntryPoint, stubFetch } from '@test/app/loadEntryPoint';
import * as Sentry from '@sentry/react-native';
import { File, Paths } from 'expo-file-system';
import NativeMapView from '@/services/native/NativeMapView';
import { productionPushService } from '@/services/pushService';
import { device } from '@test/app/device';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: {
      firebase: { apiKey: 'release-key', projectId: 'demo-release', appId: 'release-app' },
      forceLongPolling: false,
      sentryDsn: 'https://key@sentry.example/1',
      operatorName: 'Earshot Ltda',
      supportEmail: 'help@earshot.example',
      hasIosGoogleMapsKey: true,
    },
  },
}));

const FUNCTIONS_URL = 'https://southamerica-east1-demo-release.cloudfunctions.net';

const rootElement = loadEntryPoint('index');
const { services } = rootElement.props;
const [sentryOptions] = Sentry.init.mock.lastCall;
// Each test starts with a new device.
const alertHandlersAtLoad = device.alerts.eventHandlers;

it('registers the app', () => {
  expect(rootElement.type).toBe('App');
});

it("registers Notifee's background handler before any component mounts", () => {
  expect(alertHandlersAtLoad.background).toEqual(expect.any(Function));
});

describe('services', () => {
  it('has the configuration of the release', () => {
    expect(services.config).toEqual({
      webUrl: `${FUNCTIONS_URL}/web`,
      operatorName: 'Earshot Ltda',
      supportEmail: 'help@earshot.example',
    });
  });

  it('has the native adapters', () => {
    expect(services.MapView).toBe(NativeMapView);
  });

  it('has the production push service', () => {
    expect(services.push).toBe(productionPushService);
  });

  it("sends a callable to the project's api function", async () => {
    const fetch = stubFetch({ result: null });

    await services.api.requestSignInLink({ email: 'nina@example.com', language: 'en' });

    expect(fetch).toHaveBeenCalledWith(`${FUNCTIONS_URL}/api`, expect.anything());
  });

  it("uploads a file's bytes to the project's media function", async () => {
    const fetch = stubFetch({ url: `${FUNCTIONS_URL}/media/1` });
    jest.spyOn(services.auth, 'getIdToken').mockResolvedValue('id-token');
    const file = new File(Paths.cache, 'photo.jpg');
    file.write(new Uint8Array([1, 2, 3]));

    await services.mediaStore.upload(file.uri, 'account/photo.jpg');

    const [url, { body }] = fetch.mock.lastCall;
    expect(url).toBe(`${FUNCTIONS_URL}/media?path=account%2Fphoto.jpg`);
    expect([...body]).toEqual([1, 2, 3]);
  });
});

describe('crash reporting', () => {
  it('starts Sentry without personal data or breadcrumbs', () => {
    expect(sentryOptions).toMatchObject({
      dsn: 'https://key@sentry.example/1',
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
    });
  });

  it('passes a handled error to Sentry', () => {
    const error = new Error('The query failed');

    services.reportError(error);

    expect(Sentry.captureException).toHaveBeenCalledWith(error);
  });

  it("redacts an exception's message and keeps its stack trace", () => {
    const stacktrace = { frames: [{ function: 'signIn' }] };
    const values = [{ type: 'Error', value: 'No account for nina@example.com', stacktrace }];

    const event = sentryOptions.beforeSend({ exception: { values } });

    expect(event.exception.values).toEqual([
      { type: 'Error', value: 'No account for [email]', stacktrace },
    ]);
  });

  it("redacts an event's message", () => {
    const event = sentryOptions.beforeSend({ message: 'No city near -23.5505' });

    expect(event.message).toBe('No city near [coordinate]');
  });

  it.each(['user', 'request', 'extra'])("removes an event's %s field", (fieldName) => {
    const event = sentryOptions.beforeSend({ [fieldName]: { email: 'nina@example.com' } });

    expect(event).not.toHaveProperty(fieldName);
  });
});
