// The router's own views hide a screen with `display: none`, and so lay it out afresh on return.
import { Navigator, TabRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from './Cover';
import type { StackProps, TabNavigatorProps } from './navigatorProps';

export function Stack({ panels, screenListeners }: StackProps): ReactNode {
  return (
    <Navigator routerOptions={{ screenListeners }}>
      <StackScenes panels={panels} />
    </Navigator>
  );
}

function StackScenes({ panels }: Pick<StackProps, 'panels'>): ReactNode {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const lowestInSight = state.routes.findLastIndex(({ name }) => !panels?.test(name));
  return (
    <NavigationContent>
      <View style={styles.fill}>
        {state.routes.map(({ key }, at) => (
          <Cover
            key={key}
            covered={at < lowestInSight}
            aria-hidden={at < state.index}
            style={StyleSheet.absoluteFill}
          >
            {descriptors[key]!.render()}
          </Cover>
        ))}
      </View>
    </NavigationContent>
  );
}

export function TabNavigator({ names, ...bar }: TabNavigatorProps): ReactNode {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior: 'history' }}>
      {names.map((name) => (
        <Navigator.Screen key={name} name={name} />
      ))}
      <TabScenes {...bar} />
    </Navigator>
  );
}

function TabScenes({ barAt, Bar }: Omit<TabNavigatorProps, 'names'>): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = Navigator.useContext();
  const current = state.routes[state.index]!.key;
  const [visited, setVisited] = useState([current]);
  if (!visited.includes(current)) setVisited([...visited, current]);
  const bar = <Bar state={state} navigate={navigation.navigate} />;
  return (
    <NavigationContent>
      <View style={[styles.fill, barAt === 'left' && styles.row]}>
        {barAt === 'left' && bar}
        <View style={styles.fill}>
          {visited.map((key) => (
            <Cover key={key} covered={key !== current} style={StyleSheet.absoluteFill}>
              {descriptors[key]?.render()}
            </Cover>
          ))}
        </View>
        {barAt === 'bottom' && bar}
      </View>
    </NavigationContent>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
