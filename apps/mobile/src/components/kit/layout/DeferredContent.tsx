import { useDeferredValue, type ReactNode } from "react";

type DeferredContentProps = { children: ReactNode };

/** Mounts what the first frame does not show in a later, interruptible render. */
export function DeferredContent({ children }: DeferredContentProps): ReactNode {
  return useDeferredValue(true, false) && children;
}
