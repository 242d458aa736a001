import { MAX_PHOTO_BYTES } from '@domain/limits';
import { collections, getCollection } from '@functions/core/collections';
import { MAX_CHUNK_BYTES, readChunks } from '@functions/media/mediaChunks';
import { MAX_MULTI_CHUNK_UPLOADS_PER_DAY, MAX_UPLOADS_PER_DAY } from '@functions/media/uploadMedia';
import { createTestAccount, createTestProfile } from '@test/support/accounts';
import { FUNCTIONS_URL } from '@test/support/emulator';
import { buildJpegBytes, fetchPhotoStatus, postPhoto } from './mediaClient';

let account;

beforeEach(async () => {
  account = await createTestAccount();
});

function deletePhoto({ idToken }, url) {
  return fetch(url, { method: 'DELETE', headers: { Authorization: `Bearer ${idToken}` } });
}

async function fetchBytes(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

function exhaustQuota(name, maxCount) {
  const useTimes = Array(maxCount).fill(Date.now());
  return getCollection('rateLimits').doc(`${name}_account_${account.uid}`).set({ useTimes });
}

describe('POST', () => {
  it('stores a file of exactly 10 MB without changing a byte', async () => {
    const bytes = buildJpegBytes(MAX_PHOTO_BYTES);

    const { url } = await postPhoto(account, { bytes });

    expect((await fetchBytes(url)).equals(bytes)).toBe(true);
    await deletePhoto(account, url);
  });

  it('refuses one byte more', async () => {
    const result = await postPhoto(account, { bytes: buildJpegBytes(MAX_PHOTO_BYTES + 1) });

    expect(result).toEqual({ status: 413, code: 'PHOTO_TOO_LARGE' });
  });

  it('returns a URL with a 128-bit id that names neither the account nor the path', async () => {
    const { url } = await postPhoto(account);

    expect(url.replace(FUNCTIONS_URL, '')).toMatch(/^\/media\/[0-9a-f]{32}$/);
  });

  it('returns the same URL for a retry, which needs no quota', async () => {
    const upload = { path: `${account.uid}/photo`, bytes: buildJpegBytes() };
    const { url } = await postPhoto(account, upload);
    await exhaustQuota('upload', MAX_UPLOADS_PER_DAY);

    expect(await postPhoto(account, upload)).toEqual({ status: 200, url });
  });

  it('returns one URL for two concurrent identical uploads', async () => {
    const upload = { path: `${account.uid}/photo`, bytes: buildJpegBytes() };

    const [first, second] = await Promise.all([
      postPhoto(account, upload),
      postPhoto(account, upload),
    ]);

    expect(second).toEqual({ status: 200, url: first.url });
  });

  it('returns a new URL for other bytes at the same path', async () => {
    const path = `${account.uid}/avatar`;
    await postPhoto(account, { path });
    const bytes = buildJpegBytes();

    const { url } = await postPhoto(account, { path, bytes });

    expect(await fetchBytes(url)).toEqual(bytes);
  });

  it.each([
    ['a PNG file', { bytes: Buffer.from('89504e470d0a1a0a', 'hex') }],
    ['an empty body', { bytes: Buffer.alloc(0) }],
    ['another Content-Type', { contentType: 'text/html' }],
  ])('refuses %s', async (_description, upload) => {
    expect(await postPhoto(account, upload)).toEqual({ status: 415, code: 'PHOTO_NOT_JPEG' });
  });

  it("refuses a path under another account's id", async () => {
    const otherAccount = await createTestAccount();

    const result = await postPhoto(account, { path: `${otherAccount.uid}/photo` });

    expect(result).toEqual({ status: 403, code: 'PERMISSION_DENIED' });
  });

  it.each([undefined, 'malformed'])('refuses an ID token that is %s', async (idToken) => {
    const result = await postPhoto({ uid: account.uid, idToken });

    expect(result).toEqual({ status: 401, code: 'UNAUTHENTICATED' });
  });

  it('refuses a suspended account', async () => {
    await collections.accounts.doc(account.uid).update({ status: 'suspended' });

    expect(await postPhoto(account)).toEqual({ status: 403, code: 'ACCOUNT_SUSPENDED' });
  });

  it('refuses an upload above the daily limit, with the time to retry', async () => {
    await exhaustQuota('upload', MAX_UPLOADS_PER_DAY);

    expect(await postPhoto(account)).toEqual({
      status: 429,
      code: 'RATE_LIMITED',
      retryAt: expect.any(Number),
    });
  });

  it.each([
    [MAX_CHUNK_BYTES, 200],
    [MAX_CHUNK_BYTES + 1, 429],
  ])('at the limit for large files, answers %d bytes with %d', async (byteCount, status) => {
    await exhaustQuota('multiChunkUpload', MAX_MULTI_CHUNK_UPLOADS_PER_DAY);

    expect(await postPhoto(account, { bytes: buildJpegBytes(byteCount) })).toMatchObject({
      status,
    });
  });
});

describe('GET', () => {
  it('serves a cacheable JPEG file to any origin', async () => {
    const { url } = await postPhoto(account);

    const response = await fetch(url, { headers: { Origin: 'http://preview.test' } });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=31536000, immutable',
      'x-content-type-options': 'nosniff',
      'access-control-allow-origin': 'http://preview.test',
    });
  });

  it.each(['', '0'.repeat(32), 'a/b'])('answers the unknown id "%s" with 404', async (id) => {
    expect(await fetchPhotoStatus(`${FUNCTIONS_URL}/media/${id}`)).toBe(404);
  });
});

describe('DELETE', () => {
  it("removes the owner's unused file and its chunks", async () => {
    const { url } = await postPhoto(account);

    await deletePhoto(account, url);

    expect(await fetchPhotoStatus(url)).toBe(404);
    expect(await readChunks(url.split('/').at(-1))).toHaveLength(0);
  });

  it('succeeds for a file that is already removed', async () => {
    const { url } = await postPhoto(account);
    await deletePhoto(account, url);

    expect((await deletePhoto(account, url)).status).toBe(204);
  });

  it('keeps a file that a profile shows', async () => {
    const { url } = await postPhoto(account);
    await createTestProfile({ account, avatarUrl: url });

    await deletePhoto(account, url);

    expect(await fetchPhotoStatus(url)).toBe(200);
  });

  it('refuses another account', async () => {
    const { url } = await postPhoto(account);

    const response = await deletePhoto(await createTestAccount(), url);

    expect(response.status).toBe(403);
    expect(await fetchPhotoStatus(url)).toBe(200);
  });
});
