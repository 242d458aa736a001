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

export function buildSearchKeys(profile: {
  instruments: readonly Instrument[];
  genres: readonly Genre[];
  commitment: Commitment | null;
  isSubstitute: boolean;
}): string[] {
  return [
    ...buildInstrumentKeys(profile.instruments),
    ...buildGenreKeys(profile.genres),
    ...buildPairKeys(profile.instruments, profile.genres),
    ...(profile.commitment ? buildCommitmentKeys([profile.commitment]) : []),
    ...(profile.isSubstitute ? [SUBSTITUTE_KEY] : []),
  ];
}
