import { test as baseTest, expect, type Page } from "@playwright/test";
import { createAppDriver, type AppDriver } from "./app-driver";
import { collectConsoleProblems } from "./console-problems";
import { connectTestBackend, type TestBackend } from "./test-backend";

export { POSITION_PRESETS } from "@decivino/dev-preview/src/device/position-presets";
export { expectAccessiblePage } from "./accessibility";
export { expect };

type Fixtures = {
  /** `test.use({ hasSampleData: false })` starts from an empty database. */
  hasSampleData: boolean;
  /** The real backend, on a PostgreSQL database that only this test uses. */
  backend: TestBackend;
  /** The app in `page`. */
  app: AppDriver;
  /** The app on another phone: a separate browser context with the same backend. */
  secondApp: AppDriver;
};

const TEST_HOST_URL = process.env.TEST_HOST_URL;
const PREVIEW_URL = process.env.PREVIEW_URL || TEST_HOST_URL;

async function provideApp(
  page: Page,
  backend: TestBackend,
  runTest: (app: AppDriver) => Promise<void>,
) {
  const consoleProblems = collectConsoleProblems(page.context());
  await runTest(createAppDriver(page, backend, new URL(PREVIEW_URL!).origin));
  expect(consoleProblems, "console errors and warnings").toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  hasSampleData: [true, { option: true }],
  baseURL: PREVIEW_URL,

  backend: async ({ hasSampleData, request }, runTest) => {
    const response = await request.post(`${TEST_HOST_URL}/test-backends`, {
      data: { hasSampleData },
      failOnStatusCode: true,
      timeout: 0,
    });
    const { id, url, databaseUrl } = await response.json();
    await runTest(connectTestBackend({ url, databaseUrl }));
    await request.delete(`${TEST_HOST_URL}/test-backends/${id}`, {
      failOnStatusCode: true,
      timeout: 0,
    });
  },

  app: ({ backend, page }, runTest) => provideApp(page, backend, runTest),

  secondApp: async ({ backend, browser }, runTest) => {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), backend, runTest).finally(() => context.close());
  },
});
