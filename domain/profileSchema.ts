import { z } from 'zod';
import { COMMITMENTS, GENRES, INSTRUMENTS, PROFILE_TYPES, SKILL_LEVELS, WEEKDAYS } from './catalog';
import { HANDLE_CHARACTERS_PATTERN, normalizeHandle } from './handle';
import {
  HANDLE_LENGTH,
  MAX_ADDRESS_LENGTH,
  MAX_BIO_LENGTH,
  MAX_OPENING_HOURS_LENGTH,
  NAME_LENGTH,
} from './limits';
import { isMissingAreaCode, parseWhatsAppNumber } from './phoneNumber';
import { locationChoiceSchema } from './profileLocation';
import {
  createSelectionSchema,
  mediaUrlSchema,
  multilineSchema,
  rawTextSchema,
  singleLineSchema,
  youtubeLinksSchema,
} from './validation';

export const handleSchema = rawTextSchema
  .overwrite(normalizeHandle)
  .min(HANDLE_LENGTH.min, 'handleLength')
  .max(HANDLE_LENGTH.max, 'handleLength')
  .regex(HANDLE_CHARACTERS_PATTERN, 'handleCharacters');

export const profileFieldsSchema = z
  .object({
    type: z.enum(PROFILE_TYPES, 'profileTypeRequired'),
    name: singleLineSchema.min(NAME_LENGTH.min, 'nameLength').max(NAME_LENGTH.max, 'nameLength'),
    handle: handleSchema,
    bio: multilineSchema.max(MAX_BIO_LENGTH, 'bioTooLong'),
    avatarUrl: mediaUrlSchema.nullable(),
    location: locationChoiceSchema,
    isMapVisible: z.boolean(),
    instruments: createSelectionSchema(INSTRUMENTS),
    genres: createSelectionSchema(GENRES),
    youtubeLinks: youtubeLinksSchema,
    whatsapp: singleLineSchema,
    level: z.enum(SKILL_LEVELS).nullable(),
    commitment: z.enum(COMMITMENTS).nullable(),
    availableDays: createSelectionSchema(WEEKDAYS),
    isSubstitute: z.boolean(),
    address: singleLineSchema.max(MAX_ADDRESS_LENGTH, 'addressTooLong'),
    openingHours: multilineSchema.max(MAX_OPENING_HOURS_LENGTH, 'openingHoursTooLong'),
  })
  .transform(({ youtubeLinks, whatsapp: whatsappText, ...fields }, context) => {
    const { countryCode } = fields.location.city;
    const whatsapp = parseWhatsAppNumber(whatsappText, countryCode);
    if (whatsappText !== '' && whatsapp === null) {
      const message = isMissingAreaCode(whatsappText, countryCode)
        ? 'whatsappAreaCodeMissing'
        : 'whatsappInvalid';
      context.addIssue({ code: 'custom', path: ['whatsapp'], message });
    }
    return { ...fields, whatsapp, youtubeIds: youtubeLinks };
  });

/** The fields as typed. The app sends them unchanged, and the function parses them again. */
export type ProfileFormValues = z.input<typeof profileFieldsSchema>;
export type ProfileFields = z.output<typeof profileFieldsSchema>;
