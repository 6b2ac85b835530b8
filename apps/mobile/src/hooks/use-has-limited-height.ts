import { useWindowDimensions } from "react-native";
import { useKeyboardHeight } from "./use-keyboard-height";

/** At the default text size, this holds a top bar, filters, a footer and some content. */
const MIN_FULL_LAYOUT_HEIGHT = 400;

/** Whether the open keyboard leaves too little room for fixed bars around the scrolling content. */
export function useHasLimitedHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  return keyboardHeight > 0 && height - keyboardHeight < MIN_FULL_LAYOUT_HEIGHT * fontScale;
}
