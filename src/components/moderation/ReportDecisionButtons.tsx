import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_DECISIONS, type Report, type ReportDecision } from '@domain/moderation';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import ButtonRow from '@/components/ui/ButtonRow';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useResolveReport, useUndoDecision } from '@/hooks/moderation/moderationMutations';
import { useConfirmation } from '@/hooks/useConfirmation';
import { navigateBack } from '@/utils/navigation';

const DECISION_BUTTONS = {
  dismiss: { variant: 'secondary', icon: 'check' },
  hide: { variant: 'primary', icon: 'hide' },
  suspend: { variant: 'destructive', icon: 'block' },
} as const;

/** The decisions for an open report, or its outcome, with Undo for a decision made on this screen. */
export default function ReportDecisionButtons({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmAction = useConfirmation();
  const resolution = useResolveReport(report);
  const undo = useUndoDecision();
  const actionId = resolution.data;
  const pendingDecision = resolution.isPending ? resolution.variables : null;

  function selectDecision(decision: ReportDecision): void {
    if (decision === 'dismiss') {
      resolution.mutate(decision);
      return;
    }
    confirmAction({
      title: t(`safety.moderation.confirmTitle.${decision}`),
      message: t(`safety.moderation.confirmMessage.${decision}`),
      actionLabel: t(`safety.moderation.decision.${decision}`),
      onConfirm: () => resolution.mutate(decision),
    });
  }

  if (report.status !== 'open') {
    return (
      <>
        <Banner icon="moderation" title={t(`safety.moderation.resolved.${report.status}`)} />
        <ButtonRow>
          {actionId !== undefined && (
            <Button
              variant="secondary"
              icon="undo"
              label={t('common.undo')}
              isLoading={undo.isPending}
              isDisabled={!isOnline}
              onPress={() => undo.mutate(actionId)}
            />
          )}
          <Button label={t('common.done')} onPress={navigateBack} />
        </ButtonRow>
      </>
    );
  }
  return (
    <ButtonRow>
      {REPORT_DECISIONS.map((decision) => (
        <Button
          key={decision}
          isCompact
          {...DECISION_BUTTONS[decision]}
          label={t(`safety.moderation.decision.${decision}`)}
          isLoading={pendingDecision === decision}
          isDisabled={!isOnline || (resolution.isPending && pendingDecision !== decision)}
          onPress={() => selectDecision(decision)}
        />
      ))}
    </ButtonRow>
  );
}
