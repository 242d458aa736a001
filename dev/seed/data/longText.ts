// Every text is at its maximum length. The profiles are in Curitiba, outside São Paulo's lists.
import { GENRES, INSTRUMENTS, WEEKDAYS } from '@domain/catalog';
import {
  MAX_ADDRESS_LENGTH,
  MAX_BIO_LENGTH,
  MAX_COMMENT_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_OPENING_HOURS_LENGTH,
  MAX_POST_BODY_LENGTH,
  MAX_POST_TITLE_LENGTH,
  MAX_VIDEOS,
} from '@domain/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time';
import { LOCATIONS } from './locations';
import type { SeedComment, SeedConnection, SeedConversation, SeedPost, SeedProfile } from './types';

const MUSICIAN = 'maria_madalena_wande';
const BAND = 'orquestra_mambembe_w';
const STUDIO = 'estudio_mastermundos';
const DRUMMER = 'maximiliano_wommmack';

const FILLER_TEXT =
  ' We rehearse in a converted warehouse behind the bus station, where the repertoire runs from nineteenth-century polcas to whatever somebody wrote on the way over, and every arrangement is discussed at extraordinary length.';

/** Pads `opening` to exactly `length`. The full stop keeps the server from trimming a final space. */
function padText(opening: string, length: number): string {
  return `${opening.padEnd(length - 1, FILLER_TEXT)}.`;
}

const SHARED_FIELDS = {
  bio: padText('Every instrument, every genre and every day of the week.', MAX_BIO_LENGTH),
  point: LOCATIONS.curitiba,
  instruments: [...INSTRUMENTS],
  genres: [...GENRES],
  level: 'intermediate',
  commitment: 'regular_rehearsals',
  availableDays: [...WEEKDAYS],
  isSubstitute: true,
  whatsapp: '+55 41 90000-0001',
  videoCount: MAX_VIDEOS,
} satisfies Partial<SeedProfile>;

export const LONG_TEXT_PROFILES: SeedProfile[] = [
  {
    ...SHARED_FIELDS,
    login: 'longText',
    type: 'musician',
    name: 'Maria Madalena Wanderley de Albuquerques',
    handle: MUSICIAN,
    avatar: 'woman-22',
  },
  {
    ...SHARED_FIELDS,
    type: 'band',
    name: 'Orquestra Mambembe dos Pinheirais do Sul',
    handle: BAND,
    avatar: 'band-17',
    point: { lat: -25.39, lng: -49.23 },
  },
  {
    ...SHARED_FIELDS,
    type: 'studio',
    name: 'Estúdio de Gravação e Masterização Mundo',
    handle: STUDIO,
    avatar: 'studio-06',
    point: { lat: -25.47, lng: -49.3 },
    address: padText('Avenida das Semifusas Pontuadas, 12345, block B.', MAX_ADDRESS_LENGTH),
    openingHours: padText('Monday to Friday 9:00–12:30 and 14:00–23:00.', MAX_OPENING_HOURS_LENGTH),
  },
  // A name without a space, which cannot wrap between words.
  {
    ...SHARED_FIELDS,
    type: 'musician',
    name: 'MaximilianoWommackMontenegroWasserbergen',
    handle: DRUMMER,
    point: { lat: -25.4, lng: -49.33 },
  },
];

const SHARED_POST_FIELDS = {
  body: padText('Please read to the end before writing.', MAX_POST_BODY_LENGTH),
  price: '999999999.99',
  priceUnit: 'lesson',
  discountPct: '15',
  showWhatsapp: true,
  videoCount: MAX_VIDEOS,
} satisfies Partial<SeedPost>;

export const LONG_TEXT_POSTS: SeedPost[] = [
  {
    ...SHARED_POST_FIELDS,
    slug: 'long-post',
    author: MUSICIAN,
    ageMs: 2 * HOUR_MS,
    category: 'seeking_musician',
    title: padText(
      'Multi-instrumentalists wanted for an uncompromisingly long project.',
      MAX_POST_TITLE_LENGTH,
    ),
    photos: [
      'violin-1',
      'banjo-1',
      'flute-1',
      'drums-1',
      'guitar-1',
      'trumpet-1',
      'score-1',
      'mixer-1',
      'ticket-1',
    ],
    instruments: [...INSTRUMENTS],
    genres: [...GENRES],
    engagement: 'permanent',
  },
  {
    ...SHARED_POST_FIELDS,
    slug: 'long-gig',
    author: BAND,
    ageMs: HOUR_MS,
    category: 'gig_event',
    title: padText(
      'Twenty-fifth anniversary concert with all of our former members.',
      MAX_POST_TITLE_LENGTH,
    ),
    photos: ['ticket-2'],
    eventDate: { minDaysAhead: 2, hour: 22 },
    notifiesNearbyProfiles: true,
  },
];

export const LONG_TEXT_INTERESTS = { 'long-post': [BAND, STUDIO, DRUMMER] };

export const LONG_TEXT_COMMENTS: SeedComment[] = [
  {
    slug: 'long-comment',
    post: 'long-post',
    author: DRUMMER,
    ageMs: 50 * MINUTE_MS,
    text: padText(`@${BAND} should see this.`, MAX_COMMENT_LENGTH),
  },
  {
    slug: 'long-reply',
    post: 'long-post',
    replyTo: 'long-comment',
    author: MUSICIAN,
    ageMs: 30 * MINUTE_MS,
    text: padText(`@${DRUMMER} thank you.`, MAX_COMMENT_LENGTH),
  },
];

export const LONG_TEXT_CONNECTIONS: SeedConnection[] = [
  { from: MUSICIAN, to: BAND, ageMs: 3 * DAY_MS },
  { from: MUSICIAN, to: STUDIO, ageMs: DAY_MS, isPending: true },
  { from: DRUMMER, to: MUSICIAN, ageMs: HOUR_MS, isPending: true },
];

export const LONG_TEXT_CONVERSATION: SeedConversation = {
  handles: [MUSICIAN, BAND],
  originPost: 'long-gig',
  isUnread: true,
  messages: [
    {
      sender: MUSICIAN,
      ageMs: 40 * MINUTE_MS,
      text: padText('A quick question.', MAX_MESSAGE_LENGTH),
    },
    { sender: BAND, ageMs: 20 * MINUTE_MS, text: padText('A quick answer.', MAX_MESSAGE_LENGTH) },
  ],
};
