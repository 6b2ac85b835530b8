import { DEVICE_STORAGE_KEY } from "@decivino/dev-preview/src/browser/preview-storage";
import { createFakeDevice, type FakeDevice } from "@decivino/dev-preview/src/device/fake-device";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ControlSelector, SceneDriver } from "../../screenshots/scene-driver";
import { createStorageEntries } from "../../support/app-storage";
import type { TestBackend } from "../../support/test-backend";
import { waitForValue } from "../../support/wait-for-value";
import { getAccessibleName, getRole, getText, listTopLayerNodes } from "../engine/accessibility";
import { listNodes, type HostNode } from "../engine/host-tree";
import { MAP_TEST_ID } from "./MapView";
import { startNativeApp, type NativeApp } from "./native-app";

export type NativeDriver = ReturnType<typeof createNativeDriver>;

function findNode(scope: HostNode, role: string, name: RegExp) {
  return listTopLayerNodes(scope).find(
    (node) => getRole(node) === role && name.test(getAccessibleName(node)),
  );
}

export function createNativeDriver(backend: TestBackend) {
  let app: NativeApp;
  let device: FakeDevice;
  let hasFocusedInput = false;

  async function waitForTree<Value>(description: string, readValue: (root: HostNode) => Value) {
    try {
      return await waitForValue(description, async () => {
        const crash = device.getState().calls.find(({ type }) => type === "reportError");
        if (crash) throw new Error(`the app reported ${crash.message}`);
        return readValue(await app.window.readTree());
      });
    } catch (error) {
      error.message += `\nThe screen shows: ${getAccessibleName(await app.window.readTree())}`;
      throw error;
    }
  }

  async function pressControl({ role, name, radioGroupName }: ControlSelector) {
    const control = await waitForTree(`an enabled ${role} named ${name}`, (root) => {
      const scope = radioGroupName ? findNode(root, "radiogroup", radioGroupName) : root;
      const node = scope && findNode(scope, role, name);
      return !node?.props.accessibilityState?.disabled && node;
    });
    hasFocusedInput = control.type === "TextInput";
    const { onFocus, onClick, onPress } = control.props;
    (hasFocusedInput ? onFocus : (onClick ?? onPress))?.({ nativeEvent: {} });
    return control;
  }

  const sceneDriver: SceneDriver = {
    pressControl,

    async installApp(path, { login, ...options }) {
      const account = typeof login === "string" ? await backend.signIn(login) : login;
      const entries = createStorageEntries(options, backend.url, account?.session);
      await AsyncStorage.clear();
      await AsyncStorage.multiSet(entries.map(({ name, value }) => [name, value]));
      device = createFakeDevice(JSON.parse((await AsyncStorage.getItem(DEVICE_STORAGE_KEY))!));
      app = startNativeApp(path, device, backend.url);
    },

    async restartApp(path = app.state.pathname) {
      await app.stop();
      hasFocusedInput = false;
      app = startNativeApp(path, device, backend.url);
    },

    updateDevice: async (changes) => device.setState(changes),

    async pressMapPin() {
      const pressPin = await waitForTree("an unselected map pin", (root) => {
        const map = listNodes(root).find(({ props }) => props.testID === MAP_TEST_ID)?.props;
        const pin = map?.markers.findLast(
          (marker) => marker.venueCount === 1 && !marker.isSelected,
        );
        return pin && (() => map.onMarkerPress(pin.id));
      });
      pressPin();
    },

    fillField: async (selector, text) => (await pressControl(selector)).props.onChangeText(text),

    pickFile(selector, file) {
      app.state.pickedFile = file;
      return pressControl(selector);
    },

    waitForText: (pattern, state) =>
      waitForTree(`text ${pattern} to be ${state}`, (root) => {
        const isVisible = listNodes(root).some((node) => pattern.test(getText(node)));
        return isVisible === (state === "visible");
      }),

    waitForIdle: () =>
      waitForTree("the app to be idle", async (root) => {
        if (app.state.pendingRequestCount > 0 || getAccessibleName(root) === "") return false;
        // Some content appears only after `onLayout`, and a response can start another request.
        await app.window.layOutTree();
        return app.state.pendingRequestCount === 0;
      }),

    waitForContent: () =>
      waitForTree("the loading indicators to disappear", (root) =>
        listNodes(root).every((node) => node.isHidden || getRole(node) !== "progressbar"),
      ),
  };

  return {
    ...sceneDriver,
    getApp: () => app,

    /** A search field that reacts to focus shows another scene while the keyboard is open. */
    async canOpenKeyboard() {
      return listTopLayerNodes(await app.window.readTree()).some(
        ({ type, props }) =>
          type === "TextInput" &&
          (hasFocusedInput || props.autoFocus || props.role !== "searchbox" || !props.onFocus),
      );
    },
  };
}
