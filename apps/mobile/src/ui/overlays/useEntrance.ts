import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewStyle } from 'react-native';

/** Slides a view the last few points into place, unless the user asked for less motion. */
export function useEntrance(from: 'below' | 'right'): Animated.WithAnimatedValue<ViewStyle> {
  const [offset] = useState(() => new Animated.Value(16));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: reduced ? 0 : 160,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [offset]);
  return { transform: [from === 'below' ? { translateY: offset } : { translateX: offset }] };
}
