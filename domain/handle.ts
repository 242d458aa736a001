import { HANDLE_LENGTH } from './limits';
import { normalizeSearchText, normalizeStructuredInput } from './text';

/** Checks the characters only, so that a wrong length can have its own error message. */
export const HANDLE_CHARACTERS_PATTERN = /^[a-z0-9_]+$/;

/** Returns the stored form of a typed handle: "@Bob_Drums " is "bob_drums". Does not validate. */
export function normalizeHandle(text: string): string {
  // A Turkish keyboard capitalises i as İ, whose lower case keeps a combining dot.
  return normalizeStructuredInput(text)
    .replaceAll('İ', 'i')
    .replace(/^[@ ]+/, '')
    .toLowerCase();
}

/** Derives a valid handle from a display name, or '' when `name` has no Latin letter or digit. */
export function suggestHandle(name: string): string {
  const words = normalizeSearchText(name.replace(/['\u2019]/g, '')).match(/[a-z0-9]+/g);
  if (!words) return '';
  return words
    .join('_')
    .slice(0, HANDLE_LENGTH.max)
    .replace(/_$/, '')
    .padEnd(HANDLE_LENGTH.min, '_');
}
