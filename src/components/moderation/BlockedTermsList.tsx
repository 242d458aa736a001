import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import SkeletonBlock from '@/components/skeletons/SkeletonBlock';
import SkeletonGroup from '@/components/skeletons/SkeletonGroup';
import EmptyView from '@/components/ui/EmptyView';
import ListScreen from '@/components/ui/ListScreen';
import { useBlockedTerms } from '@/hooks/moderation/blockedTermQueries';
import { radii } from '@/theme/radii';
import { spacing } from '@/theme/spacing';
import BlockedTermForm from './BlockedTermForm';
import BlockedTermRow from './BlockedTermRow';

const ROW_HEIGHT = 54;

export default function BlockedTermsList({
  segmentControl,
}: {
  segmentControl: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const terms = useBlockedTerms();
  return (
    <ListScreen
      title={t('safety.moderation.title')}
      subtitle={t('safety.moderation.termsSubtitle')}
      listHeader={
        <>
          {segmentControl}
          <BlockedTermForm />
        </>
      }
      list={terms}
      getItemKey={(term) => term}
      renderItem={(term) => <BlockedTermRow term={term} />}
      itemGap={spacing.sm}
      estimatedItemSize={ROW_HEIGHT + spacing.sm}
      skeleton={
        <SkeletonGroup gap={spacing.sm}>
          {Array.from({ length: 4 }, (_, index) => (
            <SkeletonBlock key={index} height={ROW_HEIGHT} radius={radii.card} />
          ))}
        </SkeletonGroup>
      }
      emptyView={
        <EmptyView
          icon="block"
          title={t('safety.moderation.termsEmptyTitle')}
          message={t('safety.moderation.termsEmptyMessage')}
        />
      }
    />
  );
}
