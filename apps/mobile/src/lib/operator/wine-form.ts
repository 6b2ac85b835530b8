import {
  createWineIdentityKey,
  formatAmount,
  getDefaultCurrency,
  listPours,
  mergeExtraPours,
  mergeStandardPour,
  parseAmount,
} from "@decivino/common";
import {
  hasDistinctPourVolumes,
  LIMITS,
  pourSchema,
  wineFieldsSchema,
  type Language,
  type OperatorVenue,
  type Pour,
  type Wine,
  type WineFields,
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
    // Form values, so that a refetch cannot change them once editing starts.
    previousPour: pourSchema.optional(),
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

export function convertToWineFormValues(
  wine: Omit<WineFields, "active">,
  language: Language,
): WineFormValues {
  const formatPour = ({ glassMl, priceMinor }: Pour): PourFormValues => ({
    glassMl: String(glassMl),
    priceMinor: formatAmount(priceMinor, language),
  });
  return {
    ...wine,
    ...formatPour(wine),
    vintage: String(wine.vintage ?? ""),
    extraPours: wine.extraPours.map(formatPour),
    previousPour: { glassMl: wine.glassMl, priceMinor: wine.priceMinor },
    previousExtraPours: wine.extraPours,
  };
}

/** Returns the form of `storedWine` with the pour edits of `fields` applied, which win a conflict. */
export function mergeStoredPours(
  fields: WineFormOutput,
  storedWine: Wine,
  language: Language,
): WineFormValues {
  const [{ glassMl, priceMinor } = fields] = mergeStandardPour({
    storedItems: [storedWine],
    submittedItems: [fields],
    previousItems: [fields.previousPour ?? storedWine],
  }).items;
  const { items: extraPours } = mergeExtraPours({
    storedItems: storedWine.extraPours,
    submittedItems: fields.extraPours,
    previousItems: fields.previousExtraPours,
  });
  const { previousPour, previousExtraPours } = convertToWineFormValues(storedWine, language);
  return {
    ...convertToWineFormValues({ ...storedWine, glassMl, priceMinor, extraPours }, language),
    previousPour,
    previousExtraPours,
  };
}

/** Ignores an edit that leaves the identity of `editedWine` unchanged. */
export function findDuplicateWine(
  fields: WineFormOutput,
  editedWine: Wine | undefined,
  wines: Wine[],
): Wine | undefined {
  const identityKey = createWineIdentityKey(fields);
  const hasIdentity = (wine: Wine): boolean => createWineIdentityKey(wine) === identityKey;
  return editedWine && hasIdentity(editedWine)
    ? undefined
    : wines.find((wine) => wine.id !== editedWine?.id && hasIdentity(wine));
}

export function hasNewFreePour(fields: WineFormOutput, editedWine: Wine | undefined): boolean {
  const countFreePours = (wine: Wine | WineFormOutput): number =>
    listPours(wine).filter(({ priceMinor }) => priceMinor === 0).length;
  return countFreePours(fields) > (editedWine ? countFreePours(editedWine) : 0);
}
