import type { MouseEvent, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/ui';
import type { WritingFrameProps } from './WritingFrame';

/** Ends where the visual viewport does, which is above the keyboard. */
export function WritingFrame({ children, bar }: WritingFrameProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard style={{ flex: 1, paddingBottom: bottom }}>
      {children}
      <div onMouseDown={keepFocus}>{bar}</div>
    </AboveKeyboard>
  );
}

/** A press on the bar's buttons leaves the focus in the text, so the keyboard stays up. */
function keepFocus(event: MouseEvent) {
  if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
}
