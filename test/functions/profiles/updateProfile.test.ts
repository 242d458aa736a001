import { FieldValue } from 'firebase-admin/firestore';
import { createInProcessApi } from '@dev/functions/inProcessApi';
import { calculateDistanceKm } from '@domain/geo/distance';
import { encodeGeohash } from '@domain/geo/geohash';
import { DAY_MS, HOUR_MS } from '@domain/time';
import { blockedTermListReference, collections } from '@functions/core/collections';
import { subscriptions } from '@functions/notifications/subscriptions';
import { createTestAccount, createTestProfile } from '@test/support/accounts';
import {
  buildLocationChoice,
  buildProfileValues,
  createTestHandle,
  createTestId,
} from '@test/support/builders';
import { moveNorth } from '@test/support/locations';

let profile;

beforeEach(async () => {
  profile = await createTestProfile();
});

function updateFields(overrides) {
  const fields = buildProfileValues(profile, { handle: profile.handle, ...overrides });
  return profile.api.updateProfile({ profileId: profile.id, fields });
}

const fetchProfileSnapshot = () => collections.profiles.doc(profile.id).get();

describe('updateProfile', () => {
  it('stores the new fields', async () => {
    const fields = { name: 'Bia Lima', genres: ['jazz'] };

    await updateFields(fields);

    expect((await fetchProfileSnapshot()).data()).toMatchObject(fields);
  });

  it('keeps createdAt', async () => {
    await updateFields({ name: 'Bia Lima' });

    expect((await fetchProfileSnapshot()).get('createdAt').toMillis()).toBe(profile.createdAt);
  });

  it("drops a musician's fields when the type becomes a business", async () => {
    const shop = await updateFields({ type: 'shop', level: 'advanced', isSubstitute: true });

    expect(shop).toMatchObject({ level: null, isSubstitute: false });
  });

  it("does not undo a moderator's Hide", async () => {
    await collections.profiles.doc(profile.id).update({ hidden: true });

    expect(await updateFields({ hidden: false })).toMatchObject({ hidden: true });
  });

  it.each(['name', 'handle', 'bio'])('refuses a blocked term in the %s', async (field) => {
    const term = createTestId();
    await blockedTermListReference.set({ terms: FieldValue.arrayUnion(term) }, { merge: true });

    await expect(updateFields({ [field]: term })).rejects.toMatchObject({
      details: { code: 'BLOCKED_TERM', term },
    });
  });
});

describe('location', () => {
  it('keeps the pin when the stored point is saved again', async () => {
    expect(await updateFields({})).toMatchObject({ lat: profile.lat, lng: profile.lng });
  });

  it('moves the pin and the nearby-post subscription together', async () => {
    const point = moveNorth(profile, 50);

    const { lat, lng, geohash } = await updateFields({ location: buildLocationChoice(point) });

    expect(geohash).toBe(encodeGeohash(point, 6));
    expect((await subscriptions.doc(profile.id).get()).data()).toMatchObject({ lat, lng });
  });

  it('is reduced to the city for a profile that hides from the map', async () => {
    const cityCenter = moveNorth(profile, 20);
    const location = {
      ...buildLocationChoice(cityCenter),
      point: { lat: profile.lat, lng: profile.lng },
    };

    const updated = await updateFields({ location, isMapVisible: false });

    expect(updated.locationPrecision).toBe('city');
    expect(calculateDistanceKm(updated, cityCenter)).toBeLessThanOrEqual(3);
  });
});

describe('handles', () => {
  async function checkAvailability(
    account,
    { forProfileId = createTestId(), elapsedDays = 0 } = {},
  ) {
    const api = createInProcessApi(account, Date.now() + elapsedDays * DAY_MS);
    return (await api.checkHandle({ handle: profile.handle, forProfileId })).isAvailable;
  }

  it("refuses another profile's handle", async () => {
    const { handle } = await createTestProfile();

    await expect(updateFields({ handle })).rejects.toMatchObject({ code: 'HANDLE_TAKEN' });
  });

  it('offers a handle in use to its own profile only', async () => {
    expect(await checkAvailability(profile.account, { forProfileId: profile.id })).toBe(true);
    expect(await checkAvailability(profile.account)).toBe(false);
  });

  it('lets the same account reuse a released handle at once', async () => {
    const { account, handle } = profile;
    await updateFields({ handle: createTestHandle() });

    expect(await createTestProfile({ account, handle })).toMatchObject({ handle });
  });

  it('reserves a released handle against other accounts for 30 days', async () => {
    const otherAccount = await createTestAccount();

    await updateFields({ handle: createTestHandle() });

    expect(await checkAvailability(otherAccount, { elapsedDays: 29.9 })).toBe(false);
    expect(await checkAvailability(otherAccount, { elapsedDays: 30 })).toBe(true);
  });
});

describe('recordActivity', () => {
  const recordActivityAt = (now) =>
    createInProcessApi(profile.account, now).recordActivity({ profileId: profile.id });

  it('stores the day and not the time', async () => {
    const nextDay = profile.lastActiveAt + DAY_MS;

    await recordActivityAt(nextDay + 15 * HOUR_MS);

    expect((await fetchProfileSnapshot()).get('lastActiveAt').toMillis()).toBe(nextDay);
  });

  it('does not write twice on one day', async () => {
    const { updateTime } = await fetchProfileSnapshot();

    await recordActivityAt(profile.lastActiveAt + 23 * HOUR_MS);

    expect((await fetchProfileSnapshot()).updateTime).toEqual(updateTime);
  });
});
