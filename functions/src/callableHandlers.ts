import { createAccount } from './accounts/createAccount';
import { deleteAccount } from './accounts/deleteAccount';
import { markConversationRead } from './chat/markConversationRead';
import { sendMessage } from './chat/sendMessage';
import { addComment } from './comments/addComment';
import { deleteComment } from './comments/deleteComment';
import type { CallableHandlers } from './core/context';
import { resolveReport } from './moderation/resolveReport';
import { setBlockedTerm } from './moderation/setBlockedTerm';
import { undoModerationAction } from './moderation/undoModerationAction';
import {
  acceptConnection,
  declineConnection,
  removeConnection,
  requestConnection,
} from './network/connections';
import { registerPushDevice, unregisterPushDevice } from './notifications/pushDevices';
import { getWhatsAppNumber } from './posts/getWhatsAppNumber';
import { deletePost, renewPost, setPostFilled } from './posts/postStatus';
import { publishPost } from './posts/publishPost';
import { setInterest } from './posts/setInterest';
import { updatePost } from './posts/updatePost';
import { createProfile } from './profiles/createProfile';
import { deleteProfile } from './profiles/deleteProfile';
import { checkHandle } from './profiles/handles';
import { recordActivity } from './profiles/recordActivity';
import { updateProfile } from './profiles/updateProfile';
import { blockProfile } from './safety/blockProfile';
import { submitReport } from './safety/submitReport';
import { unblockProfile } from './safety/unblockProfile';
import { redeemSignInCode } from './signIn/redeemSignInCode';
import { requestSignInLink } from './signIn/requestSignInLink';

export const callableHandlers: CallableHandlers = {
  requestSignInLink,
  redeemSignInCode,
  createAccount,
  deleteAccount,

  checkHandle,
  createProfile,
  updateProfile,
  deleteProfile,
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

  requestConnection,
  acceptConnection,
  declineConnection,
  removeConnection,

  sendMessage,
  markConversationRead,

  registerPushDevice,
  unregisterPushDevice,

  blockProfile,
  unblockProfile,
  submitReport,

  resolveReport,
  undoModerationAction,
  setBlockedTerm,
};
