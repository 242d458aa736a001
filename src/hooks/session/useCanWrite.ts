import { useAccountData } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';

/** False while offline or suspended. The screen's banner says which. */
export function useCanWrite(): boolean {
  const { account } = useAccountData();
  return useIsOnline() && account.status === 'active';
}
