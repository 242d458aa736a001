import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import WelcomeIllustration from '@/components/auth/WelcomeIllustration';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { spacing } from '@/theme/spacing';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('common.appName')} headerVariant="compact" navigationButton="none">
      <View style={styles.introduction}>
        <WelcomeIllustration />
        <View style={styles.group}>
          <AppText role="heading" variant="largeTitle" align="center">
            {t('auth.welcome.title')}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {t('auth.welcome.message')}
          </AppText>
        </View>
      </View>
      <View style={styles.group}>
        <Button label={t('auth.createAccount')} onPress={() => router.navigate('/sign-up')} />
        <Button
          variant="secondary"
          label={t('auth.signIn')}
          onPress={() => router.navigate('/sign-in')}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.lg },
  group: { gap: spacing.sm },
});
