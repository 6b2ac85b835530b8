import type { Language } from "@decivino/validators";
import type { LaunchOptions } from "../support/app-driver";
import type { Account, TestBackend, TestLogin } from "../support/test-backend";
import type { SceneDriver } from "./scene-driver";

export type StepContext = { backend: TestBackend; driver: SceneDriver; language: Language };
export type Step = (context: StepContext) => Promise<unknown>;

/** One launch of the app, or one visit to the public pages, and the scenes reached from it. */
export type Flow = Omit<LaunchOptions, "login"> & {
  /** `:venue`, `:wine`, `:event` and `:cancelledEvent` are replaced with IDs from `venueName`. */
  path: string;
  venueName?: string;
  login?: TestLogin | ((backend: TestBackend) => Promise<Account>);
  isPublicPage?: boolean;
  /** The steps that lead to each scene from the previous one. */
  scenes: Record<string, Step[]>;
};

async function resolvePath(path: string, venueName: string, backend: TestBackend) {
  const { id, wines, events } = await backend.getVenueByName(venueName);
  const idsByName: Record<string, string | undefined> = {
    venue: id,
    wine: wines.sort((first, second) => second.ratingCount - first.ratingCount)[0]?.id,
    event: events.find(({ status }) => status === "scheduled")?.id,
    cancelledEvent: events.find(({ status }) => status === "cancelled")?.id,
  };
  return path.replaceAll(/:(\w+)/g, (parameter, name: string) => {
    const recordId = idsByName[name];
    if (!recordId) throw new Error(`venue ${venueName} has no record for ${parameter} in ${path}`);
    return recordId;
  });
}

/** Yields each scene's name while the app shows that scene. */
export async function* visitScenes(
  { path, venueName = "Třetí deci", login, isPublicPage, scenes, ...options }: Flow,
  context: StepContext,
) {
  const { backend, driver, language } = context;
  const account = typeof login === "function" ? await login(backend) : login;
  const resolvedPath = await resolvePath(path, venueName, backend);
  await driver.installApp(resolvedPath, { ...options, language, login: account });
  await driver.waitForIdle();

  for (const [sceneName, steps] of Object.entries(scenes)) {
    for (const runStep of steps) {
      await runStep(context);
      await driver.waitForIdle();
    }
    if (!sceneName.endsWith("-loading")) await driver.waitForContent();
    yield sceneName;
  }
}
