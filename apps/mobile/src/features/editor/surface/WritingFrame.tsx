import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centeredColumn, useColors } from '@/ui';
import type { WritingFrameProps } from './surfaceTypes';

const roomBelowCaret = 32;

/** Keeps the caret above both the keyboard and the bar. */
export function WritingFrame({ children, bar }: WritingFrameProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const backgroundColor = useColors().surface;
  const [barHeight, setBarHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={barHeight + roomBelowCaret}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[centeredColumn, styles.page]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={{ paddingBottom: bottom, backgroundColor }}
      >
        <View onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>{bar}</View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
