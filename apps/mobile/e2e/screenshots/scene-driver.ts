import type { FakeDeviceState } from "@decivino/dev-preview/src/device/fake-device";
import type { Page } from "@playwright/test";
import type { LaunchOptions } from "../support/app-driver";

export type Role = Parameters<Page["getByRole"]>[0];
/** Selects the first match in the topmost sheet, or on the screen when no sheet is open. */
export type ControlSelector = { role: Role; name: RegExp; radioGroupName?: RegExp };
export type TextState = "visible" | "hidden";
export type SceneFile = { name: string; mimeType: string; buffer: Buffer };

/** Operates the app: in a browser for screenshots, and on a native host tree for the layout check. */
export type SceneDriver = {
  installApp: (path: string, options: LaunchOptions) => Promise<unknown>;
  /** Keeps the stored data. `path` defaults to the current one. */
  restartApp: (path?: string) => Promise<unknown>;
  updateDevice: (changes: Partial<FakeDeviceState>) => Promise<unknown>;
  pressControl: (selector: ControlSelector) => Promise<unknown>;
  pressMapPin: () => Promise<unknown>;
  fillField: (selector: ControlSelector, text: string) => Promise<unknown>;
  /** Presses a control and answers the file picker that it opens. */
  pickFile: (selector: ControlSelector, file: SceneFile) => Promise<unknown>;
  waitForText: (pattern: RegExp, state: TextState) => Promise<unknown>;
  /** Resolves once the app shows text and has no request in flight. */
  waitForIdle: () => Promise<unknown>;
  /** Resolves once no loading indicator is visible. */
  waitForContent: () => Promise<unknown>;
};
