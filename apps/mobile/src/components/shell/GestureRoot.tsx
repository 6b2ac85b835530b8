import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

type GestureRootProps = { children: ReactNode };

/** Evaluates the gesture library when it mounts, rather than when a navigator creates its element. */
export function GestureRoot({ children }: GestureRootProps): ReactElement {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}
