import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 360;
const COMPACT_MIN_WIDTH = 280;
const REGULAR_MIN_HEIGHT = 480;

/** Classifies the room that the window leaves for text at the current font scale. */
export function useWindowClass() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** A small phone, or a font scale that leaves as little room. */
    isCompact: width / fontScale < REGULAR_MIN_WIDTH,
    /** A line holds only a few words, so columns stack and decoration is omitted. */
    isLargeText: width / fontScale < COMPACT_MIN_WIDTH,
    /** A rotated phone. */
    isShort: height < REGULAR_MIN_HEIGHT,
  };
}
