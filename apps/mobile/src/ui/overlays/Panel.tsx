import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/appearance';
import { useWide } from '../theme/layout';
import { Overlay } from './Overlay';
import { OverlayCard, type OverlayCardProps } from './OverlayCard';
import { useEntrance } from './useEntrance';

/** A route over the page: a side panel on tablets, a full-height sheet on phones. */
export function Panel(card: OverlayCardProps): ReactNode {
  const colors = useColors();
  const wide = useWide();
  const { top, bottom } = useSafeAreaInsets();
  const entrance = useEntrance(wide ? 'right' : 'below');
  // In a browser it would stay above any route opened from it.
  if (!useIsFocused()) return null;
  return (
    <Overlay
      presented
      label={card.title}
      onClose={card.onClose}
      style={wide ? styles.atSide : { paddingTop: top + 12 }}
    >
      <Animated.View
        style={[
          styles.panel,
          wide ? [styles.side, { paddingTop: top }] : styles.sheet,
          { paddingBottom: bottom, backgroundColor: colors.background },
          entrance,
        ]}
      >
        <OverlayCard {...card} />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  atSide: { alignItems: 'flex-end' },
  panel: { flex: 1, overflow: 'hidden' },
  side: { width: 440, boxShadow: '0 0 32px rgba(0, 0, 0, 0.25)' },
  sheet: { borderTopLeftRadius: 20, borderTopRightRadius: 20 },
});
