import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { useServices } from '@/contexts/ServicesContext';
import { useLocalValue } from '@/hooks/storage/useLocalValue';
import type { LocalEntry } from '@/services/localStore';

type AlertPermission = {
  status: 'unknown' | 'granted' | 'requestable' | 'refused';
  requestPermission: () => void;
};

const PERMISSION_KEY = ['alertPermission'];

/** Android reports "denied" both before its prompt and after a refusal. */
const hasPromptedEntry: LocalEntry<boolean> = {
  key: 'hasPromptedForAlerts',
  schema: z.boolean(),
  defaultValue: false,
};

function getStatus(
  isGranted: boolean | undefined,
  hasPrompted: boolean,
): AlertPermission['status'] {
  if (isGranted === undefined) return 'unknown';
  if (isGranted) return 'granted';
  return hasPrompted ? 'refused' : 'requestable';
}

export function useAlertPermission(): AlertPermission {
  const { alerts } = useServices();
  const queryClient = useQueryClient();
  const [hasPrompted, setHasPrompted] = useLocalValue(hasPromptedEntry);
  const { data: isGranted } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => alerts.hasPermission(),
    // The user may be returning from the system's settings.
    refetchOnWindowFocus: 'always',
  });
  const { mutate } = useMutation({
    mutationFn: () => alerts.requestPermission(),
    onSuccess(isNowGranted) {
      queryClient.setQueryData(PERMISSION_KEY, isNowGranted);
      setHasPrompted(true);
    },
  });
  return { status: getStatus(isGranted, hasPrompted), requestPermission: mutate };
}
