import { createContext } from 'react';
import type { Profile } from '@domain/profile';
import type { AccountData } from '@/database/accounts';
import { useRequiredContext } from './useRequiredContext';

export type Session =
  | { status: 'loading' | 'signedOut' | 'needsTerms' }
  | { status: 'failed'; retry: () => void }
  | ({ status: 'needsProfile' } & AccountData)
  | ({ status: 'ready'; activeProfile: Profile } & AccountData);

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** For screens that the route guards show only to a user with an account. */
export function useAccountData(): AccountData {
  const session = useSession();
  if ('account' in session) return session;
  throw new Error(`useAccountData needs an account, but session.status is '${session.status}'`);
}

/** For screens in the `(main)` route group. */
export function useActiveProfile(): Profile {
  const session = useSession();
  if (session.status === 'ready') return session.activeProfile;
  throw new Error(`useActiveProfile needs a profile, but session.status is '${session.status}'`);
}
