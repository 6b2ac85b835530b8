import type { RecordedMessages } from "@decivino/dev-server/dev-client";
import type { ReactElement } from "react";
import type { FakeDevice } from "../device/fake-device";
import { LogSection } from "./LogSection";

type NotificationsSectionProps = Pick<RecordedMessages, "notifications"> & { device: FakeDevice };

export function NotificationsSection({
  device,
  notifications,
}: NotificationsSectionProps): ReactElement {
  return (
    <LogSection
      title="Notifications"
      emptyText="Subscribe to a venue, then publish an event as its operator."
    >
      {notifications.map(({ title, body, eventId, userIds }, index) => (
        <button
          key={index}
          className="panel-entry"
          onClick={() => device.setState({ tappedEventId: eventId })}
        >
          {title}
          <small>{body}</small>
          <small>Recipients: {userIds.length} · Click to open in the app</small>
        </button>
      ))}
    </LogSection>
  );
}
