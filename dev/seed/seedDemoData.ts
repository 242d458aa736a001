import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HOUR_MS, type EpochMs } from '@domain/time';
import { collections } from '@functions/core/collections';
import { expirePosts } from '@functions/posts/postExpiry';
import { createDevContext } from '../functions/inProcessApi';
import { drainJobQueue, setBackgroundTriggersEnabled } from './backgroundJobs';
import { seedConnections } from './seedConnections';
import { seedConversations } from './seedConversations';
import { seedModeration } from './seedModeration';
import { seedComments, seedPosts } from './seedPosts';
import { seedAuthUsers, seedProfiles } from './seedProfiles';

const MAX_UNREAD_NOTIFICATION_AGE_MS = 3 * HOUR_MS;

/** The app writes `read` directly, so no callable exists for it. */
async function markOldNotificationsRead(now: EpochMs): Promise<void> {
  const cutoff = Timestamp.fromMillis(now - MAX_UNREAD_NOTIFICATION_AGE_MS);
  const notifications = await collections.notifications.where('createdAt', '<', cutoff).get();
  const batch = getFirestore().batch();
  for (const { ref } of notifications.docs) batch.update(ref, { read: true });
  await batch.commit();
}

async function finalizeData(now: EpochMs): Promise<void> {
  await drainJobQueue();
  await Promise.all([expirePosts(createDevContext(now)), markOldNotificationsRead(now)]);
}

/** Fills empty emulators. Import dev/server/connectAdminToEmulators before this module. */
export async function seedDemoData(): Promise<void> {
  const now = Date.now();
  // The Functions emulator starts a process for each concurrent trigger.
  await setBackgroundTriggersEnabled(false);
  await Promise.all([seedAuthUsers(), seedProfiles(now)]);
  await Promise.all([seedPosts(now), seedConnections(now)]);
  await Promise.all([seedComments(now), seedConversations(now)]);
  await seedModeration(now);
  // Enabling reloads the functions, which takes seconds. No job is created from here on.
  await Promise.all([setBackgroundTriggersEnabled(true), finalizeData(now)]);
}
