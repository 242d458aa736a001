import { DocumentReference } from 'firebase-admin/firestore';
import { createDevContext } from '@dev/functions/inProcessApi';
import { DAY_MS } from '@domain/time';
import { collections } from '@functions/core/collections';
import { runTransaction } from '@functions/core/transaction';
import { MAX_CHUNK_BYTES, readChunks } from '@functions/media/mediaChunks';
import {
  mediaFiles,
  prepareMediaRelease,
  prepareMediaRetention,
} from '@functions/media/mediaUsage';
import { removeExpiredMedia } from '@functions/media/removeMedia';
import { uploadMedia } from '@functions/media/uploadMedia';
import { createTestAccount, createTestProfile } from '@test/support/accounts';
import { createTestId } from '@test/support/builders';
import { buildJpegBytes, fetchPhotoStatus } from './mediaClient';

/** Years ago, so the clean-up job's cut-off is before every other test's upload. */
const UPLOAD_TIME = Date.UTC(2020, 0, 1);

let account;

beforeEach(async () => {
  account = await createTestAccount();
});
afterEach(() => jest.restoreAllMocks());

const createContextOnDay = (day) => createDevContext(UPLOAD_TIME + day * DAY_MS);
const listAccountFiles = async () =>
  (await mediaFiles.where('accountId', '==', account.uid).get()).docs;

function uploadPhoto(bytes = buildJpegBytes()) {
  const context = { ...createContextOnDay(0), account: { id: account.uid } };
  return uploadMedia(`${account.uid}/photo`, bytes, context);
}

async function retainInReport(url) {
  const path = `reports/${createTestId()}`;
  await runTransaction(async (transaction) => {
    const retain = await prepareMediaRetention(transaction, path, [url], createContextOnDay(0).now);
    retain();
  });
  return path;
}

function releaseOnDay(day, paths) {
  const { now } = createContextOnDay(day);
  return runTransaction(async (transaction) => {
    const releases = await Promise.all(
      paths.map((path) => prepareMediaRelease(transaction, path, now)),
    );
    for (const release of releases) release();
  });
}

it.each([
  [6.9, 200],
  [7, 404],
])('%d days after an upload that nothing uses, its URL gives %d', async (day, expectedStatus) => {
  const url = await uploadPhoto();

  await removeExpiredMedia(createContextOnDay(day));

  expect(await fetchPhotoStatus(url)).toBe(expectedStatus);
});

it('keeps a file that a profile shows', async () => {
  const url = await uploadPhoto();
  await createTestProfile({ account, avatarUrl: url });

  await removeExpiredMedia(createContextOnDay(100));

  expect(await fetchPhotoStatus(url)).toBe(200);
});

it('counts the 7 days from the release', async () => {
  const url = await uploadPhoto();
  await releaseOnDay(10, [await retainInReport(url)]);

  await removeExpiredMedia(createContextOnDay(16));

  expect(await fetchPhotoStatus(url)).toBe(200);
});

it('keeps a file that one of two reports has released', async () => {
  const url = await uploadPhoto();
  await retainInReport(url);
  await releaseOnDay(0, [await retainInReport(url)]);

  await removeExpiredMedia(createContextOnDay(100));

  expect(await fetchPhotoStatus(url)).toBe(200);
});

it('removes a file that two reports released in one transaction', async () => {
  const url = await uploadPhoto();
  await releaseOnDay(0, [await retainInReport(url), await retainInReport(url)]);

  await removeExpiredMedia(createContextOnDay(7));

  expect(await fetchPhotoStatus(url)).toBe(404);
});

it('removes the chunks of an interrupted upload', async () => {
  jest.spyOn(DocumentReference.prototype, 'set').mockRejectedValueOnce(new Error('Unavailable'));
  await expect(uploadPhoto(buildJpegBytes(MAX_CHUNK_BYTES + 1))).rejects.toThrow('Unavailable');
  await DocumentReference.prototype.set.mock.results[1].value;
  const [{ id: fileId }] = await listAccountFiles();

  await removeExpiredMedia(createContextOnDay(7));

  expect(await listAccountFiles()).toEqual([]);
  expect(await readChunks(fileId)).toHaveLength(0);
});

it('discards an upload whose account was deleted while it ran', async () => {
  await collections.accounts.doc(account.uid).delete();

  await expect(uploadPhoto()).rejects.toMatchObject({ code: 'ACCOUNT_NOT_FOUND' });

  expect(await listAccountFiles()).toEqual([]);
});

it("refuses another account's upload as an avatar", async () => {
  const result = createTestProfile({ avatarUrl: await uploadPhoto() });

  await expect(result).rejects.toMatchObject({ code: 'PHOTO_NOT_FOUND' });
});
