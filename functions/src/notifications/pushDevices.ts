import type { ParsedInput } from '@domain/callables';
import { collections } from '../core/collections';
import type { AccountContext } from '../core/context';
import { hashText } from '../core/hash';
import { readDocument, runTransaction } from '../core/transaction';

/** The document id derives from the token, so a token belongs to the last account that registered it. */
export async function registerPushDevice(
  { deviceToken, platform }: ParsedInput<'registerPushDevice'>,
  { account }: AccountContext,
): Promise<void> {
  const reference = collections.pushDevices.doc(hashText(deviceToken));
  await reference.set({ accountId: account.id, deviceToken, platform });
}

export function unregisterPushDevice(
  { deviceToken }: ParsedInput<'unregisterPushDevice'>,
  { account }: AccountContext,
): Promise<void> {
  const reference = collections.pushDevices.doc(hashText(deviceToken));
  return runTransaction(async (transaction) => {
    const device = await readDocument(transaction, reference);
    if (device?.accountId === account.id) transaction.delete(reference);
  });
}
