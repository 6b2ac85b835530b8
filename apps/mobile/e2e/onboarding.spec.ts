import { expect, expectAccessiblePage, test } from "./support/fixtures";

test("a link opened before onboarding shows its screen afterwards, in the chosen language", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName("Třetí deci");
  await app.openPath(`/venue/${venue.id}`, { isOnboarded: false });

  await expect(page.getByText("Wine is for adults only.")).toBeVisible();
  await expectAccessiblePage(page);
  await page.getByRole("radio", { name: "Polski" }).click();
  await page.getByRole("button", { name: "Mam ukończone 18 lat" }).click();
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Dalej" }).click();

  await expect(page.getByRole("heading", { name: venue.name })).toBeVisible();
  expect(await app.getCalls("requestPermission")).toMatchObject([{ permission: "location" }]);
  await page.getByRole("button", { name: "Wstecz" }).click();
  await expect(page.getByRole("searchbox")).toBeVisible();
});

test("a double tap answers one step, and a declined system prompt is not repeated", async ({
  app,
  page,
}) => {
  await app.openPath("/", { isOnboarded: false, permissionAnswers: { location: "deny" } });
  await page.getByRole("button", { name: "I am 18 or older" }).dblclick({ delay: 50 });
  await expect(page.getByText("Find a good glass nearby")).toBeVisible();
  expect(await app.getCalls("requestPermission")).toEqual([]);
  await expect(page.getByRole("button")).toHaveText(["Continue"]);
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("searchbox")).toBeVisible();

  await page.reload();

  await expect(page.getByRole("button", { name: /^List · \d+/ })).toBeVisible();
  expect(await app.getCalls("requestPermission")).toHaveLength(1);
});
