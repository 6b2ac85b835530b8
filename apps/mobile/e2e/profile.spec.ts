import { readFile } from "node:fs/promises";
import { expect, expectAccessiblePage, test } from "./support/fixtures";

test("the name and language are saved to the account, and a new role shows", async ({
  app,
  backend,
  page,
}) => {
  const member = await backend.createMember("Jana");
  await app.openPath("/profile", { login: member });
  await page.getByRole("button", { name: "Jana" }).click();
  await page.getByRole("textbox", { name: "Display name" }).fill("  Jana   Nováková ");
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Jana Nováková" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Operator Console" })).toHaveCount(0);

  await page.getByRole("tab", { name: "Favourites" }).click();
  const venue = await backend.getVenueByName("Na Úponku");
  const claim = await member.claims.createClaim({ venueId: venue.id, message: "I manage it." });
  await (await backend.signIn("admin")).admin.approveClaim(claim.id);
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByRole("button", { name: "Operator Console" })).toBeVisible();
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Čeština" }).click();
  await expect(page.getByRole("tab", { name: "Oblíbené" })).toBeVisible();
  await expect
    .poll(member.account.getUser)
    .toMatchObject({ displayName: "Jana Nováková", language: "cs" });
});

test("My ratings edits and deletes a sold-out wine's rating, and says why it was hidden", async ({
  app,
  backend,
  page,
}) => {
  const member = await backend.createMember();
  const [wine] = (await backend.getVenueByName("Třetí deci")).wines;
  const rating = await member.wines.upsertRating(wine.id, { stars: 4, note: "Buy my corkscrews" });
  const { admin, operator } = await backend.signIn("admin");
  await admin.moderateRating(rating.id, { hidden: true, reason: "Advertising" });
  await operator.updateWine(wine.id, { active: false });
  await app.openPath("/account/ratings", { login: member });
  await expect(page.getByText("Reason: Advertising")).toBeVisible();
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Edit your rating" }).click();
  await page.getByRole("radio", { name: "2 stars" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("img", { name: "Rated 2.0 out of 5" })).toBeVisible();
  await expect(page.getByText(/^Edited /)).toBeVisible();

  await page.getByRole("button", { name: "Find nearby" }).click();
  await expect(page).toHaveURL(/\/wines$/);
  expect(await page.getByRole("searchbox").inputValue()).toContain(wine.name);
  await page.getByRole("tab", { name: "Profile" }).click();

  await page.getByRole("button", { name: "Delete your rating" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("You haven’t rated anything yet")).toBeVisible();
});

test("a member exports their data and deletes the account", async ({ app, backend, page }) => {
  const member = await backend.signIn("member");
  await app.openPath("/profile", { login: member });
  await page.getByRole("button", { name: "Delete account" }).click();

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export my data first" }).click();
  const exportedData = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(exportedData).toEqual({
    ...(await member.account.exportData()),
    exportedAt: expect.any(String),
  });
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();

  await expect(page.getByText("Your account has been deleted.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await expect(member.account.getUser()).rejects.toMatchObject({ status: 401 });
});
