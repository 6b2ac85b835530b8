import { useWindowDimensions } from "react-native";

/** Where Material 3's compact window class ends. */
const MIN_WIDE_WINDOW_WIDTH = 600;

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}
