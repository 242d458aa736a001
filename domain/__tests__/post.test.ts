import { getPostState, isEventDateAllowed } from '../post';

const NOW = 1000;

it.each([
  ['active', { status: 'active', expiresAt: NOW + 1, filledAt: null }],
  ['expired', { status: 'active', expiresAt: NOW, filledAt: null }],
  ['filled', { status: 'expired', expiresAt: NOW, filledAt: 1 }],
  ['hidden', { status: 'hidden', expiresAt: NOW, filledAt: 1 }],
  ['deleted', { status: 'deleted', expiresAt: NOW, filledAt: null }],
])('getPostState returns %s for %j', (expectedState, post) => {
  expect(getPostState(post, NOW)).toBe(expectedState);
});

it.each([
  ['no date', null, null, true],
  ['a future date', NOW + 1, null, true],
  ['the current time', NOW, null, false],
  ['an unchanged past date', NOW - 1, NOW - 1, true],
  ['a changed past date', NOW - 1, NOW - 2, false],
])('isEventDateAllowed decides on %s', (_description, eventAt, savedEventAt, expected) => {
  expect(isEventDateAllowed(eventAt, savedEventAt, NOW)).toBe(expected);
});
