import { notifyNearbyProfiles } from '../notifications/notifyNearbyProfiles';
import { erasePost } from '../posts/erasePost';
import { syncProfilePosts } from '../posts/syncProfilePosts';
import type { JobHandler, JobKind } from './jobQueue';

export const jobHandlers = {
  notifyNearbyProfiles,
  syncProfilePosts,
  erasePost,
} as Record<JobKind, JobHandler>;
