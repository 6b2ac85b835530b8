import { LIMITS } from "@decivino/validators";
import type { Route } from "@playwright/test";
import { expect, expectAccessiblePage, test } from "./support/fixtures";
import { getButton } from "./support/locators";

test("a wine is created with an extra pour, edited, checked for a duplicate and deleted", async ({
  app,
  backend,
  page,
}) => {
  const { id } = await backend.getVenueByName("Třetí deci");
  const getWine = async () =>
    (await backend.guest.venues.getVenue(id)).wines.find(({ name }) => name === "Žlutý muškát");
  await app.openPath(`/operator/${id}/wines`, { login: "operator" });

  await getButton(page, "Add wine").click();
  await page.getByLabel("Wine name").fill("Žlutý muškát");
  await page.getByLabel("Price").fill("12,50");
  await getButton(page, "Add a pour").click();
  await getButton(page, "Add a pour").click();
  await page.getByLabel("Volume").nth(2).fill("750");
  await page.getByLabel("Price").nth(2).fill("1.250");
  await getButton(page, "Save").click();
  await expect(page.getByText("Thousands or decimals?")).toBeVisible();
  await expectAccessiblePage(page);
  await getButton(page, "Remove pour 2").click();
  await page.getByLabel("Price").nth(1).fill("1 250");
  await getButton(page, "Save").click();
  await expect
    .poll(getWine)
    .toMatchObject({ priceMinor: 1250, extraPours: [{ glassMl: 750, priceMinor: 125_000 }] });

  await page.getByRole("searchbox").fill("muskat zluty");
  await getButton(page, "Žlutý muškát").click();
  await page.getByLabel("Vintage", { exact: true }).fill("2024");
  await page.getByRole("checkbox", { name: "Medium sweet" }).click();
  await page.getByRole("checkbox", { name: "Organic" }).click();
  await getButton(page, /^Country/).click();
  await page.getByRole("radio", { name: "Slovakia" }).click();
  await getButton(page, "Save").click();
  await expect(getButton(page, "Žlutý muškát 2024")).toContainText("12.50");
  expect(await getWine()).toMatchObject({
    sweetness: "medium_sweet",
    tags: ["organic"],
    country: "SK",
  });

  await getButton(page, "Add wine").click();
  await page.getByLabel("Wine name").fill("zluty muskat");
  await page.getByLabel("Vintage", { exact: true }).fill("2024");
  await page.getByLabel("Price").fill("0");
  await getButton(page, "Save").click();
  await expect(page.getByText("is already on your list")).toContainText("a price of 0");
  await getButton(page, "Save anyway").click();

  await getButton(page, "Žlutý muškát 2024").click();
  await getButton(page, "Delete wine").click();
  await getButton(page, /^Delete$/).click();
  await expect(page.getByRole("switch")).toHaveCount(1);
  expect(await getWine()).toBeUndefined();
});

test("an old inactive wine is found, opened and restored", async ({ app, backend, page }) => {
  const account = await backend.signIn("operator");
  const { id } = await backend.getVenueByName("Třetí deci");
  const fields = { colour: "red", glassMl: 100, priceMinor: 9000, active: false } as const;
  const { id: wineId } = await account.operator.createWine(id, { ...fields, name: "Archivní" });
  for (let index = 0; index < 130; index++)
    await account.operator.createWine(id, { ...fields, name: `Sud ${index}` });
  await app.openPath(`/operator/${id}/wines`, { login: account });
  await expect(page.getByRole("radio", { name: "Off the list (130+)" })).toBeVisible();

  await page.getByRole("searchbox").fill("archivni");
  await getButton(page, "Archivní").click();
  await expect(page.getByLabel("Wine name")).toHaveValue("Archivní");
  await getButton(page, "Back").click();
  await page.getByRole("switch").click();

  await expect.poll(() => account.operatorWines.getWine(wineId)).toMatchObject({ active: true });
  await expect(page.getByRole("switch")).toBeChecked();
});

test("a switch in a full list moves before the response, and back when the write fails", async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.signIn("operator");
  const { id } = await backend.getVenueByName("Třetí deci");
  const { wines, activeWineCount } = await account.operator.getVenue(id);
  const rows = Array.from(
    { length: LIMITS.winesPerVenue - wines.length },
    (_, index) => `Sud ${index + 3000},red,100,90`,
  );
  await account.wineImport.importWines(
    id,
    new TextEncoder().encode(["name,colour,ml,price", ...rows].join("\n")),
  );
  await app.openPath(`/operator/${id}/wines`, { login: account });
  const switches = page.getByRole("switch");
  await expect(page.getByRole("radio", { name: "All (2000)" })).toBeVisible();
  await expectAccessiblePage(page);
  expect(await switches.count()).toBeLessThanOrEqual(40);

  await page.getByRole("searchbox").fill("sud 4321");
  await expect(switches).toHaveCount(1);
  const pendingRoutes: Route[] = [];
  await page.route(`${backend.url}/operator/wines/*`, (route) => pendingRoutes.push(route));
  await switches.click();
  await expect(switches).not.toBeChecked();
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await pendingRoutes[0]!.fulfill({
    status: 429,
    json: { error: { code: "rate_limited", message: "write limit exceeded" } },
  });
  await expect(page.getByText("Too many attempts.")).toBeVisible();
  await expect(switches).toBeChecked();

  await page.unrouteAll();
  await switches.click();
  await expect(page.getByRole("radio", { name: "Off the list (1)" })).toBeVisible();
  expect((await account.operator.getVenue(id)).activeWineCount).toBe(
    activeWineCount + rows.length - 1,
  );

  await app.setNetworkMode("offline");
  await expect(switches).toBeDisabled();
});

test("a reported wine is taken off the list from its report", async ({ app, backend, page }) => {
  const account = await backend.signIn("operator");
  const { id } = await backend.getVenueByName("Třetí deci");
  const { items: reports } = await account.operator.listReports(id);
  const wineId = reports.find(({ targetType }) => targetType === "wine")!.targetId;
  await app.openPath(`/operator/${id}`, { login: account });
  await getButton(page, /Guest reports.*2 open/).click();
  await expect(page.getByText("Reported 2 times")).toBeVisible();
  await expectAccessiblePage(page);

  await getButton(page, "Take off the list").click();
  await getButton(page, "Mark resolved").click();

  await expect(page.getByRole("heading", { name: "Nothing to fix" })).toBeVisible();
  await expect(backend.guest.wines.getWine(wineId)).rejects.toMatchObject({ code: "not_found" });
  expect((await account.operator.listReports(id)).items).toEqual([]);
});
