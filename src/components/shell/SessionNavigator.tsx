import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/components/ui/accessibility';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { SessionContext } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { usePendingSharedLink } from '@/hooks/session/usePendingSharedLink';
import { useSessionState } from '@/hooks/session/useSessionState';
import { useLanguageSync } from '@/hooks/useLanguage';
import AccountLoadingView from './AccountLoadingView';
import StatusBanners from './StatusBanners';

/** Screens change the session, and these guards navigate: to the first screen that is allowed. */
export default function SessionNavigator(): ReactElement {
  const { t } = useTranslation();
  const session = useSessionState();
  const { status } = session;
  useLanguageSync('account' in session ? session.account : null);
  usePendingSharedLink(status);
  // Every mounted screen has an Offline banner of its own, so the banner cannot announce it.
  useAnnouncement(useIsOnline() ? undefined : t('common.offline'));

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (session.status === 'loading') return <AccountLoadingView />;
  if (session.status === 'failed') return <AccountLoadingView onRetry={session.retry} />;
  return (
    <SessionContext value={session}>
      <ScreenBannerContext value={<StatusBanners />}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={status === 'ready'}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'needsProfile'}>
            <Stack.Screen name="create-profile" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'needsTerms'}>
            <Stack.Screen name="accept-terms" />
          </Stack.Protected>
          <Stack.Protected guard={status === 'signedOut'}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
          <Stack.Protected guard={'account' in session}>
            <Stack.Screen name="delete-account" />
          </Stack.Protected>
        </Stack>
      </ScreenBannerContext>
    </SessionContext>
  );
}
