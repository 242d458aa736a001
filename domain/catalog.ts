// Documents store these ids, so an id can be added but never renamed or removed.

export const PROFILE_TYPES = [
  'musician',
  'band',
  'studio',
  'school',
  'luthier',
  'shop',
  'venue',
] as const;
export type ProfileType = (typeof PROFILE_TYPES)[number];

export const SKILL_LEVELS = ['beginner', 'intermediate', 'advanced', 'professional'] as const;
export type SkillLevel = (typeof SKILL_LEVELS)[number];

export const COMMITMENTS = ['for_fun', 'regular_rehearsals', 'paid_gigs'] as const;
export type Commitment = (typeof COMMITMENTS)[number];

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const INSTRUMENTS = [
  'vocals',
  'acoustic_guitar',
  'electric_guitar',
  'bass',
  'drums',
  'keyboard',
  'piano',
  'percussion',
  'cavaquinho',
  'pandeiro',
  'accordion',
  'viola_caipira',
  'seven_string_guitar',
  'zabumba',
  'saxophone',
  'trumpet',
  'trombone',
  'flute',
  'clarinet',
  'harmonica',
  'violin',
  'cello',
  'double_bass',
  'mandolin',
  'banjo',
  'ukulele',
  'synthesizer',
  'dj',
  'production',
] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

export const GENRES = [
  'rock',
  'pop',
  'samba',
  'mpb',
  'jazz',
  'blues',
  'sertanejo',
  'forro',
  'gospel',
  'pagode',
  'bossa_nova',
  'choro',
  'samba_rock',
  'axe',
  'funk',
  'baile_funk',
  'soul',
  'hip_hop',
  'reggae',
  'metal',
  'punk',
  'indie',
  'electronic',
  'folk',
  'country',
  'latin',
  'classical',
  'experimental',
] as const;
export type Genre = (typeof GENRES)[number];

export const POST_CATEGORIES = [
  'seeking_band',
  'seeking_musician',
  'service_offer',
  'gig_event',
  'promotion',
] as const;
export type PostCategory = (typeof POST_CATEGORIES)[number];

export const ENGAGEMENTS = ['permanent', 'one_off'] as const;
export type Engagement = (typeof ENGAGEMENTS)[number];

export const PRICE_UNITS = ['hour', 'lesson', 'show'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export const LANGUAGES = ['en', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Determines the marker colour and which optional profile fields apply. */
export type ProfileGroup = 'musician' | 'band' | 'business';

export function getProfileGroup(type: ProfileType): ProfileGroup {
  return type === 'musician' || type === 'band' ? type : 'business';
}

export function isBusinessType(type: ProfileType): boolean {
  return getProfileGroup(type) === 'business';
}

export function isSeekingCategory(category: PostCategory): boolean {
  return category === 'seeking_band' || category === 'seeking_musician';
}
