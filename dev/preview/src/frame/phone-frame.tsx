import { createRoot } from "react-dom/client";
import "./phone-frame.css";

const PANEL_SLOT_ID = "panel-slot";

const isTopWindow = window.frameElement === null;
const wideWindowQuery = window.matchMedia("(min-width: 800px)");

export function isFrameRequired(): boolean {
  return isTopWindow && wideWindowQuery.matches;
}

/** Returns the element beside the frame, or `null` when the app fills the top window. */
export function findPanelSlot(): HTMLElement | null {
  return window.frameElement?.ownerDocument.getElementById(PANEL_SLOT_ID) ?? null;
}

export function reloadOnLayoutChange(): void {
  if (isTopWindow) wideWindowQuery.addEventListener("change", () => location.reload());
}

/** Copies the frame's URL to the address bar. `history.pushState` fires no event, so this polls. */
function mirrorFrameUrl(frame: HTMLIFrameElement): () => void {
  const timer = setInterval(() => {
    const frameUrl = frame.contentDocument?.URL;
    if (frameUrl?.startsWith(location.origin) && frameUrl !== location.href)
      history.replaceState(null, "", frameUrl);
  }, 200);
  return () => clearInterval(timer);
}

/** Loads this page again in an iframe, whose window confines the app's dimensions and modals. */
export function mountPhoneFrame(): void {
  createRoot(document.body.appendChild(document.createElement("div"))).render(
    <main className="preview-layout">
      <iframe ref={mirrorFrameUrl} className="phone-frame" title="Decivino" src={location.href} />
      <div id={PANEL_SLOT_ID} />
    </main>,
  );
}
