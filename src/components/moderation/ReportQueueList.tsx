import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import PostCardsSkeleton from '@/components/skeletons/PostCardsSkeleton';
import EmptyView from '@/components/ui/EmptyView';
import ListScreen from '@/components/ui/ListScreen';
import { useReportQueue } from '@/hooks/moderation/moderationQueries';
import { spacing } from '@/theme/spacing';
import ReportGroupCard from './ReportGroupCard';

type Props = { segmentControl: ReactNode; onShowHistory: () => void };

export default function ReportQueueList({ segmentControl, onShowHistory }: Props): ReactElement {
  const { t } = useTranslation();
  const queue = useReportQueue();
  return (
    <ListScreen
      title={t('safety.moderation.title')}
      subtitle={t('safety.moderation.queueSubtitle')}
      listHeader={segmentControl}
      list={queue}
      getItemKey={([report]) => report.targetPath}
      renderItem={(reports) => <ReportGroupCard reports={reports} />}
      itemGap={spacing.md}
      estimatedItemSize={210}
      skeleton={<PostCardsSkeleton />}
      emptyView={
        <EmptyView
          icon="moderation"
          title={t('safety.moderation.queueEmptyTitle')}
          message={t('safety.moderation.queueEmptyMessage')}
          action={{ label: t('safety.moderation.seeHistory'), onPress: onShowHistory }}
        />
      }
    />
  );
}
