import { randomBytes } from 'node:crypto';
import type { Coordinates } from '@domain/geo/coordinates';
import type { PostFormValues } from '@domain/postSchema';
import type { ProfileFormValues } from '@domain/profileSchema';

type LocationChoice = NonNullable<ProfileFormValues['location']>;

export function createTestId(): string {
  return randomBytes(10).toString('hex');
}

export function createTestHandle(prefix = 'user'): string {
  return `${prefix}_${createTestId().slice(0, 8)}`;
}

export function buildLocationChoice(
  point: Coordinates,
  precision: LocationChoice['precision'] = 'approximate',
): LocationChoice {
  const { lat, lng } = point;
  return {
    precision,
    point: { lat, lng },
    city: { name: 'Vila Teste', region: 'São Paulo', countryCode: 'BR', lat, lng },
  };
}

/** Valid ProfileFormValues at `point`. */
export function buildProfileValues(
  point: Coordinates,
  overrides: Partial<ProfileFormValues> = {},
): ProfileFormValues {
  return {
    type: 'musician',
    name: 'Ana Souza',
    handle: createTestHandle(),
    bio: '',
    avatarUrl: null,
    location: buildLocationChoice(point),
    isMapVisible: true,
    instruments: [],
    genres: [],
    youtubeLinks: [],
    whatsapp: '',
    level: null,
    commitment: null,
    availableDays: [],
    isSubstitute: false,
    address: '',
    openingHours: '',
    ...overrides,
  };
}

/** Valid PostFormValues. */
export function buildPostValues(overrides: Partial<PostFormValues> = {}): PostFormValues {
  return {
    category: 'service_offer',
    title: 'Piano lessons',
    body: '',
    youtubeLinks: [],
    price: '',
    currency: 'BRL',
    priceUnit: null,
    discountPct: '',
    eventAt: null,
    eventTimeZone: 'America/Sao_Paulo',
    showWhatsapp: false,
    instruments: [],
    genres: [],
    engagement: null,
    durationDays: 7,
    ...overrides,
  };
}
