import Flag from 'lucide-react-native/icons/flag';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Lock from 'lucide-react-native/icons/lock';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon, Text } from '@/ui';

const rules = [
  ['kind', HandHeart],
  ['confidence', Lock],
  ['yours', UserRoundCheck],
  ['report', Flag],
] as const;

export function RulesList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {rules.map(([rule, icon]) => (
        <View key={rule} role="listitem" style={styles.rule}>
          <Icon icon={icon} size={20} color="accent" />
          <Text variant="small" style={styles.words}>
            {t(`groups.rules.${rule}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  rule: { flexDirection: 'row', gap: 12 },
  words: { flex: 1 },
});
