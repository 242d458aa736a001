import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession, type Session } from '@/contexts/SessionContext';

const START_PATHS: Partial<Record<Session['status'], string>> = {
  ready: '/map',
  needsProfile: '/create-profile',
  needsTerms: '/accept-terms',
};

export default function StartScreen(): ReactElement {
  const startPath = START_PATHS[useSession().status] ?? '/welcome';
  return <Redirect href={startPath} />;
}
