import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Asserts that axe finds no serious or critical violation in what `page` shows now. */
export async function expectAccessiblePage(page: Page) {
  // Legacy mode skips only cross-origin frames, and saves opening a second page for each check.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ rule: id, html, failureSummary })),
    );
  expect.soft(findings, "serious or critical axe violations").toEqual([]);
}
