import { useWindowDimensions } from "react-native";

/** Below this window width, in points per unit of font scale, words break in a shared row. */
const MIN_SCALED_WIDTH = 260;

/** Whether the system's text size is large enough that a row's parts should stack. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_SCALED_WIDTH;
}
