import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ReportDecisionButtons from '@/components/moderation/ReportDecisionButtons';
import ReportDetails from '@/components/moderation/ReportDetails';
import PostCardsSkeleton from '@/components/skeletons/PostCardsSkeleton';
import EmptyView from '@/components/ui/EmptyView';
import ErrorView from '@/components/ui/ErrorView';
import ScrollScreen from '@/components/ui/ScrollScreen';
import { useReport } from '@/hooks/moderation/moderationQueries';

export default function ReportReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { reportId } = useLocalSearchParams<{ reportId: string }>();
  const { data: report, isPending, isLoadingError, refetch } = useReport(reportId);
  const queueAction = {
    label: t('safety.moderation.seeQueue'),
    onPress: () => router.dismissTo('/moderation'),
  };
  return (
    <ScrollScreen
      headerVariant="compact"
      title={report ? t(`safety.moderation.reportTitle.${report.targetType}`) : undefined}
      footer={report && <ReportDecisionButtons report={report} />}
    >
      {isPending && <PostCardsSkeleton cardCount={2} />}
      {isLoadingError && <ErrorView onRetry={refetch} />}
      {report === null && (
        <EmptyView
          icon="report"
          title={t('safety.moderation.reportNotFound')}
          action={queueAction}
        />
      )}
      {report && <ReportDetails report={report} />}
    </ScrollScreen>
  );
}
