import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** The options of every stack: screens draw their own header, and reduced motion removes the transition. */
export function useStackOptions(): StackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : undefined,
    cardStyle: { flex: 1 },
  };
}
