import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import ErrorView from '@/components/ui/ErrorView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useServices } from '@/contexts/ServicesContext';
import { discardPersistedQueries } from '@/hooks/queries/queryPersistence';

function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen headerVariant="compact" navigationButton="none">
      <ErrorView
        title={t('shell.crashTitle')}
        message={t('shell.crashMessage')}
        onRetry={resetErrorBoundary}
      />
    </ScrollScreen>
  );
}

export default function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const { localStore, reportError } = useServices();

  function handleError(error: unknown): void {
    reportError(error);
    SplashScreen.hide();
  }

  return (
    <ErrorBoundary
      FallbackComponent={CrashView}
      onError={handleError}
      // Cached data may be what crashed the render. Drafts are stored apart from it.
      onReset={() => discardPersistedQueries(localStore)}
    >
      {children}
    </ErrorBoundary>
  );
}
