import { getFirestore } from 'firebase-admin/firestore';
import { jobs } from '@functions/jobs/jobQueue';
import { runJob } from '@functions/jobs/runJob';
import { LOOPBACK_HOST } from '../emulatorConfig';
import { createDevContext } from '../functions/inProcessApi';
import { getEmulatorAddress } from '../server/address';
import { POSTS } from './data/posts';
import { getSeedId } from './seedId';

export async function setBackgroundTriggersEnabled(isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  const url = `http://${LOOPBACK_HOST}:${getEmulatorAddress().ports.hub}/functions/${action}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} returned status ${response.status}`);
}

/** Runs each queued job as of its creation time, and discards the fan-outs that no post asks for. */
export async function drainJobQueue(): Promise<void> {
  const skippedPostIds = POSTS.filter((post) => !post.notifiesNearbyProfiles).map((post) =>
    getSeedId(post.slug),
  );
  const batch = getFirestore().batch();
  for (const snapshot of (await jobs.orderBy('createdAt').get()).docs) {
    const { kind, targetId, createdAt } = snapshot.data();
    if (kind === 'notifyNearbyProfiles' && skippedPostIds.includes(targetId)) {
      batch.delete(snapshot.ref);
    } else {
      await runJob(snapshot.id, createDevContext(createdAt.toMillis()));
    }
  }
  await batch.commit();
}
