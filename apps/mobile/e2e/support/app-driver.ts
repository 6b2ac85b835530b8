import type {
  DeviceCall,
  FakeDevice,
  FakeDeviceState,
  NetworkMode,
} from "@decivino/dev-preview/src/device/fake-device";
import type { FileChooser, Locator, Page } from "@playwright/test";
import { createStorageEntries, type InstallationOptions } from "./app-storage";
import type { Account, TestBackend, TestLogin } from "./test-backend";

/** Set on `window` by the preview; valid only inside `page.evaluate`. */
declare const fakeDevice: FakeDevice;

export type LaunchOptions = InstallationOptions & { login?: TestLogin | Account };
export type AppDriver = ReturnType<typeof createAppDriver>;

export function createAppDriver(page: Page, backend: TestBackend, previewOrigin: string) {
  function updateDevice(changes: Partial<FakeDeviceState>) {
    return page.evaluate((state) => fakeDevice.setState(state), changes);
  }

  return {
    page,
    updateDevice,

    /** Starts a new installation at `path`. `page.reload` and `page.goto` restart it with its data. */
    async openPath(path: string, { login, ...options }: LaunchOptions = {}) {
      const account = typeof login === "string" ? await backend.signIn(login) : login;
      const localStorage = createStorageEntries(options, backend.url, account?.session);
      await page.goto("about:blank");
      await page
        .context()
        .setStorageState({ cookies: [], origins: [{ origin: previewOrigin, localStorage }] });
      await page.goto(previewOrigin + path);
    },

    setNetworkMode: (networkMode: NetworkMode) => updateDevice({ networkMode }),

    /** For a tap that starts the app, pass `tappedEventId` to `openPath`. */
    tapNotification: ({ eventId }: { eventId: string }) => updateDevice({ tappedEventId: eventId }),

    async getCalls<Type extends DeviceCall["type"]>(type: Type) {
      const calls = await page.evaluate(() => fakeDevice.getState().calls);
      return calls.filter(
        (call): call is Extract<DeviceCall, { type: Type }> => call.type === type,
      );
    },

    /** Presses `control` and answers the file picker that it opens. */
    async pickFile(control: Locator, file: Parameters<FileChooser["setFiles"]>[0]) {
      const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()]);
      await fileChooser.setFiles(file);
    },
  };
}
