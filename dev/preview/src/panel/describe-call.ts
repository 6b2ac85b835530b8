import type { DeviceCall } from "../device/fake-device";

export type CallDescription = { title: string; detail?: string; url?: string };

/** Returns `null` for a call that would not leave the app on a phone. */
export function describeCall(call: DeviceCall): CallDescription | null {
  switch (call.type) {
    case "addCalendarEntry": {
      const { title, startsAt, endsAt, timeZone } = call;
      const formatter = new Intl.DateTimeFormat("en-GB", {
        dateStyle: "medium",
        timeStyle: "short",
        timeZone,
      });
      const period = formatter.formatRange(new Date(startsAt), new Date(endsAt));
      return { title: `Calendar: ${title}`, detail: `${period} (${timeZone})\n${call.location}` };
    }
    case "openDialer":
      return { title: "Dialer", detail: call.phoneNumber };
    case "openDirections":
      return { title: "Maps", detail: `${call.name} (${call.lat}, ${call.lng})` };
    case "openUrl":
      return { title: "Link", url: call.url };
    case "openSettings":
      return { title: "Settings", detail: "Change permissions in the developer panel." };
    case "shareMessage":
      return { title: "Share sheet", detail: call.text, url: call.url };
    case "shareFile":
      return { title: "Share sheet", detail: `Downloaded ${call.name} (${call.byteCount} bytes)` };
    case "reportError":
      return { title: "Crash report", detail: call.message };
    default:
      return null;
  }
}
