import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import PostCardsSkeleton from '@/components/skeletons/PostCardsSkeleton';
import EmptyView from '@/components/ui/EmptyView';
import ListScreen from '@/components/ui/ListScreen';
import { useModerationHistory } from '@/hooks/moderation/moderationQueries';
import { spacing } from '@/theme/spacing';
import ModerationActionCard from './ModerationActionCard';

type Props = { segmentControl: ReactNode; onShowQueue: () => void };

export default function ModerationHistoryList({
  segmentControl,
  onShowQueue,
}: Props): ReactElement {
  const { t } = useTranslation();
  const history = useModerationHistory();
  return (
    <ListScreen
      title={t('safety.moderation.title')}
      subtitle={t('safety.moderation.historySubtitle')}
      listHeader={segmentControl}
      list={history}
      getItemKey={({ id }) => id}
      renderItem={(action) => <ModerationActionCard action={action} />}
      itemGap={spacing.md}
      estimatedItemSize={250}
      skeleton={<PostCardsSkeleton />}
      emptyView={
        <EmptyView
          icon="clock"
          title={t('safety.moderation.historyEmptyTitle')}
          message={t('safety.moderation.historyEmptyMessage')}
          action={{ label: t('safety.moderation.seeQueue'), onPress: onShowQueue }}
        />
      }
    />
  );
}
