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

  await expect(page.getByTestId("import-count")).toHaveText([
    "1Changed",
    "1New",
    `${missingCount}Missing`,
    "0Unchanged",
  ]);
  await expect(page.getByTestId("import-wine").filter({ hasText: "→" })).toContainText(
    `CZK ${wine.priceMinor / 100} → CZK 777`,
  );
  await expectAccessiblePage(page);
  expect(await backend.guest.wines.getWine(wine.id)).toMatchObject({ priceMinor: wine.priceMinor });

  await page
    .getByRole("switch", { name: `Take ${missingCount} missing wines off the list` })
    .click();
  await page.getByRole("button", { name: `Save ${missingCount + 2} changes` }).click();
  await expect(page.getByText("Your wine list is up to date.")).toBeVisible();

  await secondApp.openPath(`/venue/${venue.id}/wines`);
  const wineRows = secondApp.page.getByTestId("wine-row");
  await expect(wineRows).toHaveCount(2);
  await expect(wineRows.filter({ hasText: "Modrý Janek 2024" })).toContainText("CZK 89");
  await expect(wineRows.filter({ hasText: wine.name })).toContainText("CZK 777");
  await expect(wineRows.filter({ hasText: wine.name })).toContainText(wine.ratingAvg!.toFixed(1));
});

test("an error in pasted cells is explained in the operator's language and can be corrected", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName(VENUE_NAME);
  const cells = "Nazwa\tKolor\t125 ml\nSolaris\tbiałe\t1.250";
  const cellsField = page.getByRole("textbox", { name: "Skopiowane komórki" });
  await app.openPath(`/operator/${venue.id}/wines/import`, { login: "operator", language: "pl" });

  await page.getByRole("button", { name: "Wklej komórki" }).click();
  await cellsField.fill(cells);
  await page.getByRole("button", { name: "Pokaż podgląd" }).click();

  await expect(page.getByText("Wiersz 2 · Kolumna „125 ml”")).toBeVisible();
  await expect(page.getByText("Cenę „1.250” można odczytać na dwa sposoby.")).toBeVisible();
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Edytuj wklejone komórki" }).click();
  await expect(cellsField).toHaveValue(cells);
  await cellsField.fill(cells.replace("1.250", "125"));
  await page.getByRole("button", { name: "Pokaż podgląd" }).click();
  await expect(page.getByRole("button", { name: "Zapisz 1 zmianę" })).toBeVisible();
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

  await app.pickFile(pickButton, { ...file, buffer: Buffer.alloc(LIMITS.spreadsheetBytes + 1) });
  await expect(page.getByText("That file is too large.")).toBeVisible();
  await app.pickFile(pickButton, { ...file, buffer: await readFile(await download.path()) });

  await expect(page.getByTestId("import-count")).toHaveText([
    "0Changed",
    "0New",
    "0Missing",
    `${venue.wines.length + rows.length}Unchanged`,
  ]);
  await expect(page.getByTestId("import-wine").first()).toBeVisible();
  expect(await page.getByTestId("import-wine").count()).toBeLessThanOrEqual(40);
});
