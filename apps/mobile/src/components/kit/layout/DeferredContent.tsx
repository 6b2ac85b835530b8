import { useDeferredValue, type ReactNode } from "react";

type DeferredContentProps = { children: ReactNode };

/** Mounts content below the fold in a later, interruptible render, so that the screen opens sooner. */
export function DeferredContent({ children }: DeferredContentProps): ReactNode {
  return useDeferredValue(true, false) && children;
}
