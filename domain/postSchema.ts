import { z } from 'zod';
import {
  ENGAGEMENTS,
  GENRES,
  INSTRUMENTS,
  isSeekingCategory,
  POST_CATEGORIES,
  PRICE_UNITS,
} from './catalog';
import {
  DISCOUNT_PCT,
  MAX_POST_BODY_LENGTH,
  MAX_POST_PHOTOS,
  MAX_POST_TITLE_LENGTH,
  MAX_PRICE_CENTS,
  POST_DURATIONS_DAYS,
} from './limits';
import { hasEventDate } from './post';
import { parseDiscountPct, parsePriceCents } from './price';
import {
  createParsedTextSchema,
  createSelectionSchema,
  mediaUrlSchema,
  multilineSchema,
  singleLineSchema,
  youtubeLinksSchema,
} from './validation';

const MAX_EVENT_AT = Date.UTC(2100, 0, 1);
const MAX_TIME_ZONE_LENGTH = 64;

function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const postDurationSchema = z.literal(POST_DURATIONS_DAYS);

/**
 * Drops the fields that the category does not have, so the form can keep what was typed under
 * another category. It has no clock: the form and the function also call `isEventDateAllowed`.
 */
export const postFieldsSchema = z
  .object({
    category: z.enum(POST_CATEGORIES, 'categoryRequired'),
    title: singleLineSchema.min(1, 'titleRequired').max(MAX_POST_TITLE_LENGTH, 'titleTooLong'),
    body: multilineSchema.max(MAX_POST_BODY_LENGTH, 'bodyTooLong'),
    youtubeLinks: youtubeLinksSchema,
    price: createParsedTextSchema(parsePriceCents, 'priceInvalid').pipe(
      z.number().max(MAX_PRICE_CENTS, 'priceTooHigh').nullable(),
    ),
    currency: z.string().regex(/^[A-Z]{3}$/),
    priceUnit: z.enum(PRICE_UNITS).nullable(),
    discountPct: createParsedTextSchema(parseDiscountPct, 'discountRange').pipe(
      z
        .int('discountRange')
        .min(DISCOUNT_PCT.min, 'discountRange')
        .max(DISCOUNT_PCT.max, 'discountRange')
        .nullable(),
    ),
    eventAt: z.int().min(0).max(MAX_EVENT_AT, 'eventDateTooFar').nullable(),
    eventTimeZone: z.string().max(MAX_TIME_ZONE_LENGTH).refine(isValidTimeZone),
    showWhatsapp: z.boolean(),
    instruments: createSelectionSchema(INSTRUMENTS),
    genres: createSelectionSchema(GENRES),
    engagement: z.enum(ENGAGEMENTS).nullable(),
    durationDays: postDurationSchema,
  })
  .refine((fields) => fields.discountPct === null || Boolean(fields.price), {
    path: ['discountPct'],
    error: 'discountNeedsPrice',
  })
  .refine((fields) => fields.category !== 'gig_event' || fields.eventAt !== null, {
    path: ['eventAt'],
    error: 'eventDateRequired',
  })
  .transform(({ youtubeLinks, ...fields }) => {
    const isSeeking = isSeekingCategory(fields.category);
    return {
      ...fields,
      youtubeIds: youtubeLinks,
      priceUnit: fields.price ? fields.priceUnit : null,
      eventAt: hasEventDate(fields.category) ? fields.eventAt : null,
      instruments: isSeeking ? fields.instruments : [],
      genres: isSeeking ? fields.genres : [],
      engagement: isSeeking ? fields.engagement : null,
    };
  });

/** Uploaded photo URLs. They exist only after the fields are valid and the uploads have finished. */
export const postMediaSchema = z
  .object({
    photos: z.array(mediaUrlSchema).max(MAX_POST_PHOTOS),
    thumbnailUrl: mediaUrlSchema.nullable(),
  })
  .refine(
    ({ photos, thumbnailUrl }) => (photos.length === 0) === (thumbnailUrl === null),
    'thumbnailUrl must be null exactly when photos is empty',
  );

/** The fields as typed. The app sends them unchanged, and the function parses them again. */
export type PostFormValues = z.input<typeof postFieldsSchema>;
export type PostFields = z.output<typeof postFieldsSchema>;
export type PostMedia = z.output<typeof postMediaSchema>;
