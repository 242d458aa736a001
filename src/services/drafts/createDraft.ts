import type { Firestore } from 'firebase/firestore';
import type { PostCategory, ProfileType } from '@domain/catalog';
import { getCountryCurrency } from '@domain/currency';
import { getPostMediaUrls, type Post } from '@domain/post';
import type { Profile } from '@domain/profile';
import { buildYouTubeUrl } from '@domain/youtube';
import { generateDocumentId } from '@/database/firestoreReads';
import { getDeviceTimeZone } from '@/utils/timeZone';
import type { PostDraft } from './postDraft';

const DEFAULT_CATEGORIES: Record<ProfileType, PostCategory> = {
  musician: 'seeking_band',
  band: 'seeking_musician',
  studio: 'service_offer',
  school: 'service_offer',
  luthier: 'service_offer',
  shop: 'promotion',
  venue: 'gig_event',
};

export function createBlankDraft(
  firestore: Firestore,
  author: Profile,
  category = DEFAULT_CATEGORIES[author.type],
): PostDraft {
  return {
    id: generateDocumentId(firestore),
    profileId: author.id,
    postId: generateDocumentId(firestore),
    editedPost: null,
    values: {
      category,
      title: '',
      body: '',
      youtubeLinks: [],
      price: '',
      currency: getCountryCurrency(author.countryCode),
      priceUnit: null,
      discountPct: '',
      eventAt: null,
      eventTimeZone: getDeviceTimeZone(),
      showWhatsapp: false,
      instruments: [],
      genres: [],
      engagement: null,
      durationDays: 7,
    },
    photos: [],
    isUnsent: false,
    updatedAt: Date.now(),
  };
}

/** "80" or "12,50": the amount as a user of `language` types it. */
function formatPriceInput(priceCents: number, language: string): string {
  const minimumFractionDigits = priceCents % 100 === 0 ? 0 : 2;
  return (priceCents / 100).toLocaleString(language, { minimumFractionDigits, useGrouping: false });
}

export function createEditDraft(firestore: Firestore, post: Post, language: string): PostDraft {
  const { eventAt, expiresAt } = post;
  return {
    id: generateDocumentId(firestore),
    profileId: post.profileId,
    postId: post.id,
    editedPost: { eventAt, expiresAt, mediaUrls: getPostMediaUrls(post) },
    values: {
      category: post.category,
      title: post.title,
      body: post.body,
      youtubeLinks: post.youtubeIds.map(buildYouTubeUrl),
      price: post.price === null ? '' : formatPriceInput(post.price, language),
      currency: post.currency,
      priceUnit: post.priceUnit,
      discountPct: String(post.discountPct ?? ''),
      eventAt,
      eventTimeZone: post.eventTimeZone ?? getDeviceTimeZone(),
      showWhatsapp: post.showWhatsapp,
      instruments: post.instruments,
      genres: post.genres,
      engagement: post.engagement,
      durationDays: post.durationDays,
    },
    photos: post.photos.map((url, index) => ({
      id: generateDocumentId(firestore),
      fileName: null,
      url,
      thumbnailUrl: index === 0 ? post.thumbnailUrl : null,
      status: 'done',
    })),
    isUnsent: false,
    updatedAt: Date.now(),
  };
}
