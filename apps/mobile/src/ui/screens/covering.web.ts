import type { View, ViewStyle } from 'react-native';

// `display: none` would throw the layout away, and every measure that a list takes would read 0.
export const unseen = (
  CSS.supports('content-visibility', 'hidden')
    ? { contentVisibility: 'hidden', opacity: 0 }
    : { visibility: 'hidden' }
) as ViewStyle;

/** With its caret out of sight, Chromium searches the whole page for another place on every frame. */
export function dropSelectionIn(view: View): void {
  const selection = getSelection();
  if (selection?.rangeCount && selection.getRangeAt(0).intersectsNode(view as unknown as Node))
    selection.removeAllRanges();
}
