import { z } from 'zod';
import { removeDuplicates } from './arrays';
import { MAX_VIDEOS } from './limits';
import { normalizeMultiline, normalizeSingleLine } from './text';
import { parseYouTubeId } from './youtube';

// Every message in a schema is a key of the `validation` translations.

/** Refuses text far beyond any field's limit before a parser reads it. */
const MAX_RAW_TEXT_LENGTH = 20_000;
const MAX_MEDIA_URL_LENGTH = 1000;

export const rawTextSchema = z.string().max(MAX_RAW_TEXT_LENGTH, { error: 'tooLong', abort: true });
export const singleLineSchema = rawTextSchema.overwrite(normalizeSingleLine);
export const multilineSchema = rawTextSchema.overwrite(normalizeMultiline);
export const mediaUrlSchema = z.string().min(1).max(MAX_MEDIA_URL_LENGTH);

/** A multi-select over a fixed list of ids. */
export function createSelectionSchema<const T extends string>(
  ids: readonly T[],
): z.ZodType<T[], T[]> {
  return z.array(z.literal(ids)).max(ids.length).transform(removeDuplicates);
}

/** An optional text field read by `parse`: blank gives null, and unparsable text gives `message`. */
export function createParsedTextSchema<T>(
  parse: (text: string) => T | null,
  message: string,
): z.ZodType<T | null, string> {
  return singleLineSchema.transform((text, context) => {
    if (text === '') return null;
    const value = parse(text);
    if (value === null) context.addIssue(message);
    return value;
  });
}

/** Links as typed, to video ids. */
export const youtubeLinksSchema = z
  .array(createParsedTextSchema(parseYouTubeId, 'notYouTubeLink'))
  .max(MAX_VIDEOS, 'tooManyVideos')
  .transform((ids) => removeDuplicates(ids.filter((id) => id !== null)));
