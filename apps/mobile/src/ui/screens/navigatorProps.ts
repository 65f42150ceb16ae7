import type { Stack } from 'expo-router';
import type { NavigationState } from 'expo-router/react-navigation';
import type { ComponentProps, ComponentType } from 'react';

export interface StackProps extends Pick<ComponentProps<typeof Stack>, 'screenListeners'> {
  /** The names of the routes that leave the screen beneath them in sight. */
  panels?: RegExp;
  /** Whether phones animate a screen's arrival. */
  slides?: boolean;
}

export interface TabBarProps {
  state: Pick<NavigationState, 'index' | 'routes'>;
  navigate(name: string): void;
}

export interface TabNavigatorProps {
  names: readonly string[];
  barAt: 'left' | 'bottom';
  Bar: ComponentType<TabBarProps>;
}
