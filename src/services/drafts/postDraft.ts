import { z } from 'zod';
import { ENGAGEMENTS, GENRES, INSTRUMENTS, POST_CATEGORIES, PRICE_UNITS } from '@domain/catalog';
import { postDurationSchema, type PostFormValues } from '@domain/postSchema';

// Installed apps hold drafts in this format. Give a new field a default, and never rename one.

/** The form's values as typed, so none of the bounds of postFieldsSchema apply. */
const draftValuesSchema = z.object({
  category: z.enum(POST_CATEGORIES),
  title: z.string(),
  body: z.string(),
  youtubeLinks: z.array(z.string()),
  price: z.string(),
  currency: z.string(),
  priceUnit: z.enum(PRICE_UNITS).nullable(),
  discountPct: z.string(),
  eventAt: z.number().nullable(),
  eventTimeZone: z.string(),
  showWhatsapp: z.boolean(),
  instruments: z.array(z.enum(INSTRUMENTS)),
  genres: z.array(z.enum(GENRES)),
  engagement: z.enum(ENGAGEMENTS).nullable(),
  durationDays: postDurationSchema,
}) satisfies z.ZodType<PostFormValues>;

const draftPhotoSchema = z.object({
  id: z.string(),
  /** The name in the FileStore. Null for a photo that the edited post already has. */
  fileName: z.string().nullable(),
  url: z.string().nullable(),
  /** Uploaded only for the first photo. */
  thumbnailUrl: z.string().nullable(),
  status: z.enum(['waiting', 'uploading', 'done', 'failed']),
});

export const postDraftSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  /** Fixed before the first attempt, so that a retry cannot publish a second post. */
  postId: z.string(),
  /** The published post that the draft edits. Null for a new post. */
  editedPost: z
    .object({
      eventAt: z.number().nullable(),
      expiresAt: z.number(),
      mediaUrls: z.array(z.string()),
    })
    .nullable(),
  values: draftValuesSchema,
  photos: z.array(draftPhotoSchema),
  /** The user has asked to publish these values, and the server has not confirmed them. */
  isUnsent: z.boolean(),
  updatedAt: z.number(),
});

export type DraftPhoto = z.infer<typeof draftPhotoSchema>;
export type PostDraft = z.infer<typeof postDraftSchema>;

export function getDraftKind({ editedPost }: PostDraft): 'new' | 'edit' {
  return editedPost ? 'edit' : 'new';
}

/** True when the draft holds only choices that have a default, such as the category. */
export function isDraftBlank({ values, photos }: PostDraft): boolean {
  const texts = [
    values.title,
    values.body,
    values.price,
    values.discountPct,
    ...values.youtubeLinks,
  ];
  return (
    texts.every((text) => text.trim() === '') &&
    [photos, values.instruments, values.genres].every((items) => items.length === 0) &&
    values.eventAt === null
  );
}
