import { WINE_COUNTRIES } from "@decivino/common";
import {
  CURRENCIES,
  LANGUAGES,
  LIMITS,
  MAX_VINTAGE,
  MIN_GLASS_ML,
  MIN_VINTAGE,
  WINE_COLOURS,
  WINE_SWEETNESS_LEVELS,
  WINE_TAGS,
  wineFieldsSchema,
} from "@decivino/validators";
import fc from "fast-check";
import { expect, it } from "vitest";
import { exportWineList } from "../../spreadsheets/wines/export/export-wine-list";
import { writeWineListTemplate } from "../../spreadsheets/wines/export/template";
import { writeWineList } from "../../spreadsheets/wines/export/write-wine-list";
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

function createTextArbitrary(
  field: "name" | "producer" | "designation" | "region" | "description",
) {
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
    sweetness: fc.option(fc.constantFrom(...WINE_SWEETNESS_LEVELS)),
    designation: createTextArbitrary("designation"),
    country: fc.option(fc.constantFrom(...WINE_COUNTRIES, "MT")),
    region: createTextArbitrary("region"),
    tags: fc.subarray([...WINE_TAGS]),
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

/** Each wine has up to two duplicates, with the same or other values, and any wine can be inactive. */
const storedWinesArbitrary = fc
  .array(
    fc.tuple(wineArbitrary, fc.array(fc.option(wineArbitrary, { freq: 3 }), { maxLength: 2 })),
    {
      minLength: 1,
      maxLength: 6,
    },
  )
  .map((groups) =>
    groups.flatMap(([wine, otherWines]) => {
      const { name, producer, vintage, colour, sparkling } = wine;
      const identity = { name, producer, vintage, colour, sparkling };
      return [wine, ...otherWines.map((otherWine) => ({ ...(otherWine ?? wine), ...identity }))];
    }),
  )
  .chain((wines) =>
    fc.subarray(wines, { minLength: 1 }).map((activeWines) =>
      wines.map((wine, index) => ({
        ...wine,
        id: `wine-${index}`,
        active: activeWines.includes(wine),
      })),
    ),
  );

it("imports an export as the same wines, and as no change to the exporting venue", async () => {
  await fc.assert(
    fc.asyncProperty(
      storedWinesArbitrary,
      fc.constantFrom(...LANGUAGES),
      async (storedWines, language) => {
        const bytes = Buffer.from(exportWineList(storedWines, language));
        const activeWines = storedWines.filter(({ active }) => active);
        const deactivatedWines = storedWines.map((wine) => ({ ...wine, active: false }));
        const copiedWines = activeWines.map((wine) => ({ ...wine, id: `copy-${wine.id}` }));

        expect(await planImport(bytes)).toMatchObject({
          errors: [],
          created: activeWines.map(({ id, ...fields }) => fields),
          ignoredColumns: [],
        });
        expect((await planImport(bytes, [...storedWines].reverse())).unchanged).toEqual(
          activeWines,
        );
        expect((await planImport(bytes, deactivatedWines)).updated).toMatchObject(activeWines);
        expect((await planImport(bytes, copiedWines)).unchanged).toEqual(copiedWines);
      },
    ),
    { seed: 6, numRuns: 150 },
  );
});

it("writes text that starts like a formula with an apostrophe", async () => {
  const { created } = await planImport([
    "Name;Producer;Colour;150 ml;Description",
    "=1+1;@home;red;89,50;-10 %",
  ]);

  expect(writeWineList(created, "cs")).toBe(
    "\ufeffNázev;Vinařství;Ročník;Barva;Šumivé;Sklenička (ml);Cena;Měna;Popis;Přívlastek;Sladkost;Země;Oblast;Štítky\r\n" +
      `"'=1+1";"'@home";NV;Červené;ne;150;89,50;CZK;"'-10 %";;;;;\r\n`,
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
