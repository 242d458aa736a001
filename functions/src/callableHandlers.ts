import { createAccount } from './accounts/createAccount';
import { addComment } from './comments/addComment';
import { deleteComment } from './comments/deleteComment';
import type { CallableHandlers } from './core/context';
import { getWhatsAppNumber } from './posts/getWhatsAppNumber';
import { deletePost, renewPost, setPostFilled } from './posts/postStatus';
import { publishPost } from './posts/publishPost';
import { setInterest } from './posts/setInterest';
import { updatePost } from './posts/updatePost';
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

  publishPost,
  updatePost,
  renewPost,
  setPostFilled,
  deletePost,
  setInterest,
  getWhatsAppNumber,

  addComment,
  deleteComment,
};
