import { MAX_PHOTO_BYTES } from '@domain/limits';
import { createFunctionsMediaStore } from '@/services/functionsMediaStore';
import { createTestAccount } from '@test/support/accounts';
import { FUNCTIONS_URL } from '@test/support/emulator';
import { buildJpegBytes, fetchPhotoStatus } from './mediaClient';

const LOCAL_URI = 'file:///photo.jpg';

/** A store for a new account, on a device whose one file holds `bytes`. */
async function createTestStore(bytes = buildJpegBytes()) {
  const { uid, idToken } = await createTestAccount();
  const mediaStore = createFunctionsMediaStore({
    mediaUrl: `${FUNCTIONS_URL}/media`,
    auth: { getIdToken: async () => idToken },
    readBytes: async () => new Uint8Array(bytes),
  });
  return { mediaStore, path: `${uid}/photo.jpg` };
}

afterEach(() => jest.restoreAllMocks());

it('uploads 10 MB and serves the same bytes', async () => {
  const bytes = buildJpegBytes(MAX_PHOTO_BYTES);
  const { mediaStore, path } = await createTestStore(bytes);

  const { url } = await mediaStore.upload(LOCAL_URI, path);

  const servedBytes = Buffer.from(await (await fetch(url)).arrayBuffer());
  expect(servedBytes.equals(bytes)).toBe(true);
  // The account erasure tests download the whole database.
  await mediaStore.remove(url);
});

it('rejects one byte more with PHOTO_TOO_LARGE', async () => {
  const { mediaStore, path } = await createTestStore(buildJpegBytes(MAX_PHOTO_BYTES + 1));

  const result = mediaStore.upload(LOCAL_URI, path);

  await expect(result).rejects.toMatchObject({ code: 'PHOTO_TOO_LARGE' });
});

it('removes an upload', async () => {
  const { mediaStore, path } = await createTestStore();
  const { url } = await mediaStore.upload(LOCAL_URI, path);

  await mediaStore.remove(url);

  expect(await fetchPhotoStatus(url)).toBe(404);
});

it('sends no request to remove a URL of another store', async () => {
  const { mediaStore } = await createTestStore();
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());

  await mediaStore.remove('https://other.earshot.test/photo.jpg');

  expect(fetchMock).not.toHaveBeenCalled();
});

it.each([
  [
    'a connection that drops inside the body',
    () => new Response(new ReadableStream({ pull: (stream) => stream.error() })),
  ],
  ["the platform's own refusal under load", () => new Response('Rate exceeded.', { status: 429 })],
  ['a server error', () => new Response('Internal Server Error', { status: 500 })],
])('reports %s as NETWORK_UNAVAILABLE', async (_description, createResponse) => {
  const { mediaStore, path } = await createTestStore();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(createResponse());

  const result = mediaStore.upload(LOCAL_URI, path);

  await expect(result).rejects.toMatchObject({ code: 'NETWORK_UNAVAILABLE' });
});
