import { LIMITS } from "@decivino/validators";
import fc from "fast-check";
import { expect } from "vitest";
import { createWorkbook } from "./spreadsheets/create-workbook";
import {
  ACTIVE_FILTER_XML,
  appendSheetXml,
  editWorkbook,
  hideRow,
} from "./spreadsheets/edit-workbook";
import { it } from "./support/fixtures";
import type { TestBackend } from "./support/test-backend";

function createCsv(rows: string[]) {
  return Buffer.from(["Name;Colour;Volume;Price", ...rows].join("\n"));
}

async function createOperatedVenue(backend: TestBackend) {
  const { id: venueId } = await backend.createVenue();
  const operator = await backend.createOperator(venueId, { language: "cs" });
  const postFile = (body: Uint8Array<ArrayBuffer>, query = "") =>
    operator.sendRequest(`/operator/venues/${venueId}/wines/import${query}`, {
      method: "POST",
      body,
    });
  return { venueId, operator, postFile };
}

it("updates, creates, reactivates and deactivates wines, and keeps their ratings", async ({
  backend,
}) => {
  const { venueId, operator } = await createOperatedVenue(backend);
  const [ratedWine] = await backend.createWines(venueId, [
    { name: "André", colour: "red", ratingSum: 9, ratingCount: 2, ratingAvg: 4.5 },
    { name: "Hibernal", active: false },
    { name: "Kerner" },
  ]);
  const file = createCsv(["andre;red;150;120", "Hibernal;white;100;95", "Pálava;white;100;85"]);

  await operator.wineImport.importWines(venueId, file, { deactivateMissing: true });

  expect(await backend.guest.venues.getVenue(venueId)).toMatchObject({
    activeWineCount: 3,
    wines: [
      {
        id: ratedWine!.id,
        name: "André",
        glassMl: 150,
        priceMinor: 12000,
        ratingAvg: 4.5,
        ratingCount: 2,
      },
      { name: "Hibernal" },
      { name: "Pálava", currency: "CZK" },
    ],
  });
  expect(
    await operator.wineImport.importWines(venueId, file, { deactivateMissing: true }),
  ).toMatchObject({
    created: [],
    updated: [],
    deactivated: [],
    unchanged: [{ name: "André" }, { name: "Hibernal" }, { name: "Pálava" }],
  });
});

it("keeps missing wines active by default", async ({ backend }) => {
  const { venueId, operator } = await createOperatedVenue(backend);
  await backend.createWine(venueId, { name: "Kerner" });

  const result = await operator.wineImport.importWines(venueId, createCsv(["Pálava;white;100;85"]));

  expect(result).toMatchObject({ missing: [{ name: "Kerner" }], deactivated: [] });
  expect(await backend.guest.venues.getVenue(venueId)).toMatchObject({ activeWineCount: 2 });
});

it("deactivates the wine of a hidden row, but not of a filtered one", async ({ backend }) => {
  const { venueId, postFile } = await createOperatedVenue(backend);
  await backend.createWines(venueId, [{ name: "Kerner" }, { name: "Pálava" }]);
  const workbook = createWorkbook({
    Wines: [
      ["Name", "Price"],
      ["Kerner", 95],
      ["Pálava", 95],
    ],
  });
  const hiddenRowFile = editWorkbook(workbook, [hideRow(2)]);
  const filteredFile = editWorkbook(hiddenRowFile, [appendSheetXml(ACTIVE_FILTER_XML)]);

  const response = await postFile(filteredFile, "?deactivateMissing");
  expect(await response.json()).toMatchObject({ errors: [{ code: "filtered_rows", row: 2 }] });
  expect(await backend.guest.venues.getVenue(venueId)).toMatchObject({ activeWineCount: 2 });

  await postFile(hiddenRowFile, "?deactivateMissing");
  expect(await backend.guest.venues.getVenue(venueId)).toMatchObject({
    wines: [{ name: "Pálava" }],
  });
});

it("writes nothing on a dry run or when any row has an error", async ({ backend }) => {
  const { venueId, postFile } = await createOperatedVenue(backend);
  const invalidFile = createCsv(["Pálava;white;100;85", "André;red;100;1.250"]);

  const responses = [
    await postFile(createCsv(["Pálava;white;100;85"]), "?dryRun=true"),
    await postFile(invalidFile, "?dryRun=true"),
    await postFile(invalidFile),
  ];

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 400]);
  expect(await responses[2]!.json()).toMatchObject({
    created: [],
    errors: [{ row: 3, column: "Price", code: "ambiguous_price", value: "1.250" }],
  });
  expect(await backend.guest.venues.getVenue(venueId)).toMatchObject({
    wines: [],
    wineListConfirmedAt: null,
  });
});

