import { randomBytes } from 'node:crypto';
import { createTestId } from '@test/support/builders';
import { FUNCTIONS_URL } from '@test/support/emulator';

export function buildJpegBytes(byteCount = 60) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
}

/** Posts to the `media` function, and returns the response's JSON fields and its `status`. */
export async function postPhoto(
  { uid, idToken },
  { path = `${uid}/${createTestId()}`, bytes = buildJpegBytes(), contentType = 'image/jpeg' } = {},
) {
  const response = await fetch(`${FUNCTIONS_URL}/media?${new URLSearchParams({ path })}`, {
    method: 'POST',
    headers: {
      'Content-Type': contentType,
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: bytes,
  });
  return { ...(await response.json()), status: response.status };
}

export async function fetchPhotoStatus(url) {
  return (await fetch(url, { method: 'HEAD' })).status;
}
