import path from "node:path";
import type { Page } from "@playwright/test";
import { expect, expectAccessiblePage, openConsole, test } from "./fixtures";

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, "../../../screenshots/console");
const CHECKED_VARIANTS = [
  { colorScheme: "light", width: 1280 },
  { colorScheme: "dark", width: 320 },
] as const;
const SCREENSHOT_VARIANTS = [
  ...CHECKED_VARIANTS,
  { colorScheme: "dark", width: 1280 },
  { colorScheme: "light", width: 390 },
] as const;

const PATHS_BY_LOGIN = {
  operator: [
    ...["", "/wines", "/wines/:wine", "/wines/import", "/events", "/events/new", "/events/:event"],
    ...["/reports", "/feedback", "/hours", "/profile", "/position", "/team"],
  ].map((venuePath) => `/operator/:venue${venuePath}`),
  admin: ["/admin", "/admin/new-venue", "/admin/import"],
  member: ["/profile", "/invitations", "/claims", "/claims/new", "/venue/:venue/claim"],
};

/** Polish has the longest texts. */
const LANGUAGE = process.env.CONSOLE_LANGUAGE ?? "pl";

const savesScreenshots = Boolean(process.env.CONSOLE_SCREENSHOTS);

for (const { colorScheme, width } of savesScreenshots ? SCREENSHOT_VARIANTS : CHECKED_VARIANTS) {
  test.describe(`${colorScheme}-${width}`, () => {
    test.use({ colorScheme, locale: LANGUAGE, viewport: { width, height: 800 } });

    async function checkScreen(page: Page, name: string) {
      await expect(page.getByRole("heading").last()).toBeVisible();
      await expect(page.getByRole("progressbar")).toHaveCount(0);
      await expectAccessiblePage(page);
      expect(await page.evaluate(() => document.body.scrollWidth), name).toBe(width);
      const filePath = path.join(
        SCREENSHOT_DIRECTORY,
        LANGUAGE,
        `${colorScheme}-${width}/${name}.png`,
      );
      if (savesScreenshots) await page.screenshot({ path: filePath });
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

        if (width < 1280) {
          await page.getByRole("button", { name: "Menu", exact: true }).click();
          await checkScreen(page, `menu-${login}`);
        }
        await page.getByRole("navigation").locator("[href$=invitations]").click();
        await expect(page).toHaveURL("/console/invitations");
        await expect(page.getByRole("dialog")).toBeHidden();
      });
    }
  });
}
