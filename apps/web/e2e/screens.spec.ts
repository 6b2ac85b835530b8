import path from "node:path";
import type { Page } from "@playwright/test";
import { expect, expectAccessiblePage, openConsole, test } from "./fixtures";

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, "../../../screenshots/console");
const VARIANTS = [
  { colorScheme: "light", width: 1280, isChecked: true },
  { colorScheme: "dark", width: 1280, isChecked: false },
  { colorScheme: "dark", width: 320, isChecked: true },
  { colorScheme: "light", width: 390, isChecked: false },
] as const;

const PATHS_BY_LOGIN = {
  operator: [
    ...["", "/wines", "/wines/:wine", "/wines/import", "/events", "/events/new", "/events/:event"],
    ...["/reports", "/feedback", "/hours", "/profile", "/position", "/team"],
  ].map((venuePath) => `/operator/:venue${venuePath}`),
  admin: ["/admin", "/admin/new-venue", "/admin/import"],
  member: ["/profile", "/invitations", "/claims", "/claims/new", "/venue/:venue/claim"],
};

test.use({ locale: "pl-PL" });

/** The app follows a new colour scheme one frame later, and its buttons then change gradually. */
function waitUntilRendered(page: Page) {
  return page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve)));
    await Promise.allSettled(document.getAnimations().map((animation) => animation.finished));
  });
}

async function checkScreen(page: Page, name: string) {
  await expect(page.getByRole("heading").last()).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  for (const { colorScheme, width, isChecked } of VARIANTS) {
    if (!isChecked && !process.env.CONSOLE_SCREENSHOTS) continue;
    await page.setViewportSize({ width, height: 800 });
    await page.emulateMedia({ colorScheme });
    await waitUntilRendered(page);
    if (isChecked) await expectAccessiblePage(page);
    expect(await page.evaluate(() => document.body.scrollWidth), name).toBe(width);
    if (!process.env.CONSOLE_SCREENSHOTS) continue;
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${colorScheme}-${width}/${name}.png`),
    });
  }
}

test("sign-in is accessible and fits", async ({ page }) => {
  await page.goto("/console");
  await checkScreen(page, "sign-in");
});

for (const login of ["operator", "admin", "member"] as const) {
  test(`each screen of the ${login} opens from its URL, is accessible and fits`, async ({
    backend,
    page,
  }) => {
    test.slow();
    const { id, wines, events } = await backend.getVenueByName("Třetí deci");
    const ids: Record<string, string> = { venue: id, wine: wines[0].id, event: events[0].id };

    for (const [index, pattern] of PATHS_BY_LOGIN[login].entries()) {
      const screenPath = pattern.replace(/:(\w+)/g, (_, name) => ids[name]);
      await test.step(pattern, async () => {
        if (index === 0) await openConsole(page, await backend.signIn(login), screenPath);
        else await page.goto(`/console${screenPath}`);
        await checkScreen(page, pattern.slice(1).replace(/\W+/g, "-"));
        await expect(page).toHaveURL(`/console${screenPath}`);
      });
    }

    await page.getByRole("button", { name: "Menu", exact: true }).click();
    await checkScreen(page, `menu-${login}`);
    await page.getByRole("dialog").getByRole("link", { name: "Zaproszenia" }).click();
    await expect(page).toHaveURL("/console/invitations");
    await expect(page.getByRole("dialog")).toBeHidden();
  });
}
