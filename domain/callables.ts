import { z } from 'zod';
import { emailSchema, TERMS_VERSION } from './account';
import { LANGUAGES } from './catalog';
import { messageTextSchema, type Message } from './chat';
import { commentTextSchema, type PostComment } from './comment';
import { documentIdSchema } from './ids';
import {
  blockedTermSchema,
  REPORT_DECISIONS,
  reportFieldsSchema,
  reportTargetSchema,
} from './moderation';
import { PUSH_PLATFORMS } from './notification';
import type { Post } from './post';
import { postDurationSchema, postFieldsSchema, postMediaSchema } from './postSchema';
import type { Profile } from './profile';
import { handleSchema, profileFieldsSchema } from './profileSchema';
import { rawTextSchema } from './validation';

/**
 * Each level includes the checks of the one before it:
 * - public: none
 * - authenticated: a Firebase Auth user, who may have no account document yet
 * - signedIn: an account whose session is not revoked, and which owns `input.profileId`
 * - active: not suspended
 * - moderator: `account.role` is 'moderator'
 */
export type AccessLevel = 'public' | 'authenticated' | 'signedIn' | 'active' | 'moderator';

const language = z.enum(LANGUAGES);
const deviceToken = z.string().min(1).max(4096);

/** `profileId` always names the profile that acts. */
const actor = z.object({ profileId: documentIdSchema });
const actorAndOther = actor.extend({ otherProfileId: documentIdSchema });
const actorAndPost = actor.extend({ postId: documentIdSchema });
const profileContent = actor.extend({ fields: profileFieldsSchema });
const postContent = actorAndPost.extend({ fields: postFieldsSchema, media: postMediaSchema });

export const CALLABLES = {
  requestSignInLink: { access: 'public', input: z.object({ email: emailSchema, language }) },
  redeemSignInCode: {
    access: 'public',
    input: z.object({ email: emailSchema, code: rawTextSchema }),
  },
  createAccount: {
    access: 'authenticated',
    input: z.object({ acceptedTermsVersion: z.literal(TERMS_VERSION), language }),
  },
  deleteAccount: { access: 'signedIn', input: z.object({}) },

  checkHandle: {
    access: 'signedIn',
    input: z.object({ handle: handleSchema, forProfileId: documentIdSchema }),
  },
  createProfile: {
    access: 'active',
    input: z.object({ newProfileId: documentIdSchema, fields: profileFieldsSchema }),
  },
  updateProfile: { access: 'active', input: profileContent },
  deleteProfile: { access: 'signedIn', input: actor },
  recordActivity: { access: 'active', input: actor },

  publishPost: { access: 'active', input: postContent },
  updatePost: { access: 'active', input: postContent },
  renewPost: { access: 'active', input: actorAndPost.extend({ durationDays: postDurationSchema }) },
  setPostFilled: { access: 'active', input: actorAndPost.extend({ isFilled: z.boolean() }) },
  deletePost: { access: 'signedIn', input: actorAndPost },
  setInterest: { access: 'active', input: actorAndPost.extend({ isInterested: z.boolean() }) },
  getWhatsAppNumber: { access: 'active', input: actorAndPost },

  addComment: {
    access: 'active',
    input: actorAndPost.extend({
      commentId: documentIdSchema,
      replyToCommentId: documentIdSchema.nullable(),
      text: commentTextSchema,
    }),
  },
  deleteComment: { access: 'signedIn', input: actor.extend({ commentId: documentIdSchema }) },

  requestConnection: { access: 'active', input: actorAndOther },
  acceptConnection: { access: 'active', input: actorAndOther },
  declineConnection: { access: 'signedIn', input: actorAndOther },
  /** Cancels a sent request or ends a connection. */
  removeConnection: { access: 'signedIn', input: actorAndOther },

  sendMessage: {
    access: 'active',
    input: actorAndOther.extend({
      messageId: documentIdSchema,
      text: messageTextSchema,
      originPostId: documentIdSchema.nullable(),
    }),
  },
  markConversationRead: { access: 'signedIn', input: actorAndOther },

  registerPushDevice: {
    access: 'signedIn',
    input: z.object({ deviceToken, platform: z.enum(PUSH_PLATFORMS) }),
  },
  unregisterPushDevice: { access: 'signedIn', input: z.object({ deviceToken }) },

  blockProfile: {
    access: 'signedIn',
    input: actorAndOther.extend({ isForAllProfiles: z.boolean() }),
  },
  unblockProfile: { access: 'signedIn', input: actorAndOther },
  submitReport: {
    access: 'signedIn',
    input: actor.extend({ target: reportTargetSchema, fields: reportFieldsSchema }),
  },

  resolveReport: {
    access: 'moderator',
    input: actor.extend({
      actionId: documentIdSchema,
      reportId: documentIdSchema,
      decision: z.enum(REPORT_DECISIONS),
    }),
  },
  undoModerationAction: {
    access: 'moderator',
    input: actor.extend({ actionId: documentIdSchema }),
  },
  setBlockedTerm: {
    access: 'moderator',
    input: z.object({ term: blockedTermSchema, isBlocked: z.boolean() }),
  },
} as const satisfies Record<string, { access: AccessLevel; input: z.ZodObject }>;

/** Callables that are not listed return nothing. */
type CallableResults = {
  redeemSignInCode: { customToken: string; wasPasswordReplaced: boolean };
  checkHandle: { isAvailable: boolean };
  createProfile: Profile;
  updateProfile: Profile;
  publishPost: Post;
  updatePost: Post;
  renewPost: Post;
  setPostFilled: Post;
  getWhatsAppNumber: { whatsapp: string };
  addComment: PostComment;
  sendMessage: Message;
};

export type CallableName = keyof typeof CALLABLES;
export type CallableAccess<Name extends CallableName> = (typeof CALLABLES)[Name]['access'];
export type CallableInput<Name extends CallableName> = z.input<(typeof CALLABLES)[Name]['input']>;
export type ParsedInput<Name extends CallableName> = z.output<(typeof CALLABLES)[Name]['input']>;
export type CallableResponse<Name extends CallableName> = Name extends keyof CallableResults
  ? Promise<CallableResults[Name]>
  : Promise<void>;

export type Api = {
  [Name in CallableName]: (input: CallableInput<Name>) => CallableResponse<Name>;
};

export const CALLABLE_NAMES = Object.keys(CALLABLES) as CallableName[];

/** Builds the typed client over a function that sends one request to the `api` endpoint. */
export function createApi(
  sendRequest: (request: { name: CallableName; input: unknown }) => Promise<unknown>,
): Api {
  return Object.fromEntries(
    CALLABLE_NAMES.map((name) => [name, (input: unknown) => sendRequest({ name, input })]),
  ) as Api;
}
