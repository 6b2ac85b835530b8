import type { ReactElement, ReactNode } from "react";
import { openScreen } from "~/lib/navigation";

type ScreenLinkProps = {
  path: string;
  isCurrent?: boolean;
  onOpen?: (path: string) => void;
  children: ReactNode;
};

/** A real link, so that the browser can also open the screen in another tab. */
export function ScreenLink({
  path,
  isCurrent,
  onOpen = openScreen,
  children,
}: ScreenLinkProps): ReactElement {
  return (
    <a
      href={`/console${path}`}
      aria-current={isCurrent ? "page" : undefined}
      onClick={(event) => {
        if (event.ctrlKey || event.metaKey || event.shiftKey) return;
        event.preventDefault();
        onOpen(path);
      }}
    >
      {children}
    </a>
  );
}
