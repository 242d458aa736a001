import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ModerationAction } from '@domain/moderation';
import type { EpochMs } from '@domain/time';
import ProfileRowsSkeleton from '@/components/skeletons/ProfileRowsSkeleton';
import { joinAccessibilityLabel } from '@/components/ui/accessibility';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import Card from '@/components/ui/Card';
import Tag from '@/components/ui/Tag';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useUndoDecision } from '@/hooks/moderation/moderationMutations';
import { useReport } from '@/hooks/moderation/moderationQueries';
import { useUnfilteredProfile } from '@/hooks/profiles/useUnfilteredProfile';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/spacing';
import ReportedContentView from './ReportedContentView';

const DECISION_TAGS = {
  dismiss: { tone: 'primary', icon: 'check' },
  hide: { tone: 'warning', icon: 'hide' },
  suspend: { tone: 'error', icon: 'block' },
} as const;

type AttributionProps = { event: 'decidedBy' | 'undoneBy'; profileId: string; time: EpochMs };

function ModeratorAttribution({ event, profileId, time }: AttributionProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeAge } = useFormatters();
  const { data: moderator } = useUnfilteredProfile(profileId);
  const name = moderator === null ? t('common.deletedProfile') : (moderator?.name ?? '…');
  return (
    <AppText variant="footnote" color="onSurfaceVariant">
      {t(`safety.moderation.${event}`, { name, age: formatRelativeAge(time) })}
    </AppText>
  );
}

export default function ModerationActionCard({
  action,
}: {
  action: ModerationAction;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmAction = useConfirmation();
  const { decision, undoneAt, undoneByProfileId } = action;
  const [reportId = ''] = action.reportIds;
  const { data: report, isPending } = useReport(reportId);
  const undo = useUndoDecision();
  const outcome = t(`safety.moderation.outcome.${decision}`);
  const { tone, icon } = DECISION_TAGS[decision];
  const isUndone = undoneAt !== null && undoneByProfileId !== null;

  function confirmUndo(): void {
    confirmAction({
      title: t('safety.moderation.undoTitle'),
      message: t('safety.moderation.undoMessage'),
      actionLabel: t('common.undo'),
      onConfirm: () => undo.mutate(action.id),
    });
  }

  return (
    <Card>
      <View style={styles.heading}>
        <Tag label={outcome} tone={isUndone ? 'neutral' : tone} icon={isUndone ? 'undo' : icon} />
        <AppText variant="label" color="onSurfaceVariant">
          {t(`safety.targetType.${action.targetType}`)}
        </AppText>
      </View>
      {isPending && <ProfileRowsSkeleton rowCount={1} />}
      {report && <ReportedContentView content={report.content} numberOfLines={2} />}
      <View style={styles.attributions}>
        <ModeratorAttribution
          event="decidedBy"
          profileId={action.moderatorProfileId}
          time={action.createdAt}
        />
        {isUndone && (
          <ModeratorAttribution event="undoneBy" profileId={undoneByProfileId} time={undoneAt} />
        )}
      </View>
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('safety.moderation.reportCount', { count: action.reportIds.length })}
          icon="report"
          onPress={() => router.navigate(`/moderation/${reportId}`)}
        />
        {!isUndone && (
          <Button
            isCompact
            variant="secondary"
            icon="undo"
            label={t('common.undo')}
            accessibilityLabel={joinAccessibilityLabel(
              t('common.undo'),
              outcome,
              report?.content?.author.name,
            )}
            isLoading={undo.isPending}
            isDisabled={!isOnline}
            onPress={confirmUndo}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  attributions: { gap: 2, paddingVertical: spacing.md },
});
