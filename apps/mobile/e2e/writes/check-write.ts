import { PATH_PARAMETER_PATTERN, type Endpoint } from "@decivino/common";
import { useToastStore } from "@/stores/toast-store";
import { createNativeDriver, type NativeDriver } from "../layout/driver/native-driver";
import { getAccessibleName, getRole, listTopLayerNodes } from "../layout/engine/accessibility";
import { listAncestors } from "../layout/engine/host-tree";
import { visitScenes, type Step } from "../screenshots/flow";
import type { ControlSelector } from "../screenshots/scene-driver";
import { goOffline, setNetworkMode, waitForText } from "../screenshots/steps";
import type { TestBackend } from "../support/test-backend";
import { waitForValue } from "../support/wait-for-value";
import type { WriteCase } from "./write-case";

const UNREACHABLE_PATTERN = /Decivino can’t be reached/;

/** Lets the backend apply each request to `endpoint`, but withholds its response. */
function holdResponses({ method, path }: Endpoint) {
  const pathPattern = new RegExp(`^${path.replace(PATH_PARAMETER_PATTERN, "[\\da-f-]{36}")}$`);
  const originalFetch = globalThis.fetch;
  const heldResponses: { status: number; reject: (error: Error) => void }[] = [];
  let requestCount = 0;

  globalThis.fetch = async (url, init) => {
    const isHeld = init?.method === method.toUpperCase() && pathPattern.test(new URL(url).pathname);
    if (!isHeld) return originalFetch(url, init);
    requestCount += 1;
    const { status } = await originalFetch(url, init);
    return new Promise((_resolve, reject) => heldResponses.push({ status, reject }));
  };

  return {
    async waitForStatuses() {
      await waitForValue(
        `a response to ${method} ${path}`,
        () => requestCount > 0 && heldResponses.length === requestCount,
      );
      return heldResponses.map(({ status }) => status);
    },
    dropResponses() {
      globalThis.fetch = originalFetch;
      for (const { reject } of heldResponses) reject(new TypeError("the connection was reset"));
    },
  };
}

/** Presses a button again if it is still there and enabled. On a switch, a second tap is a new write. */
async function pressTwice(driver: NativeDriver, selector: ControlSelector) {
  const firstNode = await driver.pressControl(selector);
  const secondNode = listTopLayerNodes(await driver.getApp().window.readTree()).find(
    (node) =>
      getRole(node) === "button" &&
      getAccessibleName(node) === getAccessibleName(firstNode) &&
      listAncestors(node).length === listAncestors(firstNode).length,
  );
  if (secondNode && !secondNode.props.accessibilityState?.disabled)
    await driver.pressControl(selector);
}

/**
 * Repeats the tap that writes and loses its response. The app must send one request, confirm
 * nothing, report the failure, and end with `expectedState` stored.
 */
export async function checkWrite(writeCase: WriteCase, backend: TestBackend) {
  const { endpoint, steps, recoverySteps, readState, expectedState, ...caseOptions } = writeCase;
  const { login, failureText = UNREACHABLE_PATTERN, ...flow } = caseOptions;
  const driver = createNativeDriver(backend);
  const account = await (typeof login === "string" ? backend.signIn(login) : login?.(backend));
  const venue = await backend.getVenueByName(flow.venueName ?? "Třetí deci");

  const submitWithoutResponse: Step = async (context) => {
    const { waitForStatuses, dropResponses } = holdResponses(endpoint);
    const toastMessages: string[] = [];
    const unsubscribe = useToastStore.subscribe(
      ({ toast }) => toast && toastMessages.push(toast.message),
    );
    const pressControl = (selector: ControlSelector) => pressTwice(driver, selector);
    try {
      await steps.at(-1)!({ ...context, driver: { ...driver, pressControl } });
      expect((await waitForStatuses()).map((status) => status < 300 || status)).toEqual([true]);
    } finally {
      dropResponses();
    }
    await driver.waitForIdle();
    unsubscribe();
    if (failureText === null) return;
    await waitForText(failureText)(context);
    expect(toastMessages.filter((message) => !UNREACHABLE_PATTERN.test(message))).toEqual([]);
  };

  const scene = [
    ...steps.slice(0, -1),
    submitWithoutResponse,
    // A reconnection is quicker than the next health check.
    goOffline,
    setNetworkMode("online"),
    waitForText("common.offlineBanner", "hidden"),
    ...recoverySteps,
  ];
  try {
    await visitScenes(
      { ...flow, login: account && (async () => account), scenes: { scene } },
      { backend, driver, language: "en" },
    ).next();
  } finally {
    await driver.getApp()?.stop();
  }

  const state = await readState({ backend, account: account!, venue });
  expect({ state }).toMatchObject({ state: expectedState });
}
