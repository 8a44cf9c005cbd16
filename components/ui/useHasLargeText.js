import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 240;

/** Whether text is so large for the window that a decoration beside it would split its words. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
