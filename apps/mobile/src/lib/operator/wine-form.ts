import { formatAmount, getDefaultCurrency, parseAmount } from "@decivino/common";
import {
  hasDistinctPourVolumes,
  LIMITS,
  wineFieldsSchema,
  type Language,
  type OperatorVenue,
  type Pour,
  type Wine,
} from "@decivino/validators";
import { z } from "zod";
import { createFormIssue } from "@/lib/form/form-issues";

const DEFAULT_GLASS_ML = 100;

const volumeTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d+\s*(ml)?$/i.test(text),
    createFormIssue("invalid_volume", "glassMl must be a whole number of millilitres"),
  )
  .transform((text) => Number.parseInt(text, 10))
  .pipe(wineFieldsSchema.shape.glassMl);

const priceTextSchema = z.string().transform((text, context) => {
  const result = parseAmount(text);
  if (result.success && result.amountMinor <= LIMITS.priceMinor) return result.amountMinor;

  const reason = result.success ? "excessive" : result.reason;
  context.addIssue(createFormIssue(`${reason}_price`, `price "${text}" is ${reason}`));
  return z.NEVER;
});

const vintageTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^(\d{4}|nv)?$/i.test(text),
    createFormIssue("invalid_vintage", "vintage must be four digits, NV or empty"),
  )
  .transform((text) => (/\d/.test(text) ? Number(text) : null))
  .pipe(wineFieldsSchema.shape.vintage);

const pourFormSchema = z.object({ glassMl: volumeTextSchema, priceMinor: priceTextSchema });
type PourFormValues = z.input<typeof pourFormSchema>;

/** Omits `active`, so that saving the form never undoes a colleague's switch. */
export const wineFormSchema = wineFieldsSchema
  .omit({ active: true })
  .extend({
    ...pourFormSchema.shape,
    vintage: vintageTextSchema,
    extraPours: z.array(pourFormSchema),
    /** A form value, so that a refetch cannot change it once editing starts. */
    previousExtraPours: wineFieldsSchema.shape.extraPours,
  })
  .refine(hasDistinctPourVolumes, {
    path: ["glassMl"],
    ...createFormIssue("duplicate_pour", "glassMl must differ between all pours"),
  });
export type WineFormValues = z.input<typeof wineFormSchema>;
export type WineFormOutput = z.output<typeof wineFormSchema>;

export const EMPTY_POUR: PourFormValues = { glassMl: "", priceMinor: "" };

export const EMPTY_WINE: WineFormValues = {
  ...EMPTY_POUR,
  name: "",
  producer: "",
  vintage: "",
  colour: "white",
  sparkling: false,
  currency: "EUR",
  sweetness: null,
  designation: "",
  country: null,
  region: "",
  tags: [],
  extraPours: [],
  previousExtraPours: [],
  description: "",
};

function findMostFrequent<Value>(values: Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, left], [, right]) => right - left)[0]?.[0];
}

/** A new wine starts with the venue's usual glass and currency. */
export function createWineFormValues({
  wines,
  country,
}: Pick<OperatorVenue, "wines" | "country">): WineFormValues {
  return {
    ...EMPTY_WINE,
    glassMl: String(findMostFrequent(wines.map((wine) => wine.glassMl)) ?? DEFAULT_GLASS_ML),
    currency: findMostFrequent(wines.map((wine) => wine.currency)) ?? getDefaultCurrency(country),
  };
}

export function convertToWineFormValues(wine: Wine, language: Language): WineFormValues {
  const formatPour = ({ glassMl, priceMinor }: Pour): PourFormValues => ({
    glassMl: String(glassMl),
    priceMinor: formatAmount(priceMinor, language),
  });
  return {
    ...wine,
    ...formatPour(wine),
    vintage: String(wine.vintage ?? ""),
    extraPours: wine.extraPours.map(formatPour),
    previousExtraPours: wine.extraPours,
  };
}
