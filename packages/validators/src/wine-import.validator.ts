import { z } from "zod";
import { countSchema, languageSchema, queryBooleanSchema } from "./primitives.validator";
import { wineSchema } from "./wines.validator";

/** A parameter without a value, as in `?dryRun`, is true. */
const queryFlagSchema = z
  .preprocess((value) => (value === "" ? "true" : value), queryBooleanSchema)
  .default(false);

export const wineImportQuerySchema = z.object({
  dryRun: queryFlagSchema,
  deactivateMissing: queryFlagSchema,
});
export type WineImportQuery = z.output<typeof wineImportQuerySchema>;

/** `language` defaults to that of the user. */
export const wineExportQuerySchema = z.object({ language: languageSchema.optional() });

const IMPORT_ERROR_CODES = [
  "header_not_found",
  "multiple_sheets",
  "duplicate_column",
  "missing_column",
  "no_data_rows",
  "filtered_rows",
  "hidden_column",
  "malformed_quotes",
  "unexpected_cell",
  "ambiguous_section",
  "missing_value",
  "missing_colour",
  "missing_volume",
  "missing_price",
  "invalid_value",
  "text_too_long",
  "invalid_vintage",
  "invalid_colour",
  "invalid_boolean",
  "invalid_volume",
  "ambiguous_volume",
  "volume_is_date",
  "invalid_price",
  "ambiguous_price",
  "price_count_mismatch",
  "ambiguous_merged_price",
  "invalid_currency",
  "conflicting_currency",
  "conflicting_rows",
  "duplicate_pour",
  "too_many_pours",
  "multiple_matches",
] as const;
export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];

export function isImportErrorCode(code: string): code is ImportErrorCode {
  return IMPORT_ERROR_CODES.some((knownCode) => knownCode === code);
}

const rowLocationSchema = z.object({
  /** `null` unless the file has several sheets. */
  sheet: z.string().nullable(),
  /** One-based, as a spreadsheet program numbers it. */
  row: z.int(),
});
export type RowLocation = z.output<typeof rowLocationSchema>;

export const importErrorSchema = rowLocationSchema.extend({
  /** The text of the header cell; `null` when no single column is the cause. */
  column: z.string().nullable(),
  /** An `ImportErrorCode`. Not an enum, because a later server can add codes. */
  code: z.string(),
  value: z.string(),
  message: z.string(),
});
export type ImportError = z.output<typeof importErrorSchema>;

const skippedRowSchema = rowLocationSchema.extend({ value: z.string() });
export type SkippedRow = z.output<typeof skippedRowSchema>;

const storedWineSchema = wineSchema.omit({ venueId: true, ratingAvg: true, ratingCount: true });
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
  /** Omitted rows that are not errors: hidden rows, notes and wines sold only by the bottle. */
  skippedRows: z.array(skippedRowSchema),
  ignoredColumns: z.array(z.string()),
  /** The first errors of `errorCount`. */
  errors: z.array(importErrorSchema),
  errorCount: countSchema,
});
export type WineImportResult = z.output<typeof wineImportResultSchema>;
