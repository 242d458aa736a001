// What the server has stored, read with the Admin SDK. For backend tests only.
import { recordedPushes } from '@dev/functions/recordingPushSender';
import { getPairId } from '@domain/ids';
import { collections, getMessageCollection } from '@functions/core/collections';
import { jobs } from '@functions/jobs/jobQueue';
import { waitUntil } from './waitUntil';

export async function fetchDocument(collection, id) {
  return (await collection.doc(id).get()).data();
}

export async function fetchDocuments(query) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

export function fetchNetwork(profile) {
  return fetchDocument(collections.networks, profile.id);
}

export function fetchConversation(profile, otherProfile) {
  return fetchDocument(collections.conversations, getPairId(profile.id, otherProfile.id));
}

export function fetchMessages(profile, otherProfile) {
  const messages = getMessageCollection(getPairId(profile.id, otherProfile.id));
  return fetchDocuments(messages.orderBy('createdAt'));
}

export function fetchNotifications(profile) {
  return fetchDocuments(collections.notifications.where('recipientProfileId', '==', profile.id));
}

export function fetchPushes(deviceToken) {
  return fetchDocuments(recordedPushes.where('device.deviceToken', '==', deviceToken));
}

export function waitForJobs(targetId) {
  return waitUntil(async () => {
    expect(await fetchDocuments(jobs.where('targetId', '==', targetId))).toEqual([]);
  });
}
