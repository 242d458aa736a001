import { Timestamp } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest, type CallableOptions } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION } from '@domain/links';
import { AppError } from '@domain/errors';
import { getAuthUser } from './core/authorization';
import type { Dependencies, ServerContext } from './core/context';
import { getClientAddress } from './core/http';
import { convertToHttpsError } from './core/httpsError';
import { runCallable } from './core/runCallable';
import { resumeStalledJobs, runJob } from './jobs/runJob';
import { handleMediaRequest } from './media/handleMediaRequest';
import { removeExpiredMedia } from './media/removeMedia';
import { syncSubscription } from './notifications/subscriptions';
import { expirePosts } from './posts/postExpiry';
import { handleWebRequest } from './web/handleWebRequest';

const options = { region: FUNCTIONS_REGION };
/** 540 seconds is the longest timeout that an event function can have. */
const longRunningOptions = { ...options, timeoutSeconds: 540 };
/** Concurrent sign-in code hashes take 16 MB each, which brings an instance close to 256 MiB. */
const apiOptions = { ...options, memory: '512MiB' } as const;
/** A request holds about three copies of its file, of up to 10 MB, in memory. */
const mediaOptions = { ...options, cors: true, memory: '1GiB', concurrency: 25 } as const;

export function createFunctions(
  dependencies: Dependencies,
  secrets: CallableOptions['secrets'] = [],
): Record<string, unknown> {
  const createContext = (): ServerContext => ({ ...dependencies, now: Timestamp.now() });

  return {
    // One endpoint serves every callable, so one warm instance answers any tap.
    api: onCall({ ...apiOptions, secrets }, async (request) => {
      try {
        return await runCallable(request.data, {
          ...createContext(),
          user: getAuthUser(request.auth?.token),
          ipAddress: getClientAddress(request.rawRequest.get('X-Forwarded-For')),
        });
      } catch (error) {
        throw error instanceof AppError ? convertToHttpsError(error) : error;
      }
    }),
    media: onRequest(mediaOptions, (request, response) =>
      handleMediaRequest(request, response, createContext()),
    ),
    web: onRequest(options, (request, response) =>
      handleWebRequest(request, response, dependencies.getConfig()),
    ),

    runJob: onDocumentCreated(
      { ...longRunningOptions, document: 'jobs/{jobId}', retry: true },
      (event) => runJob(event.params.jobId, createContext()),
    ),
    syncSubscription: onDocumentWritten(
      { ...options, document: 'notificationPrefs/{profileId}', retry: true },
      (event) => syncSubscription(event.params.profileId),
    ),

    expirePosts: onSchedule({ ...longRunningOptions, schedule: 'every 15 minutes' }, () =>
      expirePosts(createContext()),
    ),
    removeExpiredMedia: onSchedule({ ...longRunningOptions, schedule: 'every 24 hours' }, () =>
      removeExpiredMedia(createContext()),
    ),
    resumeStalledJobs: onSchedule({ ...longRunningOptions, schedule: 'every 60 minutes' }, () =>
      resumeStalledJobs(createContext()),
    ),
  };
}
