import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

// Reanimated skips a timing animation when the system's reduced motion setting is on.
const TIMING = { duration: 360, easing: Easing.out(Easing.cubic) };

/** Scales a plot from nothing to its full size on mount. The caller sets the transform origin. */
export function useGrowthStyle(direction: 'horizontal' | 'vertical') {
  const scale = useSharedValue(0);
  useEffect(() => scale.set(withTiming(1, TIMING)), [scale]);
  return useAnimatedStyle(() => ({
    transform: [
      direction === 'horizontal'
        ? { scaleX: scale.get() }
        : { scaleY: scale.get() },
    ],
  }));
}
