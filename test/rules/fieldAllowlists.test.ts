import { LANGUAGES } from '@domain/catalog';
import { getPairId } from '@domain/ids';
import { RADIUS_KM } from '@domain/limits';
import { createDefaultNotificationPrefs } from '@domain/notification';
import { createTestId } from '@test/support/builders';
import {
  createRulesModerator,
  createRulesUser,
  getDecision,
  getServerDocument,
} from './rulesEnvironment';

let owner;

beforeAll(async () => {
  owner = await createRulesUser();
});

function updateAsOwner(path, changes) {
  return getDecision(owner.firestore.doc(path).update(changes));
}

describe('accounts', () => {
  it.each([
    { role: 'moderator' },
    { status: 'suspended' },
    { profileIds: ['anotherProfileId'] },
    { minAuthTimeSeconds: -1 },
    { email: 'other@earshot.test' },
    { termsVersion: 2 },
    { language: 'xx' },
    { activeProfileId: 'anotherProfileId' },
    { language: 'pt-BR', role: 'moderator' },
  ])('denies the owner %j', async (changes) => {
    expect(await updateAsOwner(`accounts/${owner.uid}`, changes)).toBe('denied');
  });

  it.each(LANGUAGES)('allows the language %s', async (language) => {
    expect(await updateAsOwner(`accounts/${owner.uid}`, { language })).toBe('allowed');
  });

  it("allows another of the account's profiles as activeProfileId", async () => {
    const changes = { activeProfileId: owner.secondProfileId };

    expect(await updateAsOwner(`accounts/${owner.uid}`, changes)).toBe('allowed');
  });

  it('denies a suspended account its own reinstatement', async () => {
    const { uid, firestore } = await createRulesUser({ status: 'suspended' });

    const request = firestore.doc(`accounts/${uid}`).update({ status: 'active' });

    expect(await getDecision(request)).toBe('denied');
  });

  it('denies a user without an account the creation of one', async () => {
    const { uid, account, firestore } = await createRulesUser();
    await getServerDocument(`accounts/${uid}`).delete();

    expect(await getDecision(firestore.doc(`accounts/${uid}`).set(account))).toBe('denied');
  });

  it('denies a moderator the appointment of another', async () => {
    const { firestore } = await createRulesModerator();

    const request = firestore.doc(`accounts/${owner.uid}`).update({ role: 'moderator' });

    expect(await getDecision(request)).toBe('denied');
  });
});

it.each([
  { hidden: false },
  { lat: 1, lng: 1 },
  { isMapVisible: true },
  { isSubstitute: true },
  { searchKeys: ['drums'] },
  { nameTokens: ['ana'] },
  { lastActiveAt: new Date(0) },
])("denies a profile's owner %j", async (changes) => {
  const path = `profiles/${owner.profileId}`;
  await getServerDocument(path).set({ hidden: true });

  expect(await updateAsOwner(path, changes)).toBe('denied');
});

it.each([
  { status: 'active' },
  { expiresAt: new Date(0) },
  { filledAt: new Date(0) },
  { interestCount: 99 },
  { commentCount: 99 },
])("denies a post's author %j", async (changes) => {
  const path = `posts/${createTestId()}`;
  await getServerDocument(path).set({ profileId: owner.profileId, status: 'hidden' });

  expect(await updateAsOwner(path, changes)).toBe('denied');
});

it("denies a recipient readAt on the sender's message", async () => {
  const senderProfileId = createTestId();
  const path = `conversations/${getPairId(owner.profileId, senderProfileId)}/messages/${createTestId()}`;
  await getServerDocument(path).set({ senderProfileId, readAt: null });

  expect(await updateAsOwner(path, { readAt: new Date() })).toBe('denied');
});

it.each([{ read: 'yes' }, { read: true, targetId: 'another' }, { recipientProfileId: 'another' }])(
  "denies a notification's recipient %j",
  async (changes) => {
    const path = `notifications/${createTestId()}`;
    await getServerDocument(path).set({ recipientProfileId: owner.profileId, read: false });

    expect(await updateAsOwner(path, changes)).toBe('denied');
  },
);

describe('notificationPrefs', () => {
  const { kinds } = createDefaultNotificationPrefs('');

  it.each([
    ['the smallest radius', 'allowed', { nearbyRadiusKm: RADIUS_KM.min }],
    ['the largest radius', 'allowed', { nearbyRadiusKm: RADIUS_KM.max }],
    ['a kind that is turned off', 'allowed', { kinds: { ...kinds, message: false } }],
    ['a radius below the range', 'denied', { nearbyRadiusKm: RADIUS_KM.min - 1 }],
    ['a radius above the range', 'denied', { nearbyRadiusKm: RADIUS_KM.max + 1 }],
    ['a fractional radius', 'denied', { nearbyRadiusKm: 10.5 }],
    ['a missing kind', 'denied', { kinds: { message: true } }],
    ['an unknown kind', 'denied', { kinds: { ...kinds, promotion: true } }],
    ['a kind that is not a boolean', 'denied', { kinds: { ...kinds, message: 'off' } }],
    ['another profileId', 'denied', { profileId: createTestId() }],
    ['an unknown field', 'denied', { dailyLimit: 1000 }],
  ])('%s is %s', async (_name, expectedDecision, overrides) => {
    const prefs = { ...createDefaultNotificationPrefs(owner.profileId), ...overrides };

    const request = owner.firestore.doc(`notificationPrefs/${owner.profileId}`).set(prefs);

    expect(await getDecision(request)).toBe(expectedDecision);
  });
});
