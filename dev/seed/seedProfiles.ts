import { getAuth } from 'firebase-admin/auth';
import { TERMS_VERSION } from '@domain/account';
import { findNearestCity } from '@domain/nearestCity';
import type { ProfileFormValues } from '@domain/profileSchema';
import { DAY_MS, type EpochMs } from '@domain/time';
import { readCityIndex } from '../readCityIndex';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { PROFILES } from './data/profiles';
import type { SeedProfile } from './data/types';
import { buildSeedVideoLinks, getSeedImageUrl } from './mediaUrls';
import { runConcurrently } from './runConcurrently';
import { createSeedApi, getSeedUser } from './seedApi';
import { getSeedId } from './seedId';

const cityIndex = readCityIndex();

function buildProfileFormValues(profile: SeedProfile): ProfileFormValues {
  const { login, avatar, point, videoCount = 0, inactiveDays, ...fields } = profile;
  const city = findNearestCity(cityIndex, point);
  if (!city) throw new Error(`No bundled city is near the point of '${fields.handle}'`);
  return {
    isMapVisible: true,
    instruments: [],
    genres: [],
    whatsapp: '',
    level: null,
    commitment: null,
    availableDays: [],
    isSubstitute: false,
    address: '',
    openingHours: '',
    ...fields,
    avatarUrl: avatar ? getSeedImageUrl('avatars', avatar) : null,
    location: { precision: fields.address ? 'exact' : 'approximate', point, city },
    youtubeLinks: buildSeedVideoLinks(fields.handle, videoCount),
  };
}

/** Creation sets `lastActiveAt`, so creating it at that time saves a recordActivity call. */
async function seedProfile(profile: SeedProfile, now: EpochMs): Promise<void> {
  const { handle, inactiveDays = 0 } = profile;
  const api = createSeedApi(handle, now - inactiveDays * DAY_MS);
  await api.createAccount({ acceptedTermsVersion: TERMS_VERSION, language: 'en' });
  await api.createProfile({
    newProfileId: getSeedId(handle),
    fields: buildProfileFormValues(profile),
  });
}

export async function seedAuthUsers(): Promise<void> {
  await Promise.all(
    Object.values(TEST_LOGINS).map((email) =>
      getAuth().createUser({
        uid: getSeedId(email),
        email,
        password: TEST_PASSWORD,
        emailVerified: true,
      }),
    ),
  );
}

export function seedProfiles(now: EpochMs): Promise<void> {
  // In reverse, because an account's newest profile becomes its active one.
  return runConcurrently(
    PROFILES.toReversed(),
    ({ handle }) => [getSeedUser(handle).uid],
    (profile) => seedProfile(profile, now),
  );
}
