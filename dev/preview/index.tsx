// The entry point of the browser preview: the emulators, and stand-ins for what only a phone has.
import { registerRootComponent } from 'expo';
import { browserSessionPersistence } from 'firebase/auth';
import App from '@/App';
import { createFunctionsMediaStore } from '@/services/functionsMediaStore';
import { createLocalStore } from '@/services/localStore';
import { createPhotoService } from '@/services/photoService';
import type { Services } from '@/services/services';
import {
  DEFAULT_PORTS,
  getDevServerUrl,
  getEmulatedFunctionsUrl,
  getPorts,
} from '../emulatorConfig';
import { createDevFirebaseApp, createEmulatorServices } from '../emulatorServices';
import { createFakePushService } from '../fakes/fakePushService';
import { TEST_LOGINS, TEST_PASSWORD, type TestLoginName } from '../testLogins';
import PreviewMapView from './map/PreviewMapView';
import { openPreviewUrl } from './openPreviewUrl';
import { blobFiles } from './blobFiles';
import PreviewDateTimePicker from './PreviewDateTimePicker';
import { createPreviewAlerts } from './previewAlerts';
import { previewDialogs } from './previewDialogs';
import { createPreviewFileStore, fetchBytes } from './previewFileStore';
import { createPreviewLocation } from './previewLocation';
import { previewStorage } from './previewStorage';
import PreviewVideoPlayer from './PreviewVideoPlayer';

const { hostname, port, searchParams } = new URL(window.location.href);
const address = { host: hostname, ports: getPorts(Number(port) - DEFAULT_PORTS.preview) };
const backend = createEmulatorServices(createDevFirebaseApp(), browserSessionPersistence, address);

const services: Services = {
  ...backend,
  localStore: createLocalStore(previewStorage),
  fileStore: createPreviewFileStore(getDevServerUrl(address)),
  readTextFile: async (uri) => (await fetch(uri)).text(),
  location: createPreviewLocation(searchParams.get('location')),
  dialogs: previewDialogs,
  alerts: createPreviewAlerts(searchParams.get('alerts')),
  photos: createPhotoService(blobFiles),
  DateTimePicker: PreviewDateTimePicker,
  MapView: PreviewMapView,
  openUrl: openPreviewUrl,
  VideoPlayer: PreviewVideoPlayer,
  mediaStore: createFunctionsMediaStore({
    mediaUrl: `${getEmulatedFunctionsUrl(address)}/media`,
    auth: backend.auth,
    readBytes: fetchBytes,
  }),
  push: createFakePushService('preview'),
  reportError: console.error,
};

/** `?login=nina` starts the preview signed in with that test login. */
async function startPreview(): Promise<void> {
  const email = TEST_LOGINS[searchParams.get('login') as TestLoginName];
  if (email) await services.auth.signIn(email, TEST_PASSWORD);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
