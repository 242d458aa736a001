import { z } from 'zod';
import { AppError, errorDetailsSchema } from '@domain/errors';
import { MINUTE_MS } from '@domain/time';
import type { AuthService } from './authService';
import type { MediaStore } from './services';

type Options = {
  mediaUrl: string;
  auth: Pick<AuthService, 'getIdToken'>;
  readBytes: (localUri: string) => Promise<Uint8Array<ArrayBuffer>>;
};

const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const HTTP_NO_CONTENT = 204;
const uploadResponseSchema = z.object({ url: z.string() });

/** A body that is not JSON comes from the platform or a proxy, so the function did not answer. */
async function fetchJson(
  url: string,
  request: RequestInit,
): Promise<{ isOk: boolean; body: unknown }> {
  try {
    // React Native lacks AbortSignal.timeout. Expo's runtime installs it.
    const response = await fetch(url, {
      ...request,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body: unknown = response.status === HTTP_NO_CONTENT ? null : await response.json();
    return { isOk: response.ok, body };
  } catch (error) {
    throw new AppError('NETWORK_UNAVAILABLE', `The media ${request.method} failed: ${error}`);
  }
}

/** The release MediaStore, over the `media` function. A storage vendor's adapter replaces it. */
export function createFunctionsMediaStore({ mediaUrl, auth, readBytes }: Options): MediaStore {
  async function sendRequest(url: string, request: RequestInit): Promise<unknown> {
    const headers = {
      Authorization: `Bearer ${await auth.getIdToken()}`,
      'Content-Type': 'image/jpeg',
    };
    const { isOk, body } = await fetchJson(url, { ...request, headers });
    if (isOk) return body;
    const details = errorDetailsSchema.parse(body);
    throw new AppError(details.code, `The media ${request.method} was refused`, details);
  }

  return {
    async upload(localUri, path) {
      const body = await sendRequest(`${mediaUrl}?${new URLSearchParams({ path })}`, {
        method: 'POST',
        body: await readBytes(localUri),
      });
      return uploadResponseSchema.parse(body);
    },
    async remove(url) {
      // The request carries the ID token, so it must not go to another host.
      if (url.startsWith(`${mediaUrl}/`)) await sendRequest(url, { method: 'DELETE' });
    },
  };
}
