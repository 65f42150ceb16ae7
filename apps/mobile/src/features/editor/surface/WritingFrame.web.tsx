import type { MouseEvent, ReactNode } from 'react';
import { AboveKeyboard, usePageInsets } from '@/ui';
import type { WritingFrameProps } from './WritingFrame';

/** Ends where the visual viewport does, which is above the keyboard. */
export function WritingFrame({ children, bar }: WritingFrameProps): ReactNode {
  const { bottom } = usePageInsets();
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
