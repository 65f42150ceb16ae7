import type { ReactNode } from 'react';
import { TabNavigator, useWide } from '@/ui';
import { TabBar, tabs } from './TabBar';

const names = tabs.map(({ name }) => name);

export function TabsLayout(): ReactNode {
  return <TabNavigator names={names} barAt={useWide() ? 'left' : 'bottom'} Bar={TabBar} />;
}
