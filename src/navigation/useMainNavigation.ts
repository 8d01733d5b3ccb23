import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { MainStackParamList } from './types';

/** Navigates from any signed-in screen. An action that a tab cannot handle bubbles up to the stack. */
export function useMainNavigation(): StackNavigationProp<MainStackParamList> {
  return useNavigation();
}
