import type { TFunction } from 'i18next';
import type { Profile } from '@domain/profile';

const MAX_LISTED_VALUES = 2;

/** A musician's first instruments. For the other types, or without instruments, the first genres. */
export function describeMusic({ type, instruments, genres }: Profile, t: TFunction): string {
  const labels =
    type === 'musician' && instruments.length > 0
      ? instruments.map((instrument) => t(`catalog.instrument.${instrument}`))
      : genres.map((genre) => t(`catalog.genre.${genre}`));
  return labels.slice(0, MAX_LISTED_VALUES).join(', ');
}
