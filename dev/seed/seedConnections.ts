import type { EpochMs } from '@domain/time';
import { CONNECTIONS } from './data/connections';
import { runConcurrently } from './runConcurrently';
import { createSeedApi, getProfilePair, getSeedUser } from './seedApi';

export function seedConnections(now: EpochMs): Promise<void> {
  return runConcurrently(
    CONNECTIONS,
    ({ from, to }) => [getSeedUser(from).uid, getSeedUser(to).uid],
    async ({ from, to, ageMs, isPending }) => {
      await createSeedApi(from, now - ageMs).requestConnection(getProfilePair(from, to));
      if (isPending) return;
      await createSeedApi(to, now - ageMs).acceptConnection(getProfilePair(to, from));
    },
  );
}
