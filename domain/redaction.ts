import { truncateText } from './text';

const MAX_LENGTH = 500;

/** In order: a URL can contain the rest, as a sign-in link does. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\S*(:\/\/|\?\w+=)\S*/g, '[url]'],
  [/\S+@\S+/g, '[email]'],
  [/-?\d{1,3}\.\d{3,}/g, '[coordinate]'],
  [/\b[A-Z\d]{4}-?[A-Z\d]{4}\b/g, '[code]'],
  // Libraries put a rejected value, which may be a user's text, in double quotes.
  [/"[^"]*("|$)/g, '[text]'],
];

/** Removes addresses, links, coordinates, sign-in codes and quoted values from an error message. */
export function redactErrorMessage(message: string): string {
  return REDACTIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    truncateText(message, MAX_LENGTH),
  );
}
