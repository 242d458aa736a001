import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import { HANDLE_CHARACTERS_PATTERN, normalizeHandle } from '@domain/handle';
import { getNameQueryToken, matchesNameQuery } from '@domain/nameSearch';
import type { Profile } from '@domain/profile';
import { fetchDocuments } from './firestoreReads';

const PAGE_SIZE = 20;
/** The index matches one term. Paging continues until this many profiles match all terms. */
const MIN_RESULT_COUNT = 5;
const MAX_PAGE_COUNT = 5;

async function fetchByExactHandle(profiles: Query, searchText: string): Promise<Profile[]> {
  const handle = normalizeHandle(searchText);
  if (!HANDLE_CHARACTERS_PATTERN.test(handle)) return [];
  return fetchDocuments<Profile>(query(profiles, where('handle', '==', handle), limit(1)));
}

async function fetchByWordPrefixes(profiles: Query, searchText: string): Promise<Profile[]> {
  const token = getNameQueryToken(searchText);
  if (token === null) return [];
  let pageQuery = query(
    profiles,
    where('nameTokens', 'array-contains', token),
    orderBy('lastActiveAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAGE_SIZE),
  );
  const matches: Profile[] = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex += 1) {
    const page = await fetchDocuments<Profile>(pageQuery);
    matches.push(...page.filter((profile) => matchesNameQuery(profile, searchText)));
    const cursor = page[PAGE_SIZE - 1];
    if (!cursor || matches.length >= MIN_RESULT_COUNT) break;
    pageQuery = query(pageQuery, startAfter(Timestamp.fromMillis(cursor.lastActiveAt), cursor.id));
  }
  return matches;
}

/** The profile with exactly that handle comes first, then the most recently active matches. */
export async function fetchProfilesByName(
  firestore: Firestore,
  searchText: string,
): Promise<Profile[]> {
  const profiles = query(collection(firestore, 'profiles'), where('hidden', '==', false));
  const [handleMatches, prefixMatches] = await Promise.all([
    fetchByExactHandle(profiles, searchText),
    fetchByWordPrefixes(profiles, searchText),
  ]);
  return [...handleMatches, ...prefixMatches.filter(({ id }) => id !== handleMatches[0]?.id)];
}
