import { eraseAccount } from '../accounts/eraseAccount';
import { eraseOrphanedConversations } from '../chat/eraseOrphanedConversations';
import { syncPostVisibility } from '../moderation/syncPostVisibility';
import { notifyNearbyProfiles } from '../notifications/notifyNearbyProfiles';
import { erasePost } from '../posts/erasePost';
import { syncProfilePosts } from '../posts/syncProfilePosts';
import { eraseProfile } from '../profiles/eraseProfile';
import type { JobHandler, JobKind } from './jobQueue';

export const jobHandlers: Record<JobKind, JobHandler> = {
  notifyNearbyProfiles,
  syncProfilePosts,
  syncPostVisibility,
  erasePost,
  eraseProfile,
  eraseOrphanedConversations,
  eraseAccount,
};
