import { SERVER_RESOURCES } from "@decivino/locales/server";
import type { Currency, Language, WineFields } from "@decivino/validators";
import { writeWineList } from "./write-wine-list";

/** Scales the example prices to amounts that are usual in each currency. */
const PRICE_STEP_MINOR: Record<Currency, number> = { CZK: 500, PLN: 150, EUR: 30 };

const EXAMPLES = [
  { key: "white", colour: "white", sparkling: false, vintage: 2024, priceStepCount: 19 },
  { key: "red", colour: "red", sparkling: false, vintage: 2022, priceStepCount: 24 },
  { key: "sparkling", colour: "rosé", sparkling: true, vintage: null, priceStepCount: 28 },
] as const;

/** Returns an example list that shows each column, a second pour and a non-vintage wine. */
export function writeWineListTemplate(currency: Currency, language: Language): string {
  const { example } = SERVER_RESOURCES[language].translation.spreadsheet;
  const stepMinor = PRICE_STEP_MINOR[currency];
  const wines = EXAMPLES.map(({ key, priceStepCount, ...fields }): WineFields => ({
    ...example[key],
    ...fields,
    producer: example.producer,
    sweetness: "dry",
    designation: fields.sparkling ? "Brut" : "",
    country: example.country,
    region: example.region,
    tags: key === "red" ? ["organic"] : [],
    glassMl: 150,
    priceMinor: priceStepCount * stepMinor,
    currency,
    extraPours: fields.sparkling
      ? []
      : [{ glassMl: 50, priceMinor: Math.ceil(priceStepCount / 3) * stepMinor }],
    active: true,
  }));
  return writeWineList(wines, language);
}
