import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ModerationNoticeCard from '@/components/safety/ModerationNoticeCard';
import PostCardsSkeleton from '@/components/skeletons/PostCardsSkeleton';
import EmptyView from '@/components/ui/EmptyView';
import ListRow from '@/components/ui/ListRow';
import ListScreen from '@/components/ui/ListScreen';
import ListSection from '@/components/ui/ListSection';
import { useServices } from '@/contexts/ServicesContext';
import {
  lastViewedNoticeEntry,
  useModerationNotices,
} from '@/hooks/safety/moderationNoticeQueries';
import { spacing } from '@/theme/spacing';

export default function HiddenContentScreen(): ReactElement {
  const { t } = useTranslation();
  const { localStore } = useServices();
  const notices = useModerationNotices();

  const latestNoticeAt = notices.items[0]?.createdAt;
  useEffect(() => {
    if (latestNoticeAt) localStore.write(lastViewedNoticeEntry, latestNoticeAt);
  }, [localStore, latestNoticeAt]);

  return (
    <ListScreen
      title={t('safety.notices.title')}
      subtitle={t('safety.notices.subtitle')}
      list={notices}
      getItemKey={({ id }) => id}
      renderItem={(notice) => <ModerationNoticeCard notice={notice} />}
      itemGap={spacing.md}
      estimatedItemSize={130}
      skeleton={<PostCardsSkeleton cardCount={1} />}
      emptyView={
        <EmptyView
          icon="show"
          title={t('safety.notices.emptyTitle')}
          message={t('safety.notices.emptyMessage')}
        />
      }
      listFooter={
        notices.items.length > 0 && (
          <ListSection>
            <ListRow
              icon="document"
              title={t('safety.notices.rules')}
              onPress={() => router.navigate('/legal/terms')}
            />
            <ListRow
              icon="help"
              title={t('safety.notices.appeal')}
              onPress={() => router.navigate('/support')}
            />
          </ListSection>
        )
      }
    />
  );
}
