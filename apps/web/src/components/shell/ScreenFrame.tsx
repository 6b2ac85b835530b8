import { useNavigationState } from "expo-router/react-navigation";
import { useEffect, useReducer, useRef, type ReactElement, type ReactNode } from "react";
import { useIsWideWindow } from "@/hooks/use-is-wide-window";
import { ScreenFrameContext } from "@/hooks/use-screen-frame";
import { SIDEBAR_ROUTES } from "~/lib/navigation";

/** Every history entry is a screen of the stack. Older ones mount again when Back reaches them. */
const MAX_MOUNTED_SCREEN_COUNT = 3;

const FULL_WIDTH_ROUTES = [
  "/operator/[venueId]",
  "/operator/[venueId]/wines",
  "/operator/[venueId]/wines/import",
  "/profile",
];

type ScreenFrameProps = { route: { key: string; name: string }; children: ReactNode };

/** Fits an app screen to the window. The current screen names the tab and takes the focus. */
export function ScreenFrame({ route, children }: ScreenFrameProps): ReactElement | null {
  const frameRef = useRef<HTMLDivElement>(null);
  const isWide = useIsWideWindow();
  const [resetCount, resetScreen] = useReducer((count: number) => count + 1, 0);
  const depth = useNavigationState(
    ({ index, routes }) => index - routes.findIndex(({ key }) => key === route.key),
  );
  const routePath = `/${route.name.replace(/\/index$/, "")}`;

  useEffect(() => {
    const frame = frameRef.current;
    if (depth !== 0 || !frame) return;
    if (!frame.contains(document.activeElement)) frame.focus();

    const updateTitle = (): void => {
      const heading = frame.querySelector("[role=heading]")?.textContent;
      document.title = heading ? `${heading} · Decivino` : "Decivino";
    };
    const observer = new MutationObserver(updateTitle);
    observer.observe(frame, { characterData: true, childList: true, subtree: true });
    updateTitle();
    return () => observer.disconnect();
  }, [depth]);

  if (depth >= MAX_MOUNTED_SCREEN_COUNT) return null;
  return (
    <div ref={frameRef} className="screen-frame" tabIndex={-1}>
      <div
        key={resetCount}
        className={FULL_WIDTH_ROUTES.includes(routePath) ? "full-width" : undefined}
      >
        <ScreenFrameContext
          value={SIDEBAR_ROUTES.includes(routePath) ? { isWide, resetScreen } : { isWide }}
        >
          {children}
        </ScreenFrameContext>
      </div>
    </div>
  );
}
