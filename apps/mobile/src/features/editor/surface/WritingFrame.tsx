import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { usePageInsets } from '@/ui';

export interface WritingFrameProps extends PropsWithChildren {
  /** Stays at the bottom, and rides on the keyboard. */
  bar: ReactNode;
}

/** Ends above the keyboard, so that the text never has to scroll out from under it. */
export function WritingFrame({ children, bar }: WritingFrameProps): ReactNode {
  const { bottom } = usePageInsets();
  const keyboard = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <View style={{ flex: 1, paddingBottom: Math.max(bottom, keyboard) }}>
      {children}
      {bar}
    </View>
  );
}
