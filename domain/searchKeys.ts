import type { Commitment, Genre, Instrument } from './catalog';

// Firestore allows one array filter per query, so every searchable value shares the `searchKeys`
// array. Profiles store these keys: changing a format needs a backfill.

export const SUBSTITUTE_KEY = 'substitute';

export function buildInstrumentKeys(instruments: readonly Instrument[]): string[] {
  return instruments.map((instrument) => `i:${instrument}`);
}

export function buildGenreKeys(genres: readonly Genre[]): string[] {
  return genres.map((genre) => `g:${genre}`);
}

/** One key for each combination, so that a single filter expresses "instrument and genre". */
export function buildPairKeys(
  instruments: readonly Instrument[],
  genres: readonly Genre[],
): string[] {
  return buildInstrumentKeys(instruments).flatMap((instrumentKey) =>
    buildGenreKeys(genres).map((genreKey) => `${instrumentKey}|${genreKey}`),
  );
}

export function buildCommitmentKeys(commitments: readonly Commitment[]): string[] {
  return commitments.map((commitment) => `c:${commitment}`);
}

/** The variants of `keys` that only a substitute has, so that a single filter expresses both. */
export function buildSubstituteKeys(keys: string[]): string[] {
  return keys.map((key) => `${SUBSTITUTE_KEY}|${key}`);
}

export function buildSearchKeys(profile: {
  instruments: readonly Instrument[];
  genres: readonly Genre[];
  commitment: Commitment | null;
  isSubstitute: boolean;
}): string[] {
  const musicKeys = [
    ...buildInstrumentKeys(profile.instruments),
    ...buildGenreKeys(profile.genres),
    ...buildPairKeys(profile.instruments, profile.genres),
  ];
  return [
    ...musicKeys,
    ...(profile.commitment ? buildCommitmentKeys([profile.commitment]) : []),
    ...(profile.isSubstitute ? [SUBSTITUTE_KEY, ...buildSubstituteKeys(musicKeys)] : []),
  ];
}
