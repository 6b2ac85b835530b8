import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.25;

/** Whether the system text size leaves no room for two columns of text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
