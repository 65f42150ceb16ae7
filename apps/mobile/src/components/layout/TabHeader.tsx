import { router } from 'expo-router';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { IconButton, Text, useWide } from '@/ui';
import { SyncAlert } from '../SyncMark';

export const panels = [
  { name: 'tools', icon: Wrench },
  { name: 'profile', icon: CircleUserRound },
] as const;

interface TabHeaderProps {
  title: string;
  /** The tab's own controls. On a phone Tools and Profile follow them; a tablet has those in its rail. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  return (
    <View style={[styles.header, wide && styles.wide]}>
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <View style={styles.actions}>
        <SyncAlert />
        {children}
        {!wide &&
          panels.map(({ name, icon }) => (
            <IconButton
              key={name}
              icon={icon}
              label={t(`common.places.${name}`)}
              onPress={() => router.push(`/${name}`)}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 6,
    paddingTop: 10,
    paddingBottom: 4,
  },
  wide: { paddingRight: 16 },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 3 },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
});
