import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BlockedProfileRow from '@/components/safety/BlockedProfileRow';
import EmptyView from '@/components/ui/EmptyView';
import FieldMessage from '@/components/ui/FieldMessage';
import ListScreen from '@/components/ui/ListScreen';
import { useAccountData, useActiveProfile } from '@/contexts/SessionContext';
import { spacing } from '@/theme/spacing';

export default function BlockedProfilesScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useActiveProfile();
  const blockedIds = useAccountData().blockList.blockedIdsByProfileId[id] ?? [];
  return (
    <ListScreen
      title={t('safety.blocked.title')}
      subtitle={t('safety.blocked.subtitle', { name })}
      list={{ items: [...blockedIds].reverse() }}
      getItemKey={(profileId) => profileId}
      renderItem={(profileId) => <BlockedProfileRow profileId={profileId} />}
      itemGap={spacing.sm}
      listFooter={
        blockedIds.length > 0 && <FieldMessage hint={t('safety.blocked.explanation', { name })} />
      }
      emptyView={
        <EmptyView
          icon="block"
          title={t('safety.blocked.emptyTitle')}
          message={t('safety.blocked.emptyMessage')}
        />
      }
    />
  );
}
