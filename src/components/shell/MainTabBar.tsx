import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ProfileSwitcherSheet from '@/components/profiles/ProfileSwitcherSheet';
import TabBarFade from '@/components/ui/TabBarFade';
import TabCapsule from '@/components/ui/TabCapsule';
import type { TabItem } from '@/components/ui/TabCapsuleItem';
import { useActiveProfile } from '@/contexts/SessionContext';
import { useOtherProfilesWithUnread, useUnreadCounts } from '@/hooks/chat/useUnreadCounts';
import { useNetwork } from '@/hooks/network/networkQueries';

type TabName = 'map' | 'feed' | 'network' | 'chats' | 'me';

export default function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const activeProfile = useActiveProfile();
  const unreadCount = useUnreadCounts()[activeProfile.id];
  const hasOtherUnread = useOtherProfilesWithUnread().length > 0;
  const requestCount = useNetwork().data?.receivedRequestIds.length;
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);
  const switchAction = {
    label: t('shell.switchProfile'),
    onPress: () => setIsSwitcherVisible(true),
  };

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
    {
      ...describeTab('chats'),
      icon: 'chat',
      selectedIcon: 'chatFilled',
      badgeCount: unreadCount,
      dotLabel: hasOtherUnread ? t('chat.otherProfiles.unread') : undefined,
    },
    { ...describeTab('me'), profile: activeProfile, longPressAction: switchAction },
  ];
  return (
    <>
      {state.routes[state.index]?.name !== 'map' && <TabBarFade />}
      <TabCapsule items={items} />
      <ProfileSwitcherSheet
        isVisible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
      />
    </>
  );
}
