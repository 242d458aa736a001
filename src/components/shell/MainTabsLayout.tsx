import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import MainTabBar from './MainTabBar';

export default function MainTabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
      <Tabs.Screen name="map" />
      <Tabs.Screen name="feed" />
      <Tabs.Screen name="network" />
      <Tabs.Screen name="chats" />
      <Tabs.Screen name="me" />
    </Tabs>
  );
}
