import { z } from 'zod';
import { AppError, errorDetailsSchema } from '@domain/errors';
import { MINUTE_MS } from '@domain/time';
import type { AuthService } from './authService';
import type { MediaStore } from './services';

type Options = {
  mediaUrl: string;
  auth: AuthService;
  readBytes: (localUri: string) => Promise<Uint8Array<ArrayBuffer>>;
};

const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
const uploadResponseSchema = z.object({ url: z.string() });

/** The release MediaStore, over the `media` function. A storage vendor's adapter replaces it. */
export function createFunctionsMediaStore({ mediaUrl, auth, readBytes }: Options): MediaStore {
  async function sendRequest(url: string, request: RequestInit): Promise<Response> {
    const headers = {
      Authorization: `Bearer ${await auth.getIdToken()}`,
      'Content-Type': 'image/jpeg',
    };
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, { ...request, headers, signal }).catch(() => null);
    if (response?.ok) return response;

    const message = `${request.method} ${mediaUrl} failed with status ${response?.status ?? 0}`;
    if (!response || response.status >= 500) throw new AppError('NETWORK_UNAVAILABLE', message);
    const details = errorDetailsSchema.parse(await response.json());
    throw new AppError(details.code, message, details);
  }

  return {
    async upload(localUri, path) {
      const response = await sendRequest(`${mediaUrl}?${new URLSearchParams({ path })}`, {
        method: 'POST',
        body: await readBytes(localUri),
      });
      return uploadResponseSchema.parse(await response.json());
    },
    async remove(url) {
      // The request carries the ID token, so it must not go to another host.
      if (url.startsWith(`${mediaUrl}/`)) await sendRequest(url, { method: 'DELETE' });
    },
  };
}
