import { expect, test } from "./support/fixtures";
import { getButton } from "./support/locators";

test("each empty personal list opens the search that fills it", async ({ app, backend, page }) => {
  const login = await backend.createMember();

  for (const [path, buttonName, expectedPath] of [
    ["/favourites", "Find venues", "/"],
    ["/account/subscriptions", "Find venues", "/"],
    ["/account/ratings", "Find wines", "/wines"],
  ] as const) {
    await app.openPath(path, { login });
    await getButton(page, buttonName).click();
    await expect(page).toHaveURL(({ pathname }) => pathname === expectedPath);
  }
});
