import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import { useIsSuspended } from '@/hooks/session/useIsSuspended';
import { spacing } from '@/theme/spacing';

type Props = { segment: 'active' | 'expired' | 'drafts' | 'interested' };

/** A card, because EmptyView's illustration would push the button under the tab capsule. */
export default function MeEmptyView({ segment }: Props): ReactElement {
  const { t } = useTranslation();
  const canPost = !useIsSuspended();
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="headline" align="center">
          {t(`profiles.me.empty.${segment}.title`)}
        </AppText>
        <AppText variant="subhead" color="onSurfaceVariant" align="center">
          {t(`profiles.me.empty.${segment}.message`)}
        </AppText>
      </View>
      {(segment === 'active' || segment === 'drafts') && canPost && (
        <Button
          isCompact
          icon="add"
          label={t('profiles.me.createPost')}
          onPress={() => router.navigate('/compose')}
        />
      )}
      {segment === 'interested' && (
        <Button
          isCompact
          icon="feed"
          label={t('profiles.me.openFeed')}
          onPress={() => router.navigate('/feed')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, marginTop: spacing.xs, padding: spacing.xxl },
  text: { gap: spacing.xs },
});
