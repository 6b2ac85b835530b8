import type { Language } from "@decivino/validators";
import type { Page } from "@playwright/test";
import type { AppDriver, LaunchOptions } from "../support/app-driver";
import type { Account, TestBackend, TestLogin } from "../support/test-backend";

export type StepContext = { app: AppDriver; backend: TestBackend; language: Language; page: Page };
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
    wine: wines.toSorted((first, second) => second.ratingCount - first.ratingCount)[0]?.id,
    event: events.find(({ status }) => status === "scheduled")?.id,
    cancelledEvent: events.find(({ status }) => status === "cancelled")?.id,
  };
  return path.replaceAll(/:(\w+)/g, (parameter, name: string) => {
    const recordId = idsByName[name];
    if (!recordId) throw new Error(`venue ${venueName} has no record for ${parameter} in ${path}`);
    return recordId;
  });
}

export async function launchFlow(
  { path, venueName = "Třetí deci", login, isPublicPage, ...options }: Omit<Flow, "scenes">,
  { app, backend, language, page }: StepContext,
) {
  const account = typeof login === "function" ? await login(backend) : login;
  const resolvedPath = await resolvePath(path, venueName, backend);
  if (isPublicPage) await page.goto(`${backend.url}${resolvedPath}?lang=${language}`);
  else await app.openPath(resolvedPath, { ...options, language, login: account });
}
