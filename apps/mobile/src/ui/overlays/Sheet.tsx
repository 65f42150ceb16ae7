import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/appearance';
import { useWide } from '../theme/layout';
import { Overlay } from './Overlay';
import { OverlayCard, type OverlayCardProps } from './OverlayCard';
import { useEntrance } from './useEntrance';

interface SheetProps extends OverlayCardProps {
  /** A fixed height, so that the sheet does not jump as its content changes. */
  tall?: boolean;
}

/** Rises from the bottom on phones and sits in the middle on tablets. Open while it is mounted. */
export function Sheet({ tall, ...card }: SheetProps): ReactNode {
  const colors = useColors();
  const wide = useWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={card.title}
      onClose={card.onClose}
      onBack={card.onBack}
      toastAtTop={!wide && !tall}
      style={wide ? styles.middle : [styles.bottom, { paddingTop: top + 24 }]}
    >
      <Animated.View
        style={[
          styles.sheet,
          wide ? styles.card : { paddingBottom: bottom },
          tall && styles.tall,
          { backgroundColor: colors.surface },
          useEntrance('below'),
        ]}
      >
        <OverlayCard {...card} />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bottom: { justifyContent: 'flex-end' },
  middle: { justifyContent: 'center', alignItems: 'center', padding: 32 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20, overflow: 'hidden' },
  card: { width: 480, borderRadius: 20 },
  tall: { height: 680 },
});
