import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { afterPaint } from '../afterPaint';

export { ScrollView as FormScrollView } from 'react-native';

export function KeyboardProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}

export function AboveKeyboard({ style, ...props }: ViewProps): ReactNode {
  const [paddingBottom, setPaddingBottom] = useState(0);
  // Measuring makes the browser lay the page out, so it is not done while rendering.
  useEffect(() => onViewportChange(() => setPaddingBottom(coveredHeight())), []);
  return <View {...props} style={[style, paddingBottom > 0 && { paddingBottom }]} />;
}

// Safari lays the keyboard over the page instead of shrinking it.
function coveredHeight(): number {
  const viewport = window.visualViewport;
  if (!viewport || viewport.scale > 1) return 0;
  return Math.round(window.innerHeight - viewport.height - viewport.offsetTop);
}

function onViewportChange(notify: () => void): () => void {
  const abort = new AbortController();
  window.visualViewport?.addEventListener('resize', notify, abort);
  window.visualViewport?.addEventListener('scroll', notify, abort);
  abort.signal.addEventListener('abort', afterPaint(notify));
  return () => abort.abort();
}
