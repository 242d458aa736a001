import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { reportFieldsSchema, type ReportTarget } from '@domain/moderation';
import { useServices } from '@/contexts/ServicesContext';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useErrorMessage } from '@/i18n/errorMessages';
import { playSuccessHaptic } from '@/utils/haptics';

export type ReportFields = z.infer<typeof reportFieldsSchema>;

type ReportFormState = {
  control: Control<ReportFields>;
  sendReport: () => void;
  isSending: boolean;
  isSent: boolean;
  errorMessage: string | undefined;
};

export function useReportForm(target: ReportTarget): ReportFormState {
  const { t } = useTranslation();
  const { api } = useServices();
  const profileId = useActiveProfile().id;
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit } = useForm<ReportFields>({
    resolver: zodResolver(reportFieldsSchema),
    defaultValues: { note: '' },
  });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (fields: ReportFields) => api.submitReport({ profileId, target, fields }),
    onSuccess: playSuccessHaptic,
    meta: { isErrorShownInline: true },
  });

  const hasNote = useWatch({ control, name: 'note', compute: (note) => note.trim() !== '' });
  useDiscardConfirmation(hasNote && !isSuccess, {
    title: t('safety.report.discardTitle'),
    message: t('safety.report.discardMessage'),
  });

  return {
    control,
    sendReport: handleSubmit((fields) => mutate(fields)),
    isSending: isPending,
    isSent: isSuccess,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
