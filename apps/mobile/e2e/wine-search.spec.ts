import { calculatePricePer100Ml, formatMoney } from "@decivino/common";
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

  await page.getByRole("searchbox").fill("%_");
  await expect(page.getByText("No match within 5 km")).toBeVisible();
  await page.getByRole("button", { name: "Show all wines" }).click();
  await page.getByRole("checkbox", { name: "White" }).click();
  await page.getByRole("checkbox", { name: "Sparkling" }).click();
  await expectOnlyRows(page, /White · Sparkling/);
});

test("sorts by price per 100 ml and shares its place with the Venues tab", async ({
  app,
  backend,
  page,
}) => {
  const { wines } = await backend.getVenueByName("Hanácká sklenka");
  const lowestPrices = wines
    .map(calculatePricePer100Ml)
    .sort((left, right) => left - right)
    .slice(0, 3);
  await app.openPath("/wines");

  await page.getByRole("button", { name: "Near you, change place" }).click();
  await page.getByRole("searchbox", { name: "Town" }).fill("Olomouc");
  await page.keyboard.press("Enter");
  await expectOnlyRows(page, /Hanácká sklenka · 2\.0\skm.*Open/);

  await page.getByRole("button", { name: "Sort by" }).click();
  await page.getByRole("radio", { name: "Lowest price" }).click();
  await expect
    .poll(async () => (await getRowTexts(page)).slice(0, 3))
    .toEqual(
      lowestPrices.map((price) =>
        expect.stringContaining(`${formatMoney(price, "CZK", "en")} / 100`),
      ),
    );

  await page.getByRole("tab", { name: "Venues" }).click();
  await expect(page.getByRole("searchbox", { name: "Town" })).toHaveValue("Olomouc");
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
    colour: "white",
    sort: "rating",
  });
  await app.openPath(`/venue/${venue.id}`, { position });
  await expect(page.getByTestId("wine-row").first()).toBeAttached();

  await app.setNetworkMode("offline");
  await page.goto("/wines");
  await page.getByRole("checkbox", { name: "White" }).click();
  await page.getByRole("button", { name: "Sort by" }).click();
  await page.getByRole("radio", { name: "Best rated" }).click();

  await expect
    .poll(async () => (await getRowTexts(page)).slice(0, 3))
    .toEqual([0, 1, 2].map((index) => expect.stringContaining(items[index].name)));
});
