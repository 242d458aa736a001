import { createHash } from 'node:crypto';

/** SHA-256 in hexadecimal, which is always a legal document id. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
