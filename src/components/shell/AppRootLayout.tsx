import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import ToastHost from '@/components/ui/ToastHost';
import { i18n } from '@/i18n';
import { fontSources } from '@/theme/fonts';
import { useNavigationTheme } from '@/theme/useNavigationTheme';
import CrashBoundary from './CrashBoundary';
import QueryProvider from './QueryProvider';
import SessionNavigator from './SessionNavigator';

export default function AppRootLayout(): ReactElement | null {
  const navigationTheme = useNavigationTheme();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  // The splash screen is still showing. After a font error the app runs with the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider value={navigationTheme}>
            <StatusBar />
            <CrashBoundary>
              <QueryProvider>
                <SessionNavigator />
              </QueryProvider>
            </CrashBoundary>
            <ToastHost />
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
