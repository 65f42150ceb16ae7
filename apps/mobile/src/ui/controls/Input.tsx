import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppearance, useColors } from '../theme/appearance';
import { touchTarget } from '../theme/layout';
import { typography } from '../theme/typography';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
}

/** The box that text and search fields share. Its border is the focus ring. */
export function Input({
  leading,
  trailing,
  invalid,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? colors.danger : focused ? colors.accent : colors.sunken;
  return (
    <View style={[styles.box, { backgroundColor: colors.sunken, borderColor }]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-invalid={invalid}
        keyboardAppearance={useAppearance()}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          typography.body,
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.ink },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: touchTarget,
    borderRadius: 12,
    borderWidth: 1.5,
    flexDirection: 'row',
    alignItems: 'center',
  },
  leading: { paddingLeft: 10, marginRight: -3 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 11,
    paddingVertical: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    ...Platform.select({ web: { textOverflow: 'ellipsis' } }),
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
