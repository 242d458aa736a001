import { getCollection } from '@functions/core/collections';
import type { Push, PushSender } from '@functions/notifications/pushSender';

/** In Firestore, because each emulated function runs in a process of its own. */
export const recordedPushes = getCollection<Push>('recordedPushes');

export const recordingPushSender: PushSender = {
  async send(pushes) {
    await Promise.all(pushes.map((push) => recordedPushes.add(push)));
  },
};
