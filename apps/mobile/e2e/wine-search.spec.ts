import { calculatePricePer100Ml, formatMoney, listPours } from "@decivino/common";
import type { Page } from "@playwright/test";
import { expect, expectAccessiblePage, POSITION_PRESETS, test } from "./support/fixtures";

/** The list recycles rows, so their order in the document is not their order on screen. */
function getRowTexts(page: Page) {
  return page
    .getByTestId("wine-row")
    .evaluateAll((rows) =>
      rows
        .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((row) => row.textContent),
    );
}

async function expectOnlyRows(page: Page, pattern: RegExp) {
  await expect
    .poll(async () => [...new Set((await getRowTexts(page)).map((text) => pattern.test(text)))])
    .toEqual([true]);
}

async function selectFilters(page: Page, ...names: string[]) {
  await page.getByRole("button", { name: "Filters" }).click();
  for (const name of names) await page.getByRole("checkbox", { name, exact: true }).click();
  await page.getByRole("button", { name: "Show wines" }).click();
}

test("finds a grape under its name in another language and opens the wine", async ({
  app,
  page,
}) => {
  await app.openPath("/wines", { position: POSITION_PRESETS.Brno });

  await page.getByRole("searchbox").fill("VELTLINER gruner");
  await expectOnlyRows(page, /Veltlínské zelené|Grüner Veltliner/);
  await expectAccessiblePage(page);
  await page.getByTestId("wine-row").filter({ hasText: "Veltlínské zelené" }).first().click();
  await expect(page).toHaveURL(/\/wine\//);
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("searchbox").fill("qqxx");
  await expect(page.getByText("No match within 5 km")).toBeVisible();
  await page.getByRole("button", { name: "Show all wines" }).click();
  await selectFilters(page, "White", "Sparkling");
  await expectOnlyRows(page, /White · Sparkling/);
});

test("groups the glasses that suit two tastes and a budget by venue", async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await app.openPath("/wines");
  await expect(page.getByTestId("wine-row").nth(5)).toBeInViewport({ ratio: 1 });

  await selectFilters(page, "White", "Red", "Dry", "Up to CZK 150");
  await expect(page.getByRole("button", { name: "Filters · 4" })).toBeVisible();
  await expectOnlyRows(page, /CZK\s(\d\d|1[0-4]\d|150)(\d\.\d)?(White|Red) ·.* Dry /);
  expect(
    (await getRowTexts(page))
      .slice(0, 2)
      .map((text) => /White|Red/.exec(text)[0])
      .sort(),
  ).toEqual(["Red", "White"]);

  await page.getByRole("checkbox", { name: "White" }).click();
  await expectOnlyRows(page, /Red ·/);
  await page
    .getByRole("button", { name: /more here/ })
    .first()
    .click();
  await expect(page.getByText("These wines match your search.")).toBeVisible();
  await expect(page.getByRole("heading", { name: / wines$/ })).toHaveText(["Red wines"]);
  await page.getByRole("button", { name: "Show all wines" }).click();
  await expect(page.getByRole("heading", { name: "Sparkling wines" })).toBeVisible();
});

test("opens the same wine at another venue", async ({ app, backend, page }) => {
  const { wines } = await backend.getVenueByName("Třetí deci");
  const { id } = wines.find(({ name }) => name === "Champagne Brut Tradition")!;
  const [offer] = (await backend.guest.wines.listOtherOffers(id)).items;
  await app.openPath(`/wine/${id}`);

  const row = page.getByRole("button", { name: offer.venue.name });
  await expect(row).toContainText(formatMoney(offer.priceMinor, "CZK", "en"));
  await row.click();

  await expect(page).toHaveURL(new RegExp(offer.id));
});

test("sorts by price per 100 ml and shares its place with the Venues tab", async ({
  app,
  backend,
  page,
}) => {
  const { wines } = await backend.getVenueByName("Hanácká sklenka");
  const lowestPrices = wines
    .map((wine) => Math.min(...listPours(wine).map(calculatePricePer100Ml)))
    .sort((left, right) => left - right)
    .slice(0, 3);
  await app.openPath("/wines");

  await page.getByRole("button", { name: "Near you, change place" }).click();
  await page.getByRole("searchbox", { name: "Place" }).fill("Olomouc");
  await page.keyboard.press("Enter");
  await expect(page.getByTestId("wine-group")).toHaveText([/Hanácká sklenka2\.0\skm.*Open/]);

  await page.getByRole("button", { name: "Sort by" }).click();
  await page.getByRole("radio", { name: "Lowest price" }).click();
  await expect
    .poll(async () => (await getRowTexts(page)).slice(0, 3))
    .toEqual(lowestPrices.map((price) => expect.stringContaining(formatMoney(price, "CZK", "en"))));

  await page.getByRole("tab", { name: "Venues" }).click();
  await expect(page.getByRole("searchbox", { name: "Place" })).toHaveValue("Olomouc");
});

test("offline, searches a cached wine list with the backend's results", async ({
  app,
  backend,
  page,
}) => {
  const position = POSITION_PRESETS.Olomouc;
  const venue = await backend.getVenueByName("Hanácká sklenka");
  const { items } = await backend.guest.wines.searchWines({
    ...position,
    radiusKm: 5,
    colour: ["white"],
    sort: "rating",
  });
  await app.openPath(`/venue/${venue.id}`, { position });
  await expect(page.getByTestId("wine-row").first()).toBeAttached();

  await app.setNetworkMode("offline");
  await page.goto("/wines");
  await selectFilters(page, "White");
  await page.getByRole("button", { name: "Sort by" }).click();
  await page.getByRole("radio", { name: "Best rated" }).click();

  await expect
    .poll(async () => (await getRowTexts(page)).slice(0, 3))
    .toEqual([0, 1, 2].map((index) => expect.stringContaining(items[index].name)));
});
