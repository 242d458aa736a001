import type { JobHandler, JobKind } from './jobQueue';

export const jobHandlers = {} as Record<JobKind, JobHandler>;
