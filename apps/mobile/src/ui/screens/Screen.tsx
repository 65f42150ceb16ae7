import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../theme/appearance';
import { usePageInsets } from '../edges/edges';
import { centeredColumn } from '../theme/layout';
import { FormScrollView } from './keyboard';

interface ScreenProps extends ViewProps {
  ground?: 'background' | 'surface';
}

/** Fills a pane, clear of the status bar and the notch. */
export function Screen({ ground = 'background', style, ...props }: ScreenProps): ReactNode {
  const { top, left, right } = usePageInsets();
  const backgroundColor = useColors()[ground];
  return (
    <View
      {...props}
      style={[
        styles.screen,
        { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right },
        style,
      ]}
    />
  );
}

interface ScreenContentProps {
  children: ReactNode;
  /** For content that may hold no control, which a keyboard could not scroll otherwise. */
  tabIndex?: 0;
}

/** A screen's scrolling content: a centred column, clear of the keyboard and the home bar. */
export function ScreenContent({ children, tabIndex }: ScreenContentProps): ReactNode {
  const { bottom } = usePageInsets();
  return (
    <FormScrollView
      tabIndex={tabIndex}
      contentContainerStyle={[centeredColumn, styles.content, { paddingBottom: bottom + 24 }]}
    >
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingTop: 4, gap: 12 },
});
