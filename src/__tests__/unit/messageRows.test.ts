import { buildMessageRows } from '@/components/chat/messageRows';

function buildMessage(senderProfileId, localTime) {
  return {
    id: localTime,
    senderProfileId,
    createdAt: Date.parse(`2027-01-${localTime}`),
    readAt: null,
  };
}

/** `messages` is oldest first. */
function buildRows(messages, overrides = {}) {
  return buildMessageRows({
    profileId: 'nina',
    messages: messages.toReversed(),
    hasOlderMessages: false,
    outbox: { messages: [], hasFailed: false },
    ...overrides,
  });
}

it('starts a day at the first message after local midnight', () => {
  const rows = buildRows(
    ['07T09:00', '07T23:59', '08T00:00'].map((time) => buildMessage('bob', time)),
  );

  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

it('starts no day at the top while older messages remain', () => {
  const [row] = buildRows([buildMessage('bob', '07T09:00')], { hasOlderMessages: true });

  expect(row.startsDay).toBe(false);
});

it.each([
  ['the same sender within 5 minutes', buildMessage('bob', '07T09:05'), false],
  ['the same sender after a longer pause', buildMessage('bob', '07T09:06'), true],
  ['the other party', buildMessage('nina', '07T09:01'), true],
])('sets endsGroup for a message followed by %s', (_description, nextMessage, expected) => {
  const [row] = buildRows([buildMessage('bob', '07T09:00'), nextMessage]);

  expect(row.endsGroup).toBe(expected);
});

it('does not mark an accepted message as failed when a later one fails', () => {
  const messages = [
    { id: 'first', queuedAt: 1, sentAt: 2 },
    { id: 'second', queuedAt: 3, sentAt: null },
  ];

  const rows = buildRows([], { outbox: { messages, hasFailed: true } });

  expect(rows.map((row) => row.status)).toEqual(['sent', 'failed']);
});
