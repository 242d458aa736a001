import type { PostFormValues } from '@domain/postSchema';
import { MINUTE_MS, type EpochMs } from '@domain/time';
import { COMMENTS } from './data/comments';
import { INTERESTS } from './data/interests';
import { POSTS } from './data/posts';
import type { SeedPost } from './data/types';
import { resolveEventDate, SEED_TIME_ZONE } from './eventDate';
import { buildSeedVideoLinks, getSeedImageUrl } from './mediaUrls';
import { runConcurrently } from './runConcurrently';
import { createSeedApi, getSeedUser } from './seedApi';
import { getSeedId } from './seedId';

/** The time from a post to its first interest, and between its interests. */
const INTEREST_INTERVAL_MS = 15 * MINUTE_MS;

function buildPostFormValues(post: SeedPost, now: EpochMs): PostFormValues {
  return {
    category: post.category,
    title: post.title,
    body: post.body,
    youtubeLinks: buildSeedVideoLinks(post.slug, post.videoCount ?? 0),
    price: post.price ?? '',
    currency: post.currency ?? 'BRL',
    priceUnit: post.priceUnit ?? null,
    discountPct: post.discountPct ?? '',
    eventAt: post.eventDate ? resolveEventDate(post.eventDate, now) : null,
    eventTimeZone: SEED_TIME_ZONE,
    showWhatsapp: post.showWhatsapp ?? false,
    instruments: post.instruments ?? [],
    genres: post.genres ?? [],
    engagement: post.engagement ?? null,
    durationDays: post.durationDays ?? 15,
  };
}

async function seedPost(post: SeedPost, now: EpochMs): Promise<void> {
  const postId = getSeedId(post.slug);
  const profileId = getSeedId(post.author);
  const publishedAt = now - post.ageMs;
  const photos = (post.photos ?? []).map((fileName) => getSeedImageUrl('photos', fileName));
  await createSeedApi(post.author, publishedAt).publishPost({
    profileId,
    postId,
    fields: buildPostFormValues(post, now),
    media: { photos, thumbnailUrl: photos[0] ?? null },
  });

  for (const [index, handle] of (INTERESTS[post.slug] ?? []).entries()) {
    const api = createSeedApi(handle, publishedAt + (index + 1) * INTEREST_INTERVAL_MS);
    await api.setInterest({ profileId: getSeedId(handle), postId, isInterested: true });
  }
  if (post.filledAgeMs !== undefined) {
    const api = createSeedApi(post.author, now - post.filledAgeMs);
    await api.setPostFilled({ profileId, postId, isFilled: true });
  }
}

export function seedPosts(now: EpochMs): Promise<void> {
  return runConcurrently(
    POSTS,
    ({ author }) => [getSeedUser(author).uid],
    (post) => seedPost(post, now),
  );
}

export function seedComments(now: EpochMs): Promise<void> {
  return runConcurrently(
    COMMENTS,
    ({ post, author }) => [post, getSeedUser(author).uid],
    ({ slug, post, author, ageMs, text, replyTo }) =>
      createSeedApi(author, now - ageMs).addComment({
        profileId: getSeedId(author),
        postId: getSeedId(post),
        commentId: getSeedId(slug),
        replyToCommentId: replyTo ? getSeedId(replyTo) : null,
        text,
      }),
  );
}
