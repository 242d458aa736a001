import { useMutation, useMutationState } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@domain/chat';
import { removeDeliveredMessages, type OutboxMessage } from '@domain/outbox';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { generateDocumentId } from '@/database/firestoreReads';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import type { Services } from '@/services/services';
import { getOutboxEntry } from './chatEntries';

export type OutboxState = {
  messages: OutboxMessage[];
  /** A message is unsent and no request is running: after a failure, or after a restart. */
  hasFailed: boolean;
  /** Null after a restart. */
  error: unknown;
};

export type Outbox = OutboxState & {
  sendMessage: (text: string, originPostId: string | null) => void;
  retrySending: () => void;
  discardMessage: (messageId: string) => void;
};

/** Sends one message at a time and stops at a failure, so none overtakes an earlier one. */
async function flushOutbox(
  { api, localStore }: Services,
  profileId: string,
  otherProfileId: string,
): Promise<void> {
  const entry = getOutboxEntry(profileId, otherProfileId);
  for (;;) {
    const nextMessage = localStore.read(entry).find(({ sentAt }) => sentAt === null);
    if (!nextMessage) return;

    const { id, text, originPostId } = nextMessage;
    const input = { profileId, otherProfileId, messageId: id, text, originPostId };
    const { createdAt } = await api.sendMessage(input);
    // A sign-out may have cleared the store meanwhile, and then nothing may be written back.
    if (localStore.read(entry).length === 0) return;
    localStore.update(entry, (messages) =>
      messages.map((message) => (message.id === id ? { ...message, sentAt: createdAt } : message)),
    );
  }
}

/** Reads the local store and the mutation cache, which both outlive the screen that sent. */
export function useOutboxState(otherProfileId: string): OutboxState {
  const entry = getOutboxEntry(useActiveProfile().id, otherProfileId);
  const [messages] = useLocalValue(entry);
  const lastFlush = useMutationState({ filters: { mutationKey: [entry.key] } }).at(-1);
  const hasUnsentMessage = messages.some(({ sentAt }) => sentAt === null);
  return {
    messages,
    hasFailed: hasUnsentMessage && lastFlush?.status !== 'pending',
    error: lastFlush?.error ?? null,
  };
}

/** A message stays in the outbox until `deliveredMessages` has it, so it never flickers. */
export function useOutbox(otherProfileId: string, deliveredMessages: readonly Message[]): Outbox {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const state = useOutboxState(otherProfileId);
  const { firestore, localStore } = services;
  const entry = getOutboxEntry(profileId, otherProfileId);

  const flush = useMutation({
    mutationKey: [entry.key],
    // Mutations of one scope run in sequence.
    scope: { id: entry.key },
    mutationFn: () => flushOutbox(services, profileId, otherProfileId),
    meta: { isErrorShownInline: true },
    onError: () => {
      if (!navigation.isFocused()) showToast(t('chat.sendFailed'));
    },
  });

  const messages = removeDeliveredMessages(state.messages, deliveredMessages);
  const hasDeliveredMessage = messages.length < state.messages.length;
  useEffect(() => {
    if (!hasDeliveredMessage) return;
    localStore.update(entry, (stored) => removeDeliveredMessages(stored, deliveredMessages));
  }, [localStore, entry, hasDeliveredMessage, deliveredMessages]);

  function sendMessage(text: string, originPostId: string | null): void {
    const id = generateDocumentId(firestore);
    const message = { id, text, originPostId, queuedAt: Date.now(), sentAt: null };
    localStore.update(entry, (stored) => [...stored, message]);
    flush.mutate();
  }

  function discardMessage(messageId: string): void {
    localStore.update(entry, (stored) => stored.filter(({ id }) => id !== messageId));
  }

  return { ...state, messages, sendMessage, discardMessage, retrySending: () => flush.mutate() };
}
