import { createDevClient } from "@decivino/dev-server/dev-client";
import { createRoot } from "react-dom/client";
import type { FakeDevice } from "../device/fake-device";
import { findPanelSlot } from "../frame/phone-frame";
import { CallBanner } from "./CallBanner";
import { DeveloperPanel } from "./DeveloperPanel";
import "./panel.css";
import { PanelDrawer } from "./PanelDrawer";

/** Renders the panel from the app's window, so that it shares the app's stores in either layout. */
export function mountPanel(device: FakeDevice, backendUrl: string): void {
  const panel = <DeveloperPanel device={device} devClient={createDevClient(backendUrl)} />;
  const slot = findPanelSlot();
  if (slot) {
    const container = slot.ownerDocument.createElement("div");
    slot.replaceChildren(container);
    createRoot(container).render(panel);
  }
  createRoot(document.body.appendChild(document.createElement("div"))).render(
    <>
      <CallBanner device={device} />
      {!slot && <PanelDrawer>{panel}</PanelDrawer>}
    </>,
  );
}
