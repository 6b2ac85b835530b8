import type { DeviceServices, PickedFile, SharedFile } from "@/device/device-services";
import { recordCall, type DeviceCall, type FakeDevice, type FileKind } from "./fake-device";
import { createFakeFetch, createFakeNetworkMonitor } from "./fake-network";
import { createFakePermission } from "./fake-permissions";
import { createFakePushGateway } from "./fake-push-gateway";

/** What the host, a browser or Jest, supplies. This directory itself uses no DOM. */
type HostServices = Pick<DeviceServices, "backendUrl" | "fetch" | "MapView"> & {
  pickFile: (kind: FileKind) => Promise<PickedFile | null>;
  saveFile: (file: SharedFile) => void;
};

export function createFakeServices(device: FakeDevice, host: HostServices): DeviceServices {
  const calendarPermission = createFakePermission(device, "calendar");

  function recordAsyncCall(call: DeviceCall): Promise<void> {
    recordCall(device, call);
    return Promise.resolve();
  }

  function pickFile(kind: FileKind): Promise<PickedFile | null> {
    recordCall(device, { type: "pickFile", kind });
    return host.pickFile(kind);
  }

  return {
    backendUrl: host.backendUrl,
    MapView: host.MapView,
    fetch: createFakeFetch(device, host.fetch),
    network: createFakeNetworkMonitor(device),
    createPushGateway: (saveToken) => createFakePushGateway(device, saveToken),
    location: {
      ...createFakePermission(device, "location"),
      getPosition: () => {
        recordCall(device, { type: "getPosition" });
        const { position, permissionStatuses } = device.getState();
        if (permissionStatuses.location !== "granted" || position === "unavailable")
          return Promise.resolve(null);
        return position === "hang" ? new Promise(() => {}) : Promise.resolve(position);
      },
    },
    calendar: {
      addEntry: async (entry) => {
        if ((await calendarPermission.requestPermission()) !== "granted") return "denied";
        recordCall(device, {
          type: "addCalendarEntry",
          ...entry,
          startsAt: entry.startsAt.toISOString(),
          endsAt: entry.endsAt.toISOString(),
        });
        return "added";
      },
    },
    links: {
      openDialer: (phoneNumber) => recordAsyncCall({ type: "openDialer", phoneNumber }),
      openDirections: ({ name, lat, lng }) =>
        recordAsyncCall({ type: "openDirections", name, lat, lng }),
      openUrl: (url) => recordAsyncCall({ type: "openUrl", url }),
      openSettings: () => recordAsyncCall({ type: "openSettings" }),
    },
    sharing: {
      shareMessage: (message) => recordAsyncCall({ type: "shareMessage", ...message }),
      shareFile: (file) => {
        host.saveFile(file);
        const { bytes, ...metadata } = file;
        return recordAsyncCall({ type: "shareFile", ...metadata, byteCount: bytes.length });
      },
    },
    haptics: {
      playSelection: () => recordCall(device, { type: "playHaptics", pattern: "selection" }),
      playSuccess: () => recordCall(device, { type: "playHaptics", pattern: "success" }),
    },
    filePicker: {
      pickPhoto: () => pickFile("photo"),
      pickSpreadsheet: () => pickFile("spreadsheet"),
    },
    crashReporter: {
      reportError: (error) => {
        console.error("Crash report:", error);
        recordCall(device, { type: "reportError", message: String(error) });
      },
    },
  };
}
