// Unlike Firestore, the emulator never tells a listener of a write that commits while it attaches
// that listener. This lock keeps the two kinds of request from overlapping.
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;

let activeKind = null;
let activeCount = 0;

/** `kind` is 'listen' or 'write'. Requests of the same `kind` run concurrently. */
export async function runWithRequestLock(kind, sendRequest) {
  while (activeCount > 0 && activeKind !== kind) await setTimeout(POLL_INTERVAL_MS);
  activeKind = kind;
  activeCount += 1;
  try {
    return await sendRequest();
  } finally {
    activeCount -= 1;
  }
}
