import { normalizeSingleLine } from './text';
import { buildSearchKey, buildWordKeys } from './wordKeys';

/** In code points. Bounds a profile's index entries; `matchesNameQuery` checks the remainder. */
const MAX_TOKEN_LENGTH = 12;
const MAX_QUERY_LENGTH = 200;

function buildProfileKeys(name: string, handle: string): string[] {
  return [...buildWordKeys(name), ...buildWordKeys(handle)];
}

/** Only whitespace separates terms, so "@bob_drums" and "O'Brien" are one selective term each. */
function splitQueryTerms(query: string): string[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  return normalizeSingleLine(query).split(' ').map(buildSearchKey).filter(Boolean);
}

function listPrefixes(key: string): string[] {
  const characters = Array.from(key).slice(0, MAX_TOKEN_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Returns the word prefixes that a profile stores for one `array-contains` query. */
export function buildNameTokens(name: string, handle: string): string[] {
  return [...new Set(buildProfileKeys(name, handle).flatMap(listPrefixes))];
}

/** Returns the token of the longest term in `query`, or null when it has no letter or digit. */
export function getNameQueryToken(query: string): string | null {
  const [longestTerm = ''] = splitQueryTerms(query).sort((a, b) => b.length - a.length);
  return listPrefixes(longestTerm).at(-1) ?? null;
}

/** Whether every term of `query` starts at a word of the name or handle, in any order. */
export function matchesNameQuery(
  profile: { name: string; handle: string },
  query: string,
): boolean {
  const keys = buildProfileKeys(profile.name, profile.handle);
  const terms = splitQueryTerms(query);
  return terms.length > 0 && terms.every((term) => keys.some((key) => key.startsWith(term)));
}
