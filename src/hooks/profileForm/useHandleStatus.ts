import { useQuery } from '@tanstack/react-query';
import { handleSchema } from '@domain/profileSchema';
import { useServices } from '@/contexts/ServicesContext';
import { useAccountData } from '@/contexts/SessionContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** 'unknown': the handle is invalid or unchanged, or the check failed. Saving checks it again. */
type HandleStatus = 'unknown' | 'checking' | 'available' | 'taken';

export function useHandleStatus(profileId: string, handleText: string): HandleStatus {
  const { api } = useServices();
  const savedHandle = useAccountData().profiles.find(({ id }) => id === profileId)?.handle;
  const { data: parsedHandle = '' } = handleSchema.safeParse(handleText);
  const handle = parsedHandle === savedHandle ? '' : parsedHandle;
  const debouncedHandle = useDebouncedValue(handle);
  const { data, isPending } = useQuery({
    queryKey: ['handleAvailability', profileId, debouncedHandle],
    queryFn: () => api.checkHandle({ handle: debouncedHandle, forProfileId: profileId }),
    enabled: debouncedHandle !== '',
  });

  if (handle === '') return 'unknown';
  if (handle !== debouncedHandle || isPending) return 'checking';
  if (!data) return 'unknown';
  return data.isAvailable ? 'available' : 'taken';
}
