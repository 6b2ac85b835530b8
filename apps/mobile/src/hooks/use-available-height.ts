import { useWindowDimensions } from "react-native";
import { useKeyboardHeight } from "./use-keyboard-height";

/** At the default text size, this holds a top bar, filters, a footer and some content. */
const MIN_FULL_LAYOUT_HEIGHT = 400;

/** Whether the keyboard or enlarged text leaves little room for the scrolling content. */
export function useHasLimitedHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height - useKeyboardHeight() < MIN_FULL_LAYOUT_HEIGHT * fontScale;
}

/** Whether the bars around the scrolling content are hidden until the keyboard closes. */
export function useAreBarsHidden(): boolean {
  const hasLimitedHeight = useHasLimitedHeight();
  return useKeyboardHeight() > 0 && hasLimitedHeight;
}
