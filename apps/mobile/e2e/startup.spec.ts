import { SourceMap, type SourceMapping } from "node:module";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";

const MANAGEMENT_MODULE_PATTERN = /operator|admin|team|(venue|wine)-import/i;

/** Stops the coverage and returns the source path of each module that ran. */
async function listEvaluatedModules(page: Page) {
  const scripts = await page.coverage.stopJSCoverage();
  const { url, source, functions } = scripts.find((script) => script.url.includes("/_expo/"))!;
  const sourceMap = new SourceMap(await (await page.request.get(`${url}.map`)).json());
  const endOffsets = functions
    .flatMap(({ ranges: [range] }) => (range?.count ? range.endOffset : []))
    .sort((left, right) => left - right);

  let lineIndex = 0;
  const modulePaths = endOffsets.map((offset, index) => {
    lineIndex += source!.slice(endOffsets[index - 1], offset).split("\n").length - 1;
    return (sourceMap.findEntry(lineIndex, 0) as SourceMapping).originalSource;
  });
  return [...new Set(modulePaths)].sort();
}

test.skip(Boolean(process.env.PREVIEW_URL), "imports are lazy only in a production bundle");

test("a guest's start evaluates no operator or administrator feature", async ({ app, page }) => {
  await page.coverage.startJSCoverage();
  await app.openPath("/");
  await page.getByRole("button", { name: /^List/ }).click();
  await expect(page.getByText(/venues, nearest first/)).toBeVisible();
  const modulePaths = await listEvaluatedModules(page);

  const managementModulePaths = modulePaths.filter(
    (path) => !path.includes("node_modules") && MANAGEMENT_MODULE_PATTERN.test(path),
  );
  expect(managementModulePaths).toEqual([
    // expo-router evaluates every layout; this one holds only the access guard.
    "/apps/mobile/src/app/(tabs)/(profile)/operator/_layout.tsx",
    // One stored ID, which is restored with the other stores.
    "/apps/mobile/src/stores/operator-store.ts",
  ]);
  expect(modulePaths.filter((path) => /paper-dates|tanstack\/\w+-form/.test(path))).toEqual([]);
});
