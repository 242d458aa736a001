import { z } from 'zod';
import type { Message } from './chat';

/** Devices store this format, so a new field needs a default. */
export const outboxMessageSchema = z.object({
  /** Becomes the message's id, so a retry cannot duplicate it. */
  id: z.string(),
  text: z.string(),
  originPostId: z.string().nullable(),
  /** By the device's clock. */
  queuedAt: z.number(),
  /** The message's `createdAt`, once the server has replied. */
  sentAt: z.number().nullable(),
});

/** A message of the user's that the conversation's listener has not delivered yet. */
export type OutboxMessage = z.infer<typeof outboxMessageSchema>;

/**
 * `messages` is newest first. The id matches a message whose reply was lost, and `sentAt` matches
 * one that is older than the loaded pages.
 */
export function removeDeliveredMessages(
  outbox: readonly OutboxMessage[],
  messages: readonly Message[],
): OutboxMessage[] {
  const newestMessageAt = messages[0]?.createdAt ?? 0;
  return outbox
    .filter(({ id }) => !messages.some((message) => message.id === id))
    .filter(({ sentAt }) => sentAt === null || sentAt > newestMessageAt);
}
