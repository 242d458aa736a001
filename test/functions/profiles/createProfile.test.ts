import { createInProcessApi } from '@dev/functions/inProcessApi';
import { calculateDistanceKm } from '@domain/geo/distance';
import { encodeGeohash } from '@domain/geo/geohash';
import { collections, getPrivateDetailsReference } from '@functions/core/collections';
import { createTestAccount, createTestProfile } from '@test/support/accounts';
import { buildLocationChoice, buildProfileValues, createTestHandle } from '@test/support/builders';
import { allocateTestArea } from '@test/support/locations';

describe('profile limit', () => {
  it('creates exactly five of seven concurrent profiles', async () => {
    const account = await createTestAccount();
    account.api = createInProcessApi(account);

    const results = await Promise.allSettled(
      Array.from({ length: 7 }, () => createTestProfile({ account })),
    );

    const errorCodes = results.flatMap(({ reason }) => reason?.code ?? []);
    expect(errorCodes).toEqual(['PROFILE_LIMIT_REACHED', 'PROFILE_LIMIT_REACHED']);
  });

  it('uses no second slot when a request is retried', async () => {
    const profile = await createTestProfile();

    await profile.api.createProfile({
      newProfileId: profile.id,
      fields: buildProfileValues(profile, { handle: profile.handle }),
    });

    const account = await collections.accounts.doc(profile.account.uid).get();
    expect(account.get('profileIds')).toEqual([profile.id]);
  });
});

describe('handles', () => {
  it('normalizes a handle as typed', async () => {
    const handle = createTestHandle('bob_drums');

    const profile = await createTestProfile({ handle: `@${handle.toUpperCase()} ` });

    expect(profile.handle).toBe(handle);
  });

  it('gives a handle to one of two concurrent requests', async () => {
    const handle = createTestHandle();

    const results = await Promise.allSettled([
      createTestProfile({ handle }),
      createTestProfile({ handle }),
    ]);

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['HANDLE_TAKEN']);
  });

  it('accepts a handle that is an illegal Firestore document id', async () => {
    const handle = `__${createTestHandle()}__`;

    expect(await createTestProfile({ handle })).toMatchObject({ handle });
  });
});

describe('privacy', () => {
  it('stores another point in the geohash cell of a GPS fix', async () => {
    const point = await allocateTestArea();

    const profile = await createTestProfile({ point });

    expect(profile.geohash).toBe(encodeGeohash(point, 6));
    expect(profile).not.toMatchObject(point);
  });

  it('stores a point within 3 km of a chosen city', async () => {
    const point = await allocateTestArea();

    const profile = await createTestProfile({ location: buildLocationChoice(point, 'city') });

    expect(calculateDistanceKm(point, profile)).toBeLessThanOrEqual(3);
  });

  it('stores the exact location and address of a business that asks for it', async () => {
    const point = await allocateTestArea();
    const location = buildLocationChoice(point, 'exact');

    const studio = await createTestProfile({ type: 'studio', location, address: 'Rua A, 1' });

    expect(studio).toMatchObject({ ...point, address: 'Rua A, 1' });
  });

  it('never stores the exact location or address of a musician', async () => {
    const location = buildLocationChoice(await allocateTestArea(), 'exact');

    const musician = await createTestProfile({ location, address: 'Rua A, 1' });

    expect(musician).toMatchObject({ locationPrecision: 'approximate', address: '' });
  });

  it('keeps the WhatsApp number and the account id out of the public document', async () => {
    const profile = await createTestProfile({ whatsapp: '(31) 99123-4567' });

    const publicText = JSON.stringify((await collections.profiles.doc(profile.id).get()).data());

    expect(publicText).not.toMatch(new RegExp(`991234567|${profile.account.uid}`));
  });

  it('stores the WhatsApp number privately, in E.164', async () => {
    const profile = await createTestProfile({ whatsapp: '(31) 99123-4567' });

    const details = await getPrivateDetailsReference(profile.id).get();

    expect(details.get('whatsapp')).toBe('+5531991234567');
  });
});

it("rejects the id of another account's profile", async () => {
  const existingProfile = await createTestProfile();
  const account = await createTestAccount();

  const result = account.api.createProfile({
    newProfileId: existingProfile.id,
    fields: buildProfileValues(existingProfile),
  });

  await expect(result).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
});
