import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export { ScrollView as FormScrollView } from 'react-native';

export function KeyboardProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}

export function AboveKeyboard({ style, ...props }: ViewProps): ReactNode {
  const paddingBottom = useSyncExternalStore(onViewportChange, coveredHeight);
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
  return () => abort.abort();
}
