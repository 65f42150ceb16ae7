import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import BookOpen from 'lucide-react-native/icons/book-open';
import Library from 'lucide-react-native/icons/library';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useOpenNoteId } from '@/components/navigation';
import { panels } from '@/components/TabHeader';
import { useColumnsCollapsed } from '@/components/useColumnsCollapsed';
import { useColors, useWide } from '@/ui';
import { TabButton } from './TabButton';

export const tabs = [
  { name: 'notes', icon: NotebookPen },
  { name: 'reading', icon: BookOpen },
  { name: 'themes', icon: Library },
  { name: 'lists', icon: ListOrdered },
  { name: 'groups', icon: UsersRound },
] as const;

/** Along the bottom of a phone's lists; a rail on a tablet. */
export const TabBar = observer(function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const wide = useWide();
  const collapsed = useColumnsCollapsed();
  const note = useOpenNoteId();
  const { community } = useWorkspace();
  const current = state.routes[state.index]!;
  const showsDetail = (getFocusedRouteNameFromRoute(current) ?? 'index') !== 'index';
  if (wide ? collapsed : showsDetail) return null;

  const tabList = (
    <View role="tablist" aria-label={t('common.places.label')} style={!wide && styles.row}>
      {tabs.map(({ name, icon }) => (
        <TabButton
          key={name}
          icon={icon}
          label={t(`common.places.${name}`)}
          selected={name === current.name}
          waiting={name === 'groups' ? community.attention : 0}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
  if (!wide) {
    return (
      <View
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.line,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {tabList}
      </View>
    );
  }
  return (
    <View
      style={[
        styles.rail,
        { backgroundColor: colors.background, borderColor: colors.line, paddingLeft: insets.left },
      ]}
    >
      <ScrollView
        contentContainerStyle={[
          styles.railContent,
          { paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 },
        ]}
      >
        {tabList}
        <View>
          {panels.map(({ name, icon }) => (
            <TabButton
              key={name}
              icon={icon}
              label={t(`common.places.${name}`)}
              onPress={() =>
                router.push({
                  pathname: `/${name}`,
                  params: name === 'tools' && note ? { note } : {},
                })
              }
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  row: { flexDirection: 'row' },
  rail: { borderRightWidth: 1 },
  railContent: { flexGrow: 1, minWidth: 75, justifyContent: 'space-between' },
});
