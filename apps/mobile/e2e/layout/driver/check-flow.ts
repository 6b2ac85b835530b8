import { languageSchema } from "@decivino/validators";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { visitScenes, type Flow } from "../../screenshots/flow";
import { connectTestBackend, type TestBackend } from "../../support/test-backend";
import { findLayoutFaults } from "../engine/layout-faults";
import { VARIANTS } from "../engine/variants";
import { createNativeDriver, type NativeDriver } from "./native-driver";

/** Polish has the longest texts. */
const LANGUAGE = languageSchema.parse(process.env.LAYOUT_LANGUAGE ?? "pl");
const BACKENDS_URL = `${process.env.TEST_HOST_URL}/test-backends`;

/** Calls `runTest` with the real backend, on a database of its own. */
export async function runWithBackend<Result>(
  options: { hasSampleData: boolean },
  runTest: (backend: TestBackend) => Promise<Result>,
) {
  const response = await fetch(BACKENDS_URL, { method: "POST", body: JSON.stringify(options) });
  const { id, ...addresses } = await response.json();
  return runTest(connectTestBackend(addresses)).finally(() =>
    fetch(`${BACKENDS_URL}/${id}`, { method: "DELETE" }),
  );
}

/** Lays the current scene out in each variant. Returns a line for each fault, with its first variant. */
async function checkScene(sceneName: string, driver: NativeDriver) {
  const canOpenKeyboard = await driver.canOpenKeyboard();
  const linesByFault = new Map<string, string>();
  // The reverse order leaves the keyboard closed for the next step.
  for (const variant of VARIANTS.toReversed()) {
    if (variant.keyboardHeight > 0 && !canOpenKeyboard) continue;
    const root = await driver.getApp().window.layOutTree(variant);
    for (const { kind, subject, measurement } of findLayoutFaults(root, variant))
      linesByFault.set(
        kind + subject,
        `${sceneName} at ${variant.name}: ${kind}, ${measurement}: ${subject}`,
      );
  }
  return [...linesByFault.values()];
}

/** Replays `flow`. Returns its layout faults, and the routes and sheets that its scenes show. */
export async function checkFlow(flow: Flow, backend: TestBackend) {
  const driver = createNativeDriver(backend);
  const faults: string[] = [];
  const segmentLists: string[][] = [];
  const sheetOwnerNames: string[] = [];
  try {
    for await (const sceneName of visitScenes(flow, { backend, driver, language: LANGUAGE })) {
      faults.push(...(await checkScene(sceneName, driver)));
      segmentLists.push(driver.getApp().state.segments);
      sheetOwnerNames.push(...driver.getApp().window.listAncestorNames(BottomSheet));
    }
  } finally {
    await driver.getApp()?.stop();
  }
  return { faults, segmentLists, sheetOwnerNames };
}
