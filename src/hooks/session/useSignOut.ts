import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { removePushRegistration } from '@/hooks/notifications/pushRegistration';
import { clearLocalUserData } from './localUserData';

/** An explicit sign-out leaves nothing of the user on the device. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return async () => {
    await removePushRegistration(services);
    await services.auth.signOut();
    clearLocalUserData(services, queryClient);
  };
}
