import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/services';

// SessionNavigator hides it once the first screen is known.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('../app');

export default function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
