import type { Transaction } from 'firebase-admin/firestore';
import { splitIntoChunks } from '@domain/arrays';
import type { PostComment } from '@domain/comment';
import { MAX_QUERY_DISJUNCTIONS } from '@domain/limits';
import { extractMentionHandles } from '@domain/mentions';
import { collections } from '../core/collections';
import type { Stored } from '../core/stored';
import { notifyRecipient, type Delivery } from '../notifications/notify';
import { loadReachableRecipient, type Recipient } from '../safety/reachability';

const KINDS_BY_PRIORITY = ['mention', 'reply', 'comment'] as const;

type RecipientsByKind = Record<(typeof KINDS_BY_PRIORITY)[number], Recipient[]>;

async function findProfileIdsByHandle(handles: string[]): Promise<Map<string, string>> {
  const pages = await Promise.all(
    splitIntoChunks(handles, MAX_QUERY_DISJUNCTIONS).map((chunk) =>
      collections.profiles.where('handle', 'in', chunk).get(),
    ),
  );
  const snapshots = pages.flatMap(({ docs }) => docs);
  return new Map(snapshots.map((snapshot) => [snapshot.data().handle, snapshot.id]));
}

/** In order of appearance. A handle that is unknown, hidden or blocked stays plain text. */
export async function loadMentionedRecipients(
  transaction: Transaction,
  actorProfileId: string,
  text: string,
): Promise<(Recipient & { handle: string })[]> {
  const handles = extractMentionHandles(text);
  const profileIdsByHandle = await findProfileIdsByHandle(handles);
  const recipients = await Promise.all(
    handles.map(async (handle) => {
      const profileId = profileIdsByHandle.get(handle);
      if (profileId === undefined) return null;
      const recipient = await loadReachableRecipient(transaction, actorProfileId, profileId);
      return recipient && { ...recipient, handle };
    }),
  );
  return recipients.filter((recipient) => recipient !== null);
}

/** Notifies each profile once, with the highest-priority kind that it has not turned off. */
export function notifyCommentRecipients(
  transaction: Transaction,
  comment: Stored<PostComment> & { profileId: string },
  recipientsByKind: RecipientsByKind,
): Delivery[] {
  const { id: targetId, postId, profileId: actorProfileId, createdAt } = comment;
  const deliveries: Delivery[] = [];
  for (const kind of KINDS_BY_PRIORITY) {
    const event = { kind, actorProfileId, targetType: 'comment', targetId, postId } as const;
    for (const recipient of recipientsByKind[kind]) {
      const isNotified = deliveries.some(
        ({ notification }) => notification.recipientProfileId === recipient.profileId,
      );
      if (isNotified || recipient.profileId === actorProfileId) continue;
      deliveries.push(...notifyRecipient(transaction, recipient, event, createdAt));
    }
  }
  return deliveries;
}
