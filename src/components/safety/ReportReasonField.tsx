import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REPORT_REASONS } from '@domain/moderation';
import AppIcon from '@/components/ui/AppIcon';
import FieldMessage from '@/components/ui/FieldMessage';
import ListRow from '@/components/ui/ListRow';
import ListSection from '@/components/ui/ListSection';
import type { ReportFields } from '@/hooks/safety/useReportForm';
import { useValidationMessage } from '@/i18n/useValidationMessage';
import { spacing } from '@/theme/spacing';
import { playSelectionHaptic } from '@/utils/haptics';

type Props = { control: Control<ReportFields> };

export default function ReportReasonField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'reason' });

  function selectReason(reason: ReportFields['reason']): void {
    playSelectionHaptic();
    onChange(reason);
  }

  return (
    <View role="radiogroup" style={{ gap: spacing.sm }}>
      <ListSection title={t('safety.report.question')}>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === value}
            title={t(`safety.reason.${reason}`)}
            subtitle={t(`safety.reasonDetail.${reason}`)}
            onPress={() => selectReason(reason)}
            trailing={
              reason === value ? (
                <AppIcon name="checkCircle" color="primary" />
              ) : (
                <AppIcon name="circle" color="outline" />
              )
            }
          />
        ))}
      </ListSection>
      <FieldMessage errorMessage={getValidationMessage(error?.message)} />
    </View>
  );
}
