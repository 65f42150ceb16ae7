import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useWide } from '@/ui';
import { TabBar, tabs } from './TabBar';

export function TabsLayout(): ReactNode {
  const tabBarPosition = useWide() ? 'left' : 'bottom';
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
