import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_REPORT_NOTE_LENGTH } from '@domain/limits';
import type { ReportTarget } from '@domain/moderation';
import { useAnnouncement } from '@/components/ui/accessibility';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import EmptyView from '@/components/ui/EmptyView';
import FormScreen from '@/components/ui/FormScreen';
import FormTextField from '@/components/ui/FormTextField';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useIsOnline } from '@/hooks/connectivity/useIsOnline';
import { useReportForm } from '@/hooks/safety/useReportForm';
import { navigateBack } from '@/utils/navigation';
import ReportReasonField from './ReportReasonField';

export default function ReportForm({ target }: { target: ReportTarget }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, sendReport, isSending, isSent, errorMessage } = useReportForm(target);
  useAnnouncement(isSent ? t('safety.report.sentTitle') : undefined);
  const privacyMessage = t(
    target.type === 'message' ? 'safety.report.messagePrivacy' : 'safety.report.privacy',
  );
  const headerProps = {
    title: t(`safety.report.title.${target.type}`),
    headerVariant: 'compact',
    navigationButton: 'close',
  } as const;

  if (isSent) {
    return (
      <ScrollScreen
        {...headerProps}
        footer={<Button label={t('common.done')} onPress={navigateBack} />}
      >
        <EmptyView
          icon="moderation"
          title={t('safety.report.sentTitle')}
          message={t('safety.report.sentMessage')}
        />
      </ScrollScreen>
    );
  }
  return (
    <FormScreen
      {...headerProps}
      footer={
        <>
          {!!errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button
            label={t('safety.report.send')}
            isLoading={isSending}
            isDisabled={!isOnline}
            onPress={sendReport}
          />
        </>
      }
    >
      <ReportReasonField control={control} />
      <FormTextField
        control={control}
        name="note"
        multiline
        label={t('safety.report.note')}
        placeholder={t('safety.report.notePlaceholder')}
        hint={privacyMessage}
        characterLimit={MAX_REPORT_NOTE_LENGTH}
      />
    </FormScreen>
  );
}
