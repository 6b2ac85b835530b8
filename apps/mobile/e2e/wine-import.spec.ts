import { readFile } from "node:fs/promises";
import { LIMITS } from "@decivino/validators";
import { expect, expectAccessiblePage, test } from "./support/fixtures";

const VENUE_NAME = "Třetí deci";

function createCsvFile(lines: string[]) {
  return { name: "week-2.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\r\n")) };
}

test("an operator imports a file, and a guest sees the new prices with the old ratings", async ({
  app,
  backend,
  page,
  secondApp,
}) => {
  const venue = await backend.getVenueByName(VENUE_NAME);
  const wine = venue.wines.find(({ ratingCount }) => ratingCount > 1)!;
  const missingCount = venue.wines.length - 1;
  await app.openPath(`/operator/${venue.id}/wines/import`, { login: "operator" });
  const pickButton = page.getByRole("button", { name: "Choose a file" });
  await expect(pickButton).toBeVisible();
  await expectAccessiblePage(page);

  await app.pickFile(
    pickButton,
    createCsvFile([
      "Název;Ročník;Druh;Objem;Cena",
      `${wine.name.toUpperCase()};${wine.vintage ?? "NV"};${wine.colour};${wine.glassMl};777,-`,
      "Modrý Janek;2024;bílé;1,5 dcl;89 Kč",
    ]),
  );

  await expect(page.getByTestId("import-row").filter({ hasText: "→" })).toContainText(
    `CZK ${wine.priceMinor / 100} → CZK 777`,
  );
  await expectAccessiblePage(page);
  expect(await backend.guest.wines.getWine(wine.id)).toMatchObject({ priceMinor: wine.priceMinor });

  await page.getByRole("button", { name: "Take them all off the list" }).click();
  await page.getByRole("button", { name: `Publish ${missingCount + 2} changes` }).click();
  await expect(page.getByText("Your wine list is up to date.")).toBeVisible();

  await secondApp.openPath(`/venue/${venue.id}/wines`);
  const wineRows = secondApp.page.getByTestId("wine-row");
  await expect(wineRows).toHaveCount(2);
  await expect(wineRows.filter({ hasText: "Modrý Janek 2024" })).toContainText("CZK 89");
  await expect(wineRows.filter({ hasText: wine.name })).toContainText("CZK 777");
  await expect(wineRows.filter({ hasText: wine.name })).toContainText(wine.ratingAvg!.toFixed(1));
});

test("a pasted menu of 40 wines without sizes takes two answers, which survive leaving, a restart and a conflict", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName(VENUE_NAME);
  const listItems = (name: string, count: number) =>
    Array.from(
      { length: count },
      (_, index) =>
        `${name} ${2000 + index}\nVoní po kdoulích a lipovém květu.\n${60 + index} / 390 Kč`,
    );
  const menu = [
    "Bílá vína",
    ...listItems("Alfa", 18),
    "Červená vína",
    ...listItems("Beta", 18),
    "Šumivá vína",
    ...listItems("Gama", 4),
  ];
  const pressButton = (name: string) => page.getByRole("button", { name }).click();
  await app.openPath(`/operator/${venue.id}/wines`, { login: "operator" });

  await pressButton("Import");
  await pressButton("Paste text");
  await page.getByRole("textbox", { name: "Your menu" }).fill(menu.join("\n"));
  await pressButton("Find the wines");
  await expect(page.getByText("One answer for 40 wines.")).toBeVisible();
  await expectAccessiblePage(page);
  await pressButton("150 ml");

  await pressButton("Back");
  await pressButton("Import");
  await page.getByRole("button", { name: "White", exact: true }).click();
  await page.getByRole("switch", { name: "Include Alfa 2001" }).click();
  await pressButton("Edit Alfa 2000");
  await page.getByRole("textbox", { name: "Producer" }).fill("Sonberk");
  await pressButton("Done");
  await expect(page.getByText("Sonberk")).toBeVisible();
  await page.reload();

  await (
    await backend.signIn("operator")
  ).operator.updateWine(venue.wines[0]!.id, { priceMinor: 100 });
  await pressButton("Publish 39 changes");
  await expect(page.getByText("Your list changed in the meantime.")).toBeVisible();
  await pressButton("Publish 39 changes");
  await expect(page.getByText("Your wine list is up to date.")).toBeVisible();

  const { wines } = await backend.guest.venues.getVenue(venue.id);
  expect(wines).toHaveLength(venue.wines.length + 39);
  expect(wines.filter(({ vintage }) => vintage === 2000)).toMatchObject([
    { name: "Alfa", producer: "Sonberk", colour: "white", glassMl: 150, priceMinor: 6000 },
    { name: "Beta", colour: "red" },
    { name: "Gama", colour: "white", sparkling: true },
  ]);
});

test("an oversized file is refused, and a long export previews as unchanged with few rows mounted", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName(VENUE_NAME);
  const operator = await backend.signIn("operator");
  const rows = Array.from({ length: 1900 }, (_, index) => `Cuvée ${index};red;90`);
  await operator.wineImport.importWines(
    venue.id,
    createCsvFile(["Name;Colour;100 ml", ...rows]).buffer,
  );
  await app.openPath(`/operator/${venue.id}/wines/import`, { login: "operator" });
  const pickButton = page.getByRole("button", { name: "Choose a file" });

  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: "Export the current list" }).click();
  const download = await downloadEvent;
  const file = { name: download.suggestedFilename(), mimeType: "text/csv" };

  await app.pickFile(pickButton, { ...file, buffer: Buffer.alloc(LIMITS.menuBytes + 1) });
  await expect(page.getByText("That file is too large.")).toBeVisible();
  await app.pickFile(pickButton, { ...file, buffer: await readFile(await download.path()) });

  await expect(
    page.getByRole("heading", { name: `Unchanged (${venue.wines.length + rows.length})` }),
  ).toBeVisible();
  await expect(page.getByTestId("import-row").first()).toBeVisible();
  expect(await page.getByTestId("import-row").count()).toBeLessThanOrEqual(40);
});
