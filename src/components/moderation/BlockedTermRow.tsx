import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useSetBlockedTerm } from '@/hooks/moderation/blockedTermQueries';
import { useConfirmation } from '@/hooks/useConfirmation';
import { spacing } from '@/theme/spacing';

export default function BlockedTermRow({ term }: { term: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmAction = useConfirmation();
  const { mutate, isPending } = useSetBlockedTerm();

  function confirmRemoval(): void {
    confirmAction({
      title: t('safety.moderation.removeTermTitle', { term }),
      actionLabel: t('common.remove'),
      onConfirm: () => mutate({ term, isBlocked: false }),
    });
  }

  return (
    <Card hasPadding={false} style={styles.row}>
      <AppText style={styles.term}>{term}</AppText>
      <IconButton
        variant="plain"
        icon="delete"
        label={t('safety.moderation.removeTerm', { term })}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={confirmRemoval}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.lg },
  term: { flex: 1 },
});
