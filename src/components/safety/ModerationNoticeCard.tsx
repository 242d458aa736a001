import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ModerationNotice } from '@domain/moderation';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import { useAccountData } from '@/contexts/SessionContext';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/spacing';
import QuotedContent from './QuotedContent';

export default function ModerationNoticeCard({
  notice,
}: {
  notice: ModerationNotice;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeAge } = useFormatters();
  const author = useAccountData().profiles.find(({ id }) => id === notice.profileId);
  return (
    <Card accessible style={styles.card}>
      <View>
        <AppText variant="headline">{t(`safety.notices.hidden.${notice.targetType}`)}</AppText>
        <AppText variant="subhead" color="onSurfaceVariant">
          {author?.name} · {formatRelativeAge(notice.createdAt)}
        </AppText>
      </View>
      <QuotedContent text={notice.excerpt} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
