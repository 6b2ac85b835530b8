import type { Language } from "@decivino/validators";
import { test as baseTest } from "../support/fixtures";
import { createBrowserDriver, createPublicPageDriver } from "./browser-driver";
import { visitScenes, type Flow } from "./flow";
import { getSceneTimeMs, suspendLongTimeouts } from "./scene-clock";

type Fixtures = {
  language: Language;
  visitScenes: (flow: Flow) => AsyncGenerator<string>;
};

export const test = baseTest.extend<Fixtures>({
  language: ["en", { option: true }],

  page: async ({ page }, runTest) => {
    await page.clock.setSystemTime(getSceneTimeMs());
    await page.context().addInitScript(suspendLongTimeouts);
    await runTest(page);
  },

  visitScenes: ({ app, backend, language }, runTest) =>
    runTest((flow) => {
      const driver = flow.isPublicPage
        ? createPublicPageDriver(app, backend.url)
        : createBrowserDriver(app);
      return visitScenes(flow, { backend, driver, language });
    }),
});
