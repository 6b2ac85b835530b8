// Installs the mocks that the router needs.
import "expo-router/testing-library";
import { nodeFetch } from "@/__tests__/setup/node-fetch";
import { getSceneTimeMs, suspendLongTimeouts } from "../../screenshots/scene-clock";
import { FlashList as mockFlashList } from "./FlashList";
import { createResettableStore as mockCreateStore } from "./resettable-stores";

jest.mock("@shopify/flash-list", () => ({ FlashList: mockFlashList }));
jest.mock("expo-crypto", () => {
  const { hash, randomUUID } = jest.requireActual("node:crypto");
  return { ...jest.requireActual("expo-crypto"), randomUUID, digestStringAsync: hash };
});
jest.mock("zustand", () => ({
  ...jest.requireActual("zustand"),
  create: mockCreateStore,
}));

// Each export of react-native is a getter that calls `require`, which is slow under Jest.
const reactNative = jest.requireActual("react-native");
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}

// Loading a module can block this process until the server has closed a kept-alive connection.
globalThis.fetch = (url, init) => {
  const headers = new Headers(init?.headers);
  headers.set("Connection", "close");
  return nodeFetch(url, { ...init, headers });
};

// Only the date is fake, because the backend answers in real time.
jest.useFakeTimers({
  now: getSceneTimeMs(),
  advanceTimers: true,
  doNotFake: [
    "cancelAnimationFrame",
    "clearImmediate",
    "clearInterval",
    "clearTimeout",
    "hrtime",
    "nextTick",
    "performance",
    "queueMicrotask",
    "requestAnimationFrame",
    "setImmediate",
    "setInterval",
    "setTimeout",
  ],
});
suspendLongTimeouts();
