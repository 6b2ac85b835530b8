import { convertDraftRow } from "@decivino/common";
import { wineDraftSchema, wineReviewSchema } from "@decivino/validators";
import fc from "fast-check";
import { expect, it } from "vitest";
import { draftSource } from "./plan-import";

/** `FUZZ_RUN_COUNT=100000` makes a longer run. */
const PARAMETERS = { seed: 18, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 300) };

const DESCRIPTION = "Voní po kdoulích a lipovém květu.";
const LAYOUTS: ((name: string, size: string, price: string) => string[])[] = [
  (name, size, price) => [`${name} ${size} ${price}`],
  (name, size, price) => [`${size} ${name} ........ ${price}`, DESCRIPTION],
  (name, size, price) => [name, DESCRIPTION, `${size}${price}`, ""],
  (name, size, price) => [name, size, price, "0,75 l", "1 900 Kč", DESCRIPTION],
  (name, size, price) => [`${name}\t${price} / ${size}`],
];

const wineArbitrary = fc.record({
  name: fc
    .tuple(
      fc.constantFrom("Alfa", "Stará hora", "Château Vert", "MONTE"),
      fc.constantFrom("", " Riesling", " Pálava"),
    )
    .map((words) => words.join("")),
  glassMl: fc.constantFrom(100, 125, 150, 200),
  price: fc.integer({ min: 20, max: 300 }),
});

it("reads back any wines in any layout and notation", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(wineArbitrary, { minLength: 1, selector: ({ name }) => name }),
      fc.constantFrom(...LAYOUTS),
      fc.constantFrom([1000, " l"] as const, [100, "dcl"] as const, [1, " ml"] as const),
      fc.constantFrom(" Kč", ",-", ",00", ",– Kč"),
      async (wines, formatWine, [mlPerUnit, unit], priceSuffix) => {
        const lines = wines.flatMap(({ name, glassMl, price }) =>
          formatWine(
            name,
            String(glassMl / mlPerUnit).replace(".", ",") + unit,
            price + priceSuffix,
          ),
        );

        expect((await draftSource(["Bílá vína", ...lines])).rows).toMatchObject(
          wines.map(({ name, glassMl, price }) => ({
            name,
            colour: "white",
            pours: [{ glassMl, priceMinor: price * 100 }],
            questions: [],
          })),
        );
      },
    ),
    PARAMETERS,
  );
});

const FRAGMENTS = [
  ..."\n\n\n\t;;  ,/-–()\"'%€.⅛\u0301\u0007\u200b",
  ..."Název|Cena|Barva|Objem|Ročník|Skladem|Bílá vína|Pálava|Merlot|Vinařství Hora|Pivo|bottle|glass|suché|dtto|vyprodáno|0,1 l|0,75|150|55 Kč|0|2022|1.250|1/8|#REF!".split(
    "|",
  ),
];

it("drafts any text, and the API accepts each row that has no question", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(
        "",
        "Název;Barva;0,1 l\nKerner;",
        "Název;Objem;Cena;Popis\nKerner;",
        "Bílá vína 0,1 l\n",
      ),
      fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 60, size: "max" }),
      async (prefix, text) => {
        const { rows, listVersion } = wineDraftSchema.parse(await draftSource([prefix + text]));
        const wines = rows
          .filter(({ isIncluded, questions }) => isIncluded && questions.length === 0)
          .map(convertDraftRow);

        expect(wineReviewSchema.safeParse({ listVersion, wines }).error).toBeUndefined();
        expect(new Set(rows.map(({ sourceKey }) => sourceKey)).size).toBe(rows.length);
      },
    ),
    PARAMETERS,
  );
});
