import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TabCapsule from '@/components/ui/TabCapsule';
import type { TabItem } from '@/components/ui/TabCapsuleItem';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useUnreadCounts } from '@/hooks/chat/useUnreadCounts';
import { useNetwork } from '@/hooks/network/networkQueries';

type TabName = 'map' | 'feed' | 'network' | 'chats' | 'me';

export default function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const activeProfile = useActiveProfile();
  const unreadCount = useUnreadCounts()[activeProfile.id];
  const requestCount = useNetwork().data?.receivedRequestIds.length;

  function describeTab(name: TabName): Pick<TabItem, 'key' | 'label' | 'isSelected' | 'onPress'> {
    const route = state.routes.find((candidate) => candidate.name === name);
    return {
      key: name,
      label: t(`shell.tabs.${name}`),
      isSelected: route === state.routes[state.index],
      onPress() {
        // useScrollToTop listens for this event.
        navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
        navigation.navigate(name);
      },
    };
  }

  const items: TabItem[] = [
    { ...describeTab('map'), icon: 'map', selectedIcon: 'mapFilled' },
    { ...describeTab('feed'), icon: 'feed', selectedIcon: 'feedFilled' },
    {
      ...describeTab('network'),
      icon: 'network',
      selectedIcon: 'networkFilled',
      badgeCount: requestCount,
    },
    { ...describeTab('chats'), icon: 'chat', selectedIcon: 'chatFilled', badgeCount: unreadCount },
    { ...describeTab('me'), profile: activeProfile },
  ];
  return <TabCapsule items={items} />;
}
