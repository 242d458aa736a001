import { randomBytes } from 'node:crypto';

export function createTestId() {
  return randomBytes(10).toString('hex');
}

export function createTestHandle(prefix = 'user') {
  return `${prefix}_${createTestId().slice(0, 8)}`;
}

export function buildLocationChoice(point, precision = 'approximate') {
  const { lat, lng } = point;
  return {
    precision,
    point: { lat, lng },
    city: { name: 'Vila Teste', region: 'São Paulo', countryCode: 'BR', lat, lng },
  };
}

/** Valid ProfileFormValues at `point`. */
export function buildProfileValues(point, overrides = {}) {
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
export function buildPostValues(overrides = {}) {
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
