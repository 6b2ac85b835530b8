import type { Wine } from "@decivino/validators";
import {
  createWineFormValues,
  convertToWineFormValues,
  wineFormSchema,
} from "@/lib/operator/wine-form";

const FIELDS = {
  name: "Ryzlink rýnský",
  producer: "Sklep U Lípy",
  vintage: null,
  colour: "white",
  sparkling: false,
  sweetness: "dry",
  designation: "kabinet",
  country: "CZ",
  region: "Morava",
  tags: ["organic"],
  glassMl: 150,
  priceMinor: 1205,
  currency: "EUR",
  extraPours: [{ glassMl: 50, priceMinor: 450 }],
  description: "",
} satisfies Partial<Wine>;
const WINE: Wine = {
  ...FIELDS,
  id: "1",
  venueId: "2",
  active: false,
  ratingAvg: null,
  ratingCount: 0,
};

function parseForm(changes: object) {
  return wineFormSchema.safeParse({ ...convertToWineFormValues(WINE, "en"), ...changes });
}

describe("wineFormSchema", () => {
  it.each(["cs", "pl", "en"] as const)(
    "returns an untouched wine's fields without active in %s",
    (language) => {
      expect(wineFormSchema.parse(convertToWineFormValues(WINE, language))).toEqual({
        ...FIELDS,
        previousPour: { glassMl: 150, priceMinor: 1205 },
        previousExtraPours: FIELDS.extraPours,
      });
    },
  );

  it.each([
    ["priceMinor", "12,50", 1250],
    ["priceMinor", "12.50", 1250],
    ["priceMinor", "1 250", 125_000],
    ["priceMinor", "19.99", 1999],
    ["glassMl", " 125 ml", 125],
    ["vintage", "2021 ", 2021],
    ["vintage", "nv", null],
  ])("reads %s %j as %j", (name, text, expectedValue) => {
    expect(parseForm({ [name]: text }).data).toHaveProperty(name, expectedValue);
  });

  it.each([
    ["priceMinor", "", "invalid_price"],
    ["priceMinor", "-5", "invalid_price"],
    ["priceMinor", "1.250", "ambiguous_price"],
    ["priceMinor", "100001", "excessive_price"],
    ["glassMl", "0,1", "invalid_volume"],
    ["glassMl", "50 ml", "duplicate_pour"],
    ["vintage", "21", "invalid_vintage"],
  ])("rejects %s %j as %s", (name, text, reason) => {
    expect(parseForm({ [name]: text }).error?.issues).toMatchObject([
      { path: [name], params: { reason } },
    ]);
  });

  it("reports an extra pour's error on that pour", () => {
    const { error } = parseForm({ extraPours: [{ glassMl: "1", priceMinor: "5" }] });

    expect(error?.issues).toMatchObject([{ path: ["extraPours", 0, "glassMl"], minimum: 10 }]);
  });
});

describe("createWineFormValues", () => {
  it("starts with the most frequent glass and currency of the list", () => {
    const wines: Wine[] = [{ ...WINE, glassMl: 75, currency: "PLN" }, WINE, WINE];

    expect(createWineFormValues({ wines, country: "CZ" })).toMatchObject({
      glassMl: "150",
      currency: "EUR",
    });
  });

  it("starts the first wine with the country's currency", () => {
    expect(createWineFormValues({ wines: [], country: "PL" })).toMatchObject({
      glassMl: "100",
      currency: "PLN",
    });
  });
});
