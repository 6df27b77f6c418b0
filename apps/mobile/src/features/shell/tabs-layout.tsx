import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { IsInTabsContext } from '../../ui/screen';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  return (
    <IsInTabsContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="history" />
        <Tabs.Screen name="progress" />
        <Tabs.Screen name="coach" />
      </Tabs>
    </IsInTabsContext>
  );
}
