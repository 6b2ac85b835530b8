import { useTheme } from "react-native-paper";

/** Unlike Reanimated's hook, this follows a change of the setting and does not load that library. */
export function useIsMotionReduced(): boolean {
  return useTheme().animation.scale === 0;
}
