import type { Timestamp } from 'firebase-admin/firestore';
import type { Account } from '@domain/account';
import type {
  CallableAccess,
  CallableName,
  CallableResponse,
  ParsedInput,
} from '@domain/callables';
import type { PushSender } from '../notifications/pushSender';
import type { Stored } from './stored';

export type ServerConfig = {
  /** The public URL of the `web` function, without a trailing slash. */
  webUrl: string;
  /** The public URL of the `media` function, without a trailing slash. */
  mediaUrl: string;
  operatorName: string;
  supportEmail: string;
  mailFrom: string;
};

/** What an entry point hands in. Parameters and secrets are readable only while a function runs. */
export type Dependencies = {
  getConfig: () => ServerConfig;
  getSmtpUrl: () => string;
  pushSender: PushSender;
  /** Photo URLs with these prefixes belong to another MediaStore and skip the ownership check. */
  externalMediaUrlPrefixes: string[];
};

export type AuthUser = { uid: string; email: string; authTimeSeconds: number };

export type ServerContext = Dependencies & { now: Timestamp };
export type PublicContext = ServerContext & { ipAddress: string };
export type AuthContext = ServerContext & { user: AuthUser };
export type AccountContext = AuthContext & { account: Stored<Account> };

type ContextByAccess = {
  public: PublicContext;
  authenticated: AuthContext;
  signedIn: AccountContext;
  active: AccountContext;
  moderator: AccountContext;
};

export type CallableHandlers = {
  [Name in CallableName]: (
    input: ParsedInput<Name>,
    context: ContextByAccess[CallableAccess<Name>],
  ) => CallableResponse<Name>;
};
