import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, Icon, Text, useColors } from '@/ui';

interface AvatarProps {
  name: string;
  /** A group is a rounded square, and a person a circle. */
  group?: boolean;
  size?: number;
}

/** An initial beside a name, so screen readers skip it. */
export function Avatar({ name, group, size = 36 }: AvatarProps): ReactNode {
  const colors = useColors();
  const [initial] = name.normalize('NFC');
  const shape = {
    width: size,
    height: size,
    borderRadius: group ? size / 3.5 : size / 2,
    backgroundColor: group ? colors.accent : colors.sunken,
  };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      {initial === undefined ? (
        <Icon icon={UserRound} size={size / 2} color="muted" />
      ) : (
        <Text
          allowFontScaling={false}
          color={group ? 'onAccent' : 'ink'}
          style={{ fontFamily: fonts.bold, fontSize: size * 0.45, lineHeight: size * 0.7 }}
        >
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
