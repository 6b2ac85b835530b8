import type { Page } from "@playwright/test";
import { collectConsoleProblems } from "../../mobile/e2e/support/console-problems";
import { expect, test as backendTest } from "../../mobile/e2e/support/fixtures";
import type { Account } from "../../mobile/e2e/support/test-backend";

export { expect, expectAccessiblePage } from "../../mobile/e2e/support/fixtures";
export { completeSignIn } from "../../mobile/e2e/support/sign-in";

/** Chromium logs each policy violation as an error, so a violation fails the test. */
export const test = backendTest.extend({
  baseURL: ({ backend }, runTest) => runTest(backend.url),
  context: async ({ context, backend }, runTest) => {
    const consoleProblems = collectConsoleProblems(context);
    const requestedOrigins = new Set<string>();
    context.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
    await runTest(context);
    expect(consoleProblems, "console errors and warnings").toEqual([]);
    expect([...requestedOrigins]).toEqual([backend.url]);
  },
});

export async function openConsole(page: Page, { session }: Account, path: string) {
  await page.goto("/legal/contact");
  await page.evaluate(
    (value) => sessionStorage.setItem("decivino:session", value),
    JSON.stringify({ state: { session }, version: 1 }),
  );
  await page.goto(`/console${path}`);
}
