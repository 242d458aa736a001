import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyView from '@/components/ui/EmptyView';
import type { IconName } from '@/components/ui/icons';
import type { NetworkSegment } from './networkSegments';

const ICONS_BY_SEGMENT: Record<NetworkSegment, IconName> = {
  connected: 'network',
  received: 'connect',
  sent: 'clock',
  activity: 'feed',
};

export default function NetworkEmptyView({ segment }: { segment: NetworkSegment }): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('network.findPeople'), onPress: () => router.navigate('/map') };
  return (
    <EmptyView
      icon={ICONS_BY_SEGMENT[segment]}
      title={t(`network.empty.${segment}.title`)}
      message={t(`network.empty.${segment}.message`)}
      action={action}
    />
  );
}
