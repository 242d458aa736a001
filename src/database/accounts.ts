import { doc, updateDoc, type Firestore } from 'firebase/firestore';
import type { Account } from '@domain/account';
import { EMPTY_BLOCK_LIST, type BlockList } from '@domain/block';
import { AppError, getErrorCode } from '@domain/errors';
import type { Profile } from '@domain/profile';
import { rethrowAsAppError } from '@/services/firebaseErrors';
import { subscribeToDocument, type DataObserver, type Unsubscribe } from './firestoreReads';

/** What the app needs before it shows anything: who the user is, and whom they must not see. */
export type AccountData = { account: Account; profiles: Profile[]; blockList: BlockList };

/** Emits only complete data, or null when the user has no account document. */
export function subscribeToAccountData(
  firestore: Firestore,
  accountId: string,
  { onData, onError }: DataObserver<AccountData | null>,
): Unsubscribe {
  const documents = new Map<string, unknown>();
  const subscriptions = new Map<string, Unsubscribe>();
  let hasLoadedAccount = false;

  /** Listens to the document from the first call on. Undefined until it has loaded. */
  function watchDocument<T>(path: string, handleError = onError): T | null | undefined {
    if (!subscriptions.has(path)) {
      const handleDocument = (document: unknown): void => {
        documents.set(path, document);
        emitIfComplete();
      };
      const observer = { onData: handleDocument, onError: handleError };
      subscriptions.set(path, subscribeToDocument(doc(firestore, path), observer));
    }
    return documents.get(path) as T | null | undefined;
  }

  /** The rules refuse an account to its own user only when the session has been revoked. */
  function handleAccountError(error: unknown): void {
    const isRevoked = getErrorCode(error) === 'PERMISSION_DENIED';
    onError(isRevoked ? new AppError('SESSION_REVOKED', 'The rules refused the account') : error);
  }

  function emitIfComplete(): void {
    const account = watchDocument<Account>(`accounts/${accountId}`, handleAccountError);
    if (account === undefined) return;
    if (account === null) {
      if (hasLoadedAccount) onError(new AppError('ACCOUNT_NOT_FOUND', 'The account was deleted'));
      else onData(null);
      return;
    }
    hasLoadedAccount = true;

    const blockList = watchDocument<BlockList>(`blockLists/${accountId}`);
    const profiles = account.profileIds.map((id) => watchDocument<Profile>(`profiles/${id}`));
    if (blockList === undefined || profiles.includes(undefined)) return;
    onData({
      account,
      profiles: profiles.flatMap((profile) => profile ?? []),
      blockList: blockList ?? EMPTY_BLOCK_LIST,
    });
  }

  emitIfComplete();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Offline, the promise stays pending and the SDK sends the write when the network returns. */
export function updateAccount(
  firestore: Firestore,
  accountId: string,
  fields: Partial<Pick<Account, 'activeProfileId' | 'language'>>,
): Promise<void> {
  return updateDoc(doc(firestore, 'accounts', accountId), fields).catch(rethrowAsAppError);
}
