import { createContext, use } from "react";

type ScreenFrame = {
  isWide?: boolean;
  /** Set for a screen that the sidebar opens, which has no screen to go back to. */
  resetScreen?: () => void;
};

export const ScreenFrameContext = createContext<ScreenFrame>({});

/** Describes how the browser console shows the screen. It is empty on a phone. */
export function useScreenFrame(): ScreenFrame {
  return use(ScreenFrameContext);
}
