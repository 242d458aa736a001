import { createAccount } from './accounts/createAccount';
import type { CallableHandlers } from './core/context';
import { createProfile } from './profiles/createProfile';
import { checkHandle } from './profiles/handles';
import { recordActivity } from './profiles/recordActivity';
import { updateProfile } from './profiles/updateProfile';

export const callableHandlers: Partial<CallableHandlers> = {
  createAccount,

  checkHandle,
  createProfile,
  updateProfile,
  recordActivity,
};
