import { expect, expectAccessiblePage, POSITION_PRESETS, test } from "./support/fixtures";

const OFFLINE_BANNER_TEXT = "Offline – data may be outdated";

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test("the app runs in a phone-sized window that the panel controls", async ({ app, page }) => {
    await app.openPath("/", { hasPanel: true });
    const phone = page.frameLocator("iframe");

    await phone.getByRole("tab", { name: "Profile" }).click();
    await expect(page).toHaveURL("/profile");
    expect(await phone.locator("body").evaluate(() => [innerWidth, innerHeight])).toEqual([
      390, 844,
    ]);

    await page.getByRole("button", { name: "Operator" }).click();
    await expect(page.getByText("Signed in as operator@decivino.test")).toBeVisible();
    await page.getByRole("switch", { name: "Airplane mode" }).check();
    await page.reload();

    await expect(phone.getByText(OFFLINE_BANNER_TEXT)).toBeVisible();
    await expect(page.getByText("Signed in as operator@decivino.test")).toBeVisible();
  });
});

test("a map pin is selected by a click but not by a drag", async ({ app, page }) => {
  await app.openPath("/", { position: POSITION_PRESETS.Brno });
  const pin = page.getByRole("region").getByRole("button", { name: "Dvacet kohoutků" });

  await pin.hover();
  await page.mouse.down();
  await page.mouse.move(120, 520, { steps: 4 });
  await page.mouse.up();
  await expect(pin).toHaveAttribute("aria-pressed", "false");

  await pin.click();
  await expect(pin).toHaveAttribute("aria-pressed", "true");
  await expect(pin).toBeFocused();
});

test("at phone width the panel opens over the app and shows the mailed code", async ({
  app,
  backend,
  page,
}) => {
  const email = "visitor@decivino.test";
  await backend.guest.auth.requestCode({ email });
  await app.openPath("/", { hasPanel: true });

  await page.getByRole("button", { name: "Developer panel" }).click();
  await expect(page.getByLabel("Latest code")).toHaveText(await backend.getLatestCode(email));
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Return to the app" }).click();
  await expect(page.getByRole("heading", { name: "Decivino preview" })).toBeHidden();
});
