import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Button from '@/components/ui/Button';
import ErrorView from '@/components/ui/ErrorView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useSignOut } from '@/hooks/session/useSignOut';
import { useThemeColors } from '@/theme/useThemeColors';

type Props = {
  /** Set once loading has failed. */
  onRetry?: () => void;
};

export default function AccountLoadingView({ onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const signOut = useSignOut();
  return (
    <ScrollScreen
      headerVariant="compact"
      navigationButton="none"
      footer={onRetry && <Button variant="text" label={t('shell.signOut')} onPress={signOut} />}
    >
      {onRetry ? (
        <ErrorView title={t('shell.startFailedTitle')} onRetry={onRetry} />
      ) : (
        <ActivityIndicator
          testID="account-loading"
          size="large"
          color={colors.primary}
          aria-label={t('common.loading')}
          style={styles.indicator}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
