import { z } from "zod";
import { countSchema, languageSchema, queryFlagSchema } from "./primitives.validator";
import { wineSchema } from "./wines.validator";

export const wineImportQuerySchema = z.object({
  dryRun: queryFlagSchema,
  deactivateMissing: queryFlagSchema,
});
export type WineImportQuery = z.output<typeof wineImportQuerySchema>;

/** `language` defaults to that of the user. */
export const wineExportQuerySchema = z.object({ language: languageSchema.optional() });

export const rowLocationSchema = z.object({
  /** `null` unless the file has several sheets. */
  sheet: z.string().nullable(),
  /** One-based, as a spreadsheet program numbers it. */
  row: z.int(),
});
export type RowLocation = z.output<typeof rowLocationSchema>;

export const importErrorSchema = rowLocationSchema.extend({
  /** The text of the header cell; `null` when no single column is the cause. */
  column: z.string().nullable(),
  /** Not an enum, because a later server can add codes. */
  code: z.string(),
  value: z.string(),
  message: z.string(),
});
export type ImportError = z.output<typeof importErrorSchema>;

const skippedRowSchema = rowLocationSchema.extend({ value: z.string() });
export type SkippedRow = z.output<typeof skippedRowSchema>;

export const storedWineSchema = wineSchema.omit({
  venueId: true,
  ratingAvg: true,
  ratingCount: true,
});
export type StoredWine = z.output<typeof storedWineSchema>;
const wineValuesSchema = storedWineSchema.omit({ id: true });

/** When `errors` is not empty, the arrays of wines are. */
export const wineImportResultSchema = z.object({
  created: z.array(wineValuesSchema),
  updated: z.array(storedWineSchema.extend({ previous: wineValuesSchema })),
  unchanged: z.array(storedWineSchema),
  /** Active wines that the file does not list. */
  missing: z.array(storedWineSchema),
  /** The missing wines when `deactivateMissing` is set. */
  deactivated: z.array(storedWineSchema),
  /** Omitted rows that are not errors: hidden rows, other drinks and wines not sold by the glass. */
  skippedRows: z.array(skippedRowSchema),
  ignoredColumns: z.array(z.string()),
  /** The first errors of `errorCount`. */
  errors: z.array(importErrorSchema),
  errorCount: countSchema,
});
export type WineImportResult = z.output<typeof wineImportResultSchema>;
