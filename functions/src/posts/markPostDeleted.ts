import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { Post } from '@domain/post';
import { collections } from '../core/collections';
import type { Stored } from '../core/stored';
import { enqueueJob } from '../jobs/jobQueue';

/**
 * Replaces the post with a tombstone, so that a late retry of publishPost cannot recreate it. Every
 * field is listed, which makes a new field of Post a type error here until it is blanked too.
 */
export function markPostDeleted(
  transaction: Transaction,
  post: Stored<Post>,
  now: Timestamp,
): void {
  const tombstone: Stored<Post> = {
    id: post.id,
    profileId: post.profileId,
    author: { id: post.profileId, type: post.author.type, name: '', handle: '', avatarUrl: null },
    category: post.category,
    title: '',
    body: '',
    photos: [],
    thumbnailUrl: null,
    youtubeIds: [],
    price: null,
    currency: '',
    priceUnit: null,
    discountPct: null,
    eventAt: null,
    eventTimeZone: null,
    showWhatsapp: false,
    instruments: [],
    genres: [],
    engagement: null,
    filledAt: null,
    lat: 0,
    lng: 0,
    geohash: '',
    geohashPrefixes: [],
    locationPrecision: 'city',
    city: '',
    cityCenter: { lat: 0, lng: 0 },
    status: 'deleted',
    interestCount: 0,
    commentCount: 0,
    durationDays: post.durationDays,
    expiresAt: post.expiresAt,
    createdAt: post.createdAt,
    updatedAt: now,
  };
  transaction.set(collections.posts.doc(post.id), tombstone);
  enqueueJob(transaction, 'erasePost', post.id, now);
}
