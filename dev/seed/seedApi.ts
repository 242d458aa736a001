import type { Api } from '@domain/callables';
import type { EpochMs } from '@domain/time';
import { createInProcessApi } from '../functions/inProcessApi';
import { TEST_LOGINS } from '../testLogins';
import { PROFILES } from './data/profiles';
import { getSeedId } from './seedId';

/** The user who owns the profile `handle`. */
export function getSeedUser(handle: string): { uid: string; email: string } {
  const profile = PROFILES.find((candidate) => candidate.handle === handle);
  if (!profile) throw new Error(`No seed profile has the handle '${handle}'`);
  const email = profile.login ? TEST_LOGINS[profile.login] : `${handle}@seed.earshot.test`;
  return { uid: getSeedId(email), email };
}

/** Runs the callables as the owner of the profile `handle`, at the time `now`. */
export function createSeedApi(handle: string, now: EpochMs): Api {
  return createInProcessApi(getSeedUser(handle), now);
}

export function getProfilePair(
  handle: string,
  otherHandle: string,
): { profileId: string; otherProfileId: string } {
  return { profileId: getSeedId(handle), otherProfileId: getSeedId(otherHandle) };
}
