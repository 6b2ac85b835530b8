import { useEffect, type ReactNode } from "react";
import { createControlMatcher } from "@/lib/double-tap";

type SecondTapGuardProps = { children: ReactNode };

/** A browser presses a control on `click`, whatever the responder is, and counts the clicks itself. */
export function SecondTapGuard({ children }: SecondTapGuardProps): ReactNode {
  useEffect(() => {
    let isSameControl: ((target: Node) => boolean) | undefined;

    function handleClick(event: MouseEvent): void {
      const target = event.target as Node;
      if (event.detail === 1) isSameControl = createControlMatcher(target);
      if (event.detail < 2 || isSameControl?.(target)) return;
      event.stopPropagation();
      event.preventDefault();
    }

    document.addEventListener("click", handleClick, { capture: true });
    return () => document.removeEventListener("click", handleClick, { capture: true });
  }, []);

  return children;
}
