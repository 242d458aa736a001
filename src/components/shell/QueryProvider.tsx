import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { createQueryClient } from '@/hooks/queries/queryClient';
import { startPersistingQueries } from '@/hooks/queries/queryPersistence';

export default function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [queryClient] = useState(() => createQueryClient(services));
  useEffect(
    () => startPersistingQueries(queryClient, services.localStore),
    [queryClient, services.localStore],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
