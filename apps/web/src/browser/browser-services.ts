import { noop } from "@tanstack/react-query";
import type {
  DeviceServices,
  NetworkMonitor,
  PushGateway,
  SavePushToken,
} from "@/device/device-services";
import { i18n } from "@/runtime/i18n";
import { copyText } from "./clipboard";
import { downloadFile, filePicker } from "./files";
import { locationService } from "./location-service";

/** A web page opens in a new tab, so that the console keeps its unsaved input. */
function openUrl(url: string): Promise<void> {
  window.open(url, url.startsWith("http") ? "_blank" : "_self", "noopener");
  return Promise.resolve();
}

const network: NetworkMonitor = {
  subscribeToConnection(listener) {
    const subscription = new AbortController();
    for (const type of ["online", "offline"]) {
      addEventListener(type, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

/** Notifications reach phones only. */
function createPushGateway(register: SavePushToken): PushGateway {
  return {
    register,
    getPermissionStatus: () => Promise.resolve("denied"),
    requestPermission: () => Promise.resolve("denied"),
    getDeviceToken: () => Promise.resolve(null),
    invalidateDeviceToken: () => Promise.resolve(),
    subscribeToTokenChanges: () => noop,
    subscribeToTaps: () => noop,
  };
}

export const browserServices: DeviceServices = {
  backendUrl: location.origin,
  fetch: (url, init) => fetch(url, init),
  MapView: null,
  location: locationService,
  filePicker,
  network,
  createPushGateway,
  links: {
    openUrl,
    openDialer: (phoneNumber) => openUrl(`tel:${phoneNumber}`),
    openDirections: ({ lat, lng }) =>
      openUrl(`https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`),
    openSettings: () => Promise.reject(new Error("a page cannot open the browser's settings")),
  },
  sharing: {
    shareMessage: ({ url }) => copyText(url, i18n.t("browser.linkCopied")),
    shareFile: (file) => Promise.resolve(downloadFile(file)),
  },
  calendar: { addEntry: () => Promise.resolve("unavailable") },
  haptics: { playSelection: noop, playSuccess: noop },
  crashReporter: { reportError: (error) => reportError(error) },
};
