import { createFakeDevice, type FakeDevice, type FakeDeviceState } from "../device/fake-device";

export const OPTIONS_STORAGE_KEY = "preview:options";
export const DEVICE_STORAGE_KEY = "preview:device";

export type PreviewOptions = { backendUrl: string; hasPanel: boolean };

function readStoredFields<Value>(key: string): Partial<Value> {
  return JSON.parse(localStorage.getItem(key) ?? "{}") as Partial<Value>;
}

/** Browser tests store their own options, so that one export serves a separate backend per test. */
export function readPreviewOptions(): PreviewOptions {
  const { backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL, hasPanel = true } =
    readStoredFields<PreviewOptions>(OPTIONS_STORAGE_KEY);
  if (!backendUrl)
    throw new Error("EXPO_PUBLIC_BACKEND_URL is not set: start the preview with `npm run dev`");
  return { backendUrl, hasPanel };
}

/** Returns a device that survives a reload. Tests and the console reach it as `window.fakeDevice`. */
export function restoreFakeDevice(): FakeDevice {
  const fakeDevice = createFakeDevice(readStoredFields<FakeDeviceState>(DEVICE_STORAGE_KEY));
  fakeDevice.subscribe((state) => localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state)));
  Object.assign(window, { fakeDevice });
  return fakeDevice;
}
