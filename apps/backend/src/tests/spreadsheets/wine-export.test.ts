import {
  CURRENCIES,
  LANGUAGES,
  LIMITS,
  MAX_VINTAGE,
  MIN_GLASS_ML,
  MIN_VINTAGE,
  WINE_COLOURS,
  wineFieldsSchema,
} from "@decivino/validators";
import fc from "fast-check";
import { expect, it } from "vitest";
import { writeWineListTemplate } from "../../spreadsheets/wines/template";
import { createIdentityKey } from "../../spreadsheets/wines/wine-identity";
import { writeWineList } from "../../spreadsheets/wines/write-wine-list";
import { planImport } from "./plan-import";

/** Text that means something to CSV, to Excel or to the importer. */
const SPECIAL_TOKENS = [
  ..."=+-@'\";,\t\n /–",
  "Rosé",
  "White",
  "Total",
  "Name",
  "n/a",
  "#N/A",
  "#REF!",
  "150 ml",
  "NV",
  "žł",
  "🍷",
];

function createTextArbitrary(field: "name" | "producer" | "description") {
  const schema = wineFieldsSchema.shape[field];
  return fc
    .oneof(
      fc.string({ unit: fc.constantFrom(...SPECIAL_TOKENS), maxLength: 3 }),
      fc.string({ unit: "grapheme" }),
    )
    .filter((text) => schema.safeParse(text).success)
    .map((text) => schema.parse(text));
}

const pourArbitrary = fc.record(
  {
    glassMl: fc.integer({ min: MIN_GLASS_ML, max: LIMITS.glassMl }),
    priceMinor: fc.nat(LIMITS.priceMinor),
  },
  { noNullPrototype: true },
);

const wineArbitrary = fc
  .record({
    name: createTextArbitrary("name"),
    producer: createTextArbitrary("producer"),
    vintage: fc.option(fc.integer({ min: MIN_VINTAGE, max: MAX_VINTAGE })),
    colour: fc.constantFrom(...WINE_COLOURS),
    sparkling: fc.boolean(),
    currency: fc.constantFrom(...CURRENCIES),
    description: createTextArbitrary("description"),
    pours: fc.uniqueArray(pourArbitrary, {
      minLength: 1,
      maxLength: LIMITS.extraPourCount + 1,
      selector: ({ glassMl }) => glassMl,
    }),
  })
  .map(({ pours: [standardPour, ...extraPours], ...fields }) => ({
    ...fields,
    ...standardPour!,
    extraPours,
    active: true,
  }));

it("imports an export as the same wines, and as no change to the exporting venue", async () => {
  const winesArbitrary = fc.uniqueArray(wineArbitrary, {
    minLength: 1,
    selector: (wine) => createIdentityKey(wine),
  });

  await fc.assert(
    fc.asyncProperty(winesArbitrary, fc.constantFrom(...LANGUAGES), async (wines, language) => {
      const bytes = Buffer.from(writeWineList(wines, language));
      const storedWines = wines.map((wine, index) => ({ ...wine, id: String(index) }));

      expect(await planImport(bytes)).toMatchObject({
        errors: [],
        created: wines,
        ignoredColumns: [],
      });
      expect((await planImport(bytes, storedWines)).unchanged).toEqual(storedWines);
    }),
    { seed: 6, numRuns: 150 },
  );
});

it("writes text that starts like a formula with an apostrophe", async () => {
  const { created } = await planImport([
    "Name;Producer;Colour;150 ml;Description",
    "=1+1;@home;red;89,50;-10 %",
  ]);

  expect(writeWineList(created, "cs")).toBe(
    "\ufeffNázev;Vinařství;Ročník;Barva;Šumivé;Sklenička (ml);Cena;Měna;Popis\r\n" +
      `"'=1+1";"'@home";NV;Červené;ne;150;89,50;CZK;"'-10 %"\r\n`,
  );
});

it.each(LANGUAGES)("writes a template in %s that imports", async (language) => {
  const { created } = await planImport(Buffer.from(writeWineListTemplate("PLN", language)));

  expect(created).toMatchObject([
    {
      colour: "white",
      priceMinor: 2850,
      currency: "PLN",
      extraPours: [{ glassMl: 50, priceMinor: 1050 }],
    },
    { colour: "red" },
    { colour: "rosé", sparkling: true, vintage: null },
  ]);
});
