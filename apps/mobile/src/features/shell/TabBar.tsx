import { router } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import BookOpen from 'lucide-react-native/icons/book-open';
import Library from 'lucide-react-native/icons/library';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import { observer } from 'mobx-react-lite';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useOpenNoteId } from '@/components/navigation';
import { panels } from '@/components/layout/TabHeader';
import { useColumnsCollapsed } from '@/components/layout/useColumnsCollapsed';
import { useTranslation } from '@/i18n/useTranslation';
import { Cover, useColorStyles, useWide, type TabBarProps, usePageInsets } from '@/ui';
import { TabButton } from './TabButton';

export const tabs = [
  { name: 'notes', icon: NotebookPen },
  { name: 'reading', icon: BookOpen },
  { name: 'themes', icon: Library },
  { name: 'lists', icon: ListOrdered },
  { name: 'groups', icon: UsersRound },
] as const;

/** Along the bottom of a phone's lists; a rail on a tablet. */
export const TabBar = observer(function TabBar({ state, navigate }: TabBarProps): ReactNode {
  const wide = useWide();
  const collapsed = useColumnsCollapsed();
  const current = state.routes[state.index]!;
  const showsDetail = (getFocusedRouteNameFromRoute(current) ?? 'index') !== 'index';
  const Bar = wide ? Rail : BottomBar;
  return (
    <Cover covered={wide ? collapsed : showsDetail} style={wide ? styles.side : styles.bottom}>
      <Bar current={current.name} navigate={navigate} />
    </Cover>
  );
});

interface BarProps extends Pick<TabBarProps, 'navigate'> {
  current: string;
}

const BottomBar = memo(function BottomBar(props: BarProps): ReactNode {
  const { ground, border } = useColorStyles();
  const paddingBottom = usePageInsets().bottom;
  return (
    <View style={[styles.bar, ground.surface, border.line, { paddingBottom }]}>
      <TabList {...props} style={styles.row} />
    </View>
  );
});

const Rail = memo(function Rail(props: BarProps): ReactNode {
  const { ground, border } = useColorStyles();
  const insets = usePageInsets();
  return (
    <View style={[styles.rail, ground.background, border.line, { paddingLeft: insets.left }]}>
      <ScrollView
        contentContainerStyle={[
          styles.railContent,
          { paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 },
        ]}
      >
        <TabList {...props} />
        <PanelButtons />
      </ScrollView>
    </View>
  );
});

const TabList = observer(function TabList({
  current,
  navigate,
  style,
}: BarProps & Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const { community, sharing } = useWorkspace();
  const attention = community.attention + (sharing.unconfirmed.length > 0 ? 1 : 0);
  return (
    <View role="tablist" aria-label={t('common.places.label')} style={style}>
      {tabs.map(({ name, icon }) => (
        <TabButton
          key={name}
          icon={icon}
          label={t(`common.places.${name}`)}
          selected={name === current}
          waiting={name === 'groups' ? attention : 0}
          onPress={() => navigate(name)}
        />
      ))}
    </View>
  );
});

function PanelButtons(): ReactNode {
  const { t } = useTranslation();
  const note = useOpenNoteId();
  return (
    <View>
      {panels.map(({ name, icon }) => (
        <TabButton
          key={name}
          icon={icon}
          label={t(`common.places.${name}`)}
          onPress={() =>
            router.push({ pathname: `/${name}`, params: name === 'tools' && note ? { note } : {} })
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: { width: '100%' },
  side: { height: '100%' },
  bar: { borderTopWidth: 1 },
  row: { flexDirection: 'row' },
  rail: { flex: 1, borderRightWidth: 1 },
  railContent: { flexGrow: 1, minWidth: 75, justifyContent: 'space-between' },
});
