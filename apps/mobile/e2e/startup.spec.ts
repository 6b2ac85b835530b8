import { SourceMap, type SourceMapping } from "node:module";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";

const MANAGEMENT_MODULE_PATTERN = /operator|admin|team|(venue|wine)-import/i;
/** Forms, gestures, and the languages other than English. */
const UNUSED_MODULE_PATTERN =
  /paper-dates|tanstack\/\w+-form|gesture-handler|\/(cs|pl)(\.js|\/app-messages)/;

/** Stops the coverage and returns the source path of each module that ran. */
async function listEvaluatedModules(page: Page) {
  const scripts = await page.coverage.stopJSCoverage();
  const { url, source, functions } = scripts.find((script) => script.url.includes("/_expo/"))!;
  const sourceMap = new SourceMap(await (await page.request.get(`${url}.map`)).json());
  // A module's wrapper has no mapping, so each function is located by its middle offset.
  const offsets = functions
    .map(({ ranges }) => ranges[0]!)
    .filter(({ count, startOffset }) => count > 0 && startOffset > 0)
    .map(({ startOffset, endOffset }) => Math.floor((startOffset + endOffset) / 2))
    .sort((left, right) => left - right);

  let lineIndex = 0;
  const modulePaths = offsets.flatMap((offset, index) => {
    lineIndex += source!.slice(offsets[index - 1], offset).split("\n").length - 1;
    return (sourceMap.findEntry(lineIndex, 0) as Partial<SourceMapping>).originalSource ?? [];
  });
  return [...new Set(modulePaths)].sort();
}

test("a guest's start evaluates no operator or administrator feature", async ({ app, page }) => {
  await page.coverage.startJSCoverage();
  await app.openPath("/");
  await page.getByRole("button", { name: /^List/ }).click();
  await expect(page.getByText(/venues, nearest first/)).toBeVisible();
  const modulePaths = await listEvaluatedModules(page);

  // A module without functions shows that evaluation alone is detected.
  expect(modulePaths).toContain("/packages/locales/src/en/venue.ts");
  const managementModulePaths = modulePaths.filter(
    (path) => !path.includes("node_modules") && MANAGEMENT_MODULE_PATTERN.test(path),
  );
  expect(managementModulePaths).toEqual([]);
  expect(modulePaths.filter((path) => UNUSED_MODULE_PATTERN.test(path))).toEqual([]);
});
