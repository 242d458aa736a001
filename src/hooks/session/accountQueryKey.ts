/** The key of the persisted AccountData query. `accountId` is null while signed out. */
export function getAccountQueryKey(accountId: string | null): readonly unknown[] {
  return ['account', accountId];
}
