import { useAccountData } from '@/contexts/SessionContext';

/** For a control that also works offline, such as one that opens a draft. See also useCanWrite. */
export function useIsSuspended(): boolean {
  return useAccountData().account.status === 'suspended';
}
