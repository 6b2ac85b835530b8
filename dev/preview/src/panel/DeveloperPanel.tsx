import type { DevClient } from "@decivino/dev-server/dev-client";
import type { ReactElement } from "react";
import type { FakeDevice } from "../device/fake-device";
import { CallsSection } from "./CallsSection";
import { DeviceSection } from "./DeviceSection";
import { LoginsSection } from "./LoginsSection";
import { MailboxSection } from "./MailboxSection";
import { NotificationsSection } from "./NotificationsSection";
import { PermissionsSection } from "./PermissionsSection";
import { useRecordedMessages } from "./use-recorded-messages";

type DeveloperPanelProps = { device: FakeDevice; devClient: DevClient };

function reinstallApp(): void {
  localStorage.clear();
  location.replace("/");
}

export function DeveloperPanel({ device, devClient }: DeveloperPanelProps): ReactElement {
  const { mail, notifications, isServerReachable } = useRecordedMessages(devClient);

  return (
    <aside className="panel" aria-label="Developer panel" lang="en">
      <header>
        <div>
          <h1>Decivino preview</h1>
          <p>The real app and backend, with sample venues and a simulated phone.</p>
        </div>
        <button className="panel-button" onClick={reinstallApp}>
          Reinstall app
        </button>
      </header>
      {!isServerReachable && (
        <p role="alert">The development server is not answering. Start it with “npm run dev”.</p>
      )}
      <div className="panel-columns">
        <div>
          <LoginsSection devClient={devClient} />
          <DeviceSection device={device} />
          <PermissionsSection device={device} />
        </div>
        <div>
          <MailboxSection mail={mail} />
          <NotificationsSection device={device} notifications={notifications} />
          <CallsSection
            device={device}
            title="Calendar"
            types={["addCalendarEntry"]}
            emptyText="Open an event and tap “Add to calendar”."
          />
          <CallsSection
            device={device}
            title="Dialer, maps and sharing"
            types={[
              "openDialer",
              "openDirections",
              "openUrl",
              "openSettings",
              "shareMessage",
              "shareFile",
            ]}
            emptyText="Open a venue and tap “Call”, “Navigate” or “Share”."
          />
        </div>
      </div>
    </aside>
  );
}
