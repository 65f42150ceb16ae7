import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, centeredColumn } from '@/ui';
import type { WritingFrameProps } from './surfaceTypes';

/** The text surface finds its page by this, to watch it shrink. */
const marked = { dataSet: { writingPage: '' } };

/** Ends where the visual viewport does, which is above the keyboard. */
export function WritingFrame({ children, bar }: WritingFrameProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard style={[styles.frame, { paddingBottom: bottom }]}>
      <ScrollView {...marked} contentContainerStyle={[centeredColumn, styles.page]}>
        {children}
      </ScrollView>
      {/* A press on the bar leaves the focus in the text, so the keyboard stays up. */}
      <div onMouseDown={(event) => event.preventDefault()}>{bar}</div>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, page: { flexGrow: 1 } });
