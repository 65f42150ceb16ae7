import { Stack as RouterStack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import {
  CommonActions,
  useNavigationState,
  type NavigationState,
} from 'expo-router/react-navigation';
import type { ComponentProps, ComponentType, ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Cover } from './Cover';

export interface StackProps extends Pick<ComponentProps<typeof RouterStack>, 'screenListeners'> {
  /** The names of the routes that leave the screen beneath them in sight. */
  panels?: RegExp;
  /** Whether phones animate a screen's arrival. */
  slides?: boolean;
}

export interface TabBarProps {
  state: Pick<NavigationState, 'index' | 'routes'>;
  navigate(name: string): void;
}

interface TabNavigatorProps {
  names: readonly string[];
  barAt: 'left' | 'bottom';
  Bar: ComponentType<TabBarProps>;
}

const seeThrough = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

// In a browser the router hides the screen beneath an opaque one with `display: none`, and leaves
// other tabs within the keyboard's reach. So there every screen is see-through, and `Cover` hides.
const inBrowser = Platform.OS === 'web';

/**
 * Sent to the tabs from a screen above them, as by a link or an alert, the router stacks a second
 * copy of them, with its own editor and prompts. This sends the first there instead.
 */
const keepOneCopy: StackProps['screenListeners'] = ({ route, navigation }) => ({
  focus() {
    const state = navigation.getState();
    const first = state.routes.findIndex(({ name }) => name === route.name);
    if (inBrowser || !route.name.startsWith('(') || first === state.index) return;
    // Copied, because the router marks the parameters that it has followed.
    const kept = { ...state.routes[first]!, params: structuredClone(route.params) };
    const routes = [...state.routes.slice(0, first), kept];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: first }));
  },
});

export function Stack({
  panels,
  slides = true,
  screenListeners = keepOneCopy,
}: StackProps): ReactNode {
  const isBeneath = ({ routes }: NavigationState, key: string) =>
    routes.findIndex((route) => route.key === key) <
    routes.findLastIndex(({ name }) => !panels?.test(name));
  return (
    <RouterStack
      screenListeners={screenListeners}
      screenLayout={coveredWhen(isBeneath)}
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: slides ? 'default' : 'none',
        ...((inBrowser || panels?.test(route.name)) && seeThrough),
      })}
    />
  );
}

export function TabNavigator({ names, barAt, Bar }: TabNavigatorProps): ReactNode {
  return (
    <Tabs
      backBehavior="history"
      tabBar={({ state, navigation }) => <Bar state={state} navigate={navigation.navigate} />}
      screenLayout={coveredWhen(({ routes, index }, key) => routes[index]!.key !== key)}
      screenOptions={{ headerShown: false, tabBarPosition: barAt }}
    >
      {names.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

interface SceneProps {
  route: { key: string };
  children: ReactElement;
  isCovered(state: NavigationState, key: string): boolean;
}

function coveredWhen(isCovered: SceneProps['isCovered']) {
  if (!inBrowser) return undefined;
  return (scene: Omit<SceneProps, 'isCovered'>) => <Scene {...scene} isCovered={isCovered} />;
}

function Scene({ route, children, isCovered }: SceneProps): ReactNode {
  const covered = useNavigationState((state) => isCovered(state, route.key));
  return (
    <Cover covered={covered} style={StyleSheet.absoluteFill}>
      {children}
    </Cover>
  );
}
