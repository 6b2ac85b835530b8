import type { Language } from "@decivino/validators";
import type { Page, Request } from "@playwright/test";
import { test as baseTest, expect } from "../support/fixtures";
import { launchFlow, type Flow } from "./flow";

/** Most sample venues are open at this hour. */
const EVENING_HOUR_UTC = 18;
const SUSPENDED_TIMEOUT_MS = 4000;

type Fixtures = {
  language: Language;
  /** Yields each scene's name while the page shows that scene. */
  visitScenes: (flow: Flow) => AsyncGenerator<string>;
};

/** Runs in the page. A toast or a hanging request then lasts for every variant of its scene. */
function suspendTimeouts(minimumDelayMs: number) {
  window.setTimeout = new Proxy(window.setTimeout, {
    apply: (target, _receiver, parameters) =>
      parameters[1] >= minimumDelayMs ? 0 : Reflect.apply(target, window, parameters),
  });
}

function trackPendingRequests(page: Page) {
  const requests = new Set<Request>();
  page.on("request", (request) => {
    if (request.isNavigationRequest()) requests.clear();
    requests.add(request);
  });
  page.on("requestfinished", (request) => requests.delete(request));
  page.on("requestfailed", (request) => requests.delete(request));
  return requests;
}

export const test = baseTest.extend<Fixtures>({
  language: ["en", { option: true }],

  page: async ({ page }, runTest) => {
    await page.clock.setSystemTime(new Date().setUTCHours(EVENING_HOUR_UTC, 0, 0, 0));
    await page.context().addInitScript(suspendTimeouts, SUSPENDED_TIMEOUT_MS);
    await runTest(page);
  },

  visitScenes: async ({ app, backend, language, page }, runTest) => {
    const context = { app, backend, language, page };
    const pendingRequests = trackPendingRequests(page);

    async function waitForIdle() {
      await expect(page.locator("body")).toContainText(/\S/, { useInnerText: true });
      await expect.poll(() => [...pendingRequests].map((request) => request.url())).toEqual([]);
    }

    await runTest(async function* ({ scenes, ...launchOptions }) {
      await launchFlow(launchOptions, context);
      await waitForIdle();
      for (const [sceneName, steps] of Object.entries(scenes)) {
        for (const runStep of steps) {
          await runStep(context);
          await waitForIdle();
        }
        if (!sceneName.endsWith("-loading"))
          await expect(page.getByRole("progressbar"), sceneName).toHaveCount(0);
        // A phone has no hover state.
        await page.mouse.move(-1, -1);
        yield sceneName;
      }
    });
  },
});
