import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 700;
const MAX_REGULAR_FONT_SCALE = 1.3;

/** true on small phones, where illustrations and spacing shrink. */
export function useIsSmallWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}

/** true at a large system text size, where a row drops its decoration to keep words whole. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
