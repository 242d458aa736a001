import type { ParsedInput } from '@domain/callables';
import type { Post } from '@domain/post';
import { summarizeProfile } from '@domain/profile';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { prepareProfileQuotaUse } from '../core/rateLimiter';
import { convertFromStored, type Stored } from '../core/stored';
import { readDocument, runTransaction } from '../core/transaction';
import { enqueueJob } from '../jobs/jobQueue';
import { loadActingProfile } from '../profiles/loadProfile';
import { buildPostContent, preparePostSave, rejectPastEventDate } from './postContent';
import { buildActivePeriod } from './postExpiry';
import { buildPostLocation } from './postLocation';
import { applyPostUpdate } from './updatePost';

export function publishPost(
  input: ParsedInput<'publishPost'>,
  context: AccountContext,
): Promise<Post> {
  const { profileId, postId, fields } = input;
  const { now } = context;

  return runTransaction(async (transaction) => {
    const [existingPost, profile] = await Promise.all([
      readDocument(transaction, collections.posts.doc(postId)),
      loadActingProfile(transaction, profileId),
    ]);
    // A retry after a lost response. The draft may have changed since the first attempt.
    if (existingPost) return applyPostUpdate(transaction, input, context);
    rejectPastEventDate(fields.eventAt, null, now);

    const post: Stored<Post> = {
      id: postId,
      profileId,
      author: summarizeProfile(profile),
      ...buildPostContent(input),
      ...buildPostLocation(profile, profile.locationPrecision),
      city: profile.city,
      cityCenter: profile.cityCenter,
      ...buildActivePeriod(fields.durationDays, now),
      filledAt: null,
      interestCount: 0,
      commentCount: 0,
      createdAt: now,
      updatedAt: now,
    };
    const [savePost, consumeQuota] = await Promise.all([
      preparePostSave(transaction, post, context),
      prepareProfileQuotaUse(transaction, 'post', profileId, context),
    ]);

    savePost();
    consumeQuota();
    enqueueJob(transaction, 'notifyNearbyProfiles', postId, now);
    return convertFromStored<Post>(post);
  });
}
