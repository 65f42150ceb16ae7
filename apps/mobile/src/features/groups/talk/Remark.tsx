import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconSource } from '@/ui';

interface RemarkProps {
  icon: IconSource;
  text: string;
  color?: 'muted' | 'accent';
}

export function Remark({ icon, text, color = 'muted' }: RemarkProps): ReactNode {
  return (
    <View style={styles.remark}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant="chip" color={color} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { maxWidth: '100%', flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
