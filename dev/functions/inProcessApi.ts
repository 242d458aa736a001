import { Timestamp } from 'firebase-admin/firestore';
import { createApi, type Api } from '@domain/callables';
import type { EpochMs } from '@domain/time';
import type { ServerContext } from '@functions/core/context';
import { runCallable } from '@functions/core/runCallable';
import { devDependencies } from './devDependencies';

export function createDevContext(now: EpochMs = Date.now()): ServerContext {
  return { ...devDependencies, now: Timestamp.fromMillis(now) };
}

/** Runs the callables in this process, as `user` and at the time `now`, or else the current time. */
export function createInProcessApi(user: { uid: string; email: string }, now?: EpochMs): Api {
  return createApi((request) => {
    const context = createDevContext(now);
    return runCallable(request, {
      ...context,
      user: { uid: user.uid, email: user.email, authTimeSeconds: context.now.seconds },
      ipAddress: user.uid,
    });
  });
}
