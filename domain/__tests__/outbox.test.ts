import { removeDeliveredMessages } from '../outbox';

const messages = [{ id: 'loaded', createdAt: 100 }];

it.each([
  ['is unsent', { id: 'other', sentAt: null }],
  ['was sent after the newest loaded message', { id: 'other', sentAt: 101 }],
])('keeps a message that %s', (_description, outboxMessage) => {
  expect(removeDeliveredMessages([outboxMessage], messages)).toEqual([outboxMessage]);
});

it.each([
  ['is loaded although its reply was lost', { id: 'loaded', sentAt: null }],
  ['was sent before the loaded messages', { id: 'other', sentAt: 99 }],
])('removes a message that %s', (_description, outboxMessage) => {
  expect(removeDeliveredMessages([outboxMessage], messages)).toEqual([]);
});
