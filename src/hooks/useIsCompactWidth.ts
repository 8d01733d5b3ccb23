import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 360;

/** True on a small phone, and where a large font scale leaves as little room for text. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_MIN_WIDTH;
}
