import { Stack as NativeStack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import type { StackProps, TabNavigatorProps } from './navigatorProps';

const panel = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function Stack({ panels, slides = true, screenListeners }: StackProps): ReactNode {
  return (
    <NativeStack
      screenListeners={screenListeners}
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: slides ? 'default' : 'none',
        ...(panels?.test(route.name) && panel),
      })}
    />
  );
}

export function TabNavigator({ names, barAt, Bar }: TabNavigatorProps): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      tabBar={({ state, navigation }) => <Bar state={state} navigate={navigation.navigate} />}
      screenOptions={{ headerShown: false, tabBarPosition: barAt }}
    >
      {names.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