it("creates each wine once when the same file is imported concurrently", async ({ backend }) => {
  const { venueId, postFile } = await createOperatedVenue(backend);
  const file = createCsv(["Pálava;white;100;85"]);

  await Promise.all([postFile(file), postFile(file), postFile(file)]);

  expect(await backend.dataStore.wines.listByVenue(venueId)).toHaveLength(1);
});

it("imports up to the wine limit and refuses more, in the preview too", async ({ backend }) => {
  const { venueId, operator } = await createOperatedVenue(backend);
  const rows = Array.from(
    { length: LIMITS.winesPerVenue },
    (_, index) => `Cuvée ${index};red;100;90`,
  );

  expect((await operator.wineImport.importWines(venueId, createCsv(rows))).created).toHaveLength(
    LIMITS.winesPerVenue,
  );
  await expect(
    operator.wineImport.importWines(venueId, createCsv(["Pálava;white;100;85"]), { dryRun: true }),
  ).rejects.toMatchObject({ code: "wine_limit_reached" });
});

it("refuses a file past the size limit", async ({ backend }) => {
  const { postFile } = await createOperatedVenue(backend);

  expect((await postFile(Buffer.alloc(LIMITS.spreadsheetBytes + 1, "a"))).status).toBe(413);
});

it("exports the active wines in the user's language, and the template in a requested one", async ({
  backend,
}) => {
  const { venueId, operator } = await createOperatedVenue(backend);
  await backend.createWines(venueId, [{ name: "Pálava" }, { name: "Kerner", active: false }]);

  expect(Buffer.from(await operator.wineImport.exportWines(venueId)).toString()).toBe(
    "\ufeffNázev;Vinařství;Ročník;Barva;Šumivé;Sklenička (ml);Cena;Měna;Popis;Přívlastek;Sladkost;Země;Oblast;Štítky\r\nPálava;;NV;Bílé;ne;100;95;CZK;;;;;;\r\n",
  );
  expect(
    Buffer.from(await operator.wineImport.getTemplate(venueId, { language: "en" })).toString(),
  ).toContain("Riesling,Example Winery,2024,White,no,150,95,50,35,CZK");
});

it("applies each edited row of an export to its own duplicate", async ({ backend }) => {
  const { venueId, operator } = await createOperatedVenue(backend);
  const [dryWine, sweetWine] = await backend.createWines(venueId, [
    { name: "Pálava", priceMinor: 9500, description: "Dry" },
    { name: "Pálava", priceMinor: 12000, description: "Sweet" },
    { name: "Pálava", active: false },
  ]);
  const csv = Buffer.from(await operator.wineImport.exportWines(venueId)).toString();
  const editedFile = Buffer.from(csv.replace(";120;", ";130;").replace(";95;", ";120;"));

  const { created, updated } = await operator.wineImport.importWines(venueId, editedFile);

  expect(created).toEqual([]);
  expect(Object.fromEntries(updated.map(({ id, priceMinor }) => [id, priceMinor]))).toEqual({
    [dryWine!.id]: 12000,
    [sweetWine!.id]: 13000,
  });
});

it("answers arbitrary bytes with a result or a 4xx", async ({ backend }) => {
  const { postFile } = await createOperatedVenue(backend);
  const validFiles = [
    createCsv(["Pálava;white;0,1 l;85,-", '"André";red;150;€4']),
    createWorkbook({
      Wines: [
        ["Name", "Colour", "100 ml"],
        ["Pálava", "white", 85],
      ],
    }),
  ];
  const corruptedFileArbitrary = fc
    .tuple(
      fc.constantFrom(...validFiles),
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 }),
    )
    .map(([file, edits]) => {
      const bytes = Buffer.from(file);
      for (const [offset, byte] of edits) bytes[offset % bytes.length] = byte;
      return bytes;
    });
  const randomNameFileArbitrary = fc
    .string({ unit: "binary" })
    .map((name) => createCsv([`${name};red;100;90`]));

  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.uint8Array({ size: "medium" }), corruptedFileArbitrary, randomNameFileArbitrary),
      async (bytes) => {
        expect([200, 400, 413, 415]).toContain((await postFile(Buffer.from(bytes))).status);
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});
