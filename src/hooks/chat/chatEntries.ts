// Devices store values under these keys, so keys and formats must stay backward compatible.
import { z } from 'zod';
import { outboxMessageSchema, type OutboxMessage } from '@domain/outbox';
import type { LocalEntry } from '@/services/localStore';

const DRAFT_FORMAT = { schema: z.string(), defaultValue: '' };
const OUTBOX_FORMAT = { schema: z.array(outboxMessageSchema), defaultValue: [] };

export function getChatDraftEntry(profileId: string, otherProfileId: string): LocalEntry<string> {
  return { key: `chatDraft:${profileId}:${otherProfileId}`, ...DRAFT_FORMAT };
}

/** The value is in the order of sending. */
export function getOutboxEntry(
  profileId: string,
  otherProfileId: string,
): LocalEntry<OutboxMessage[]> {
  return { key: `chatOutbox:${profileId}:${otherProfileId}`, ...OUTBOX_FORMAT };
}
