import { z } from "zod";
import { LANGUAGES } from "./constants";
import { LIMITS } from "./limits";
import { limitLineBreaks } from "./line-breaks";

/** Identifies a custom issue in `issue.params.reason`, so that a form can translate it. */
export type ValidationReason =
  | "invalid_characters"
  | "invalid_website"
  | "intervals_overlap"
  | "end_before_start"
  | "duplicate_pour"
  | "date_out_of_range";

type CustomIssue = { message: string; params: { reason: ValidationReason } };

export function describeIssue(reason: ValidationReason, message: string): CustomIssue {
  return { message, params: { reason } };
}

/** Control characters other than tab and line feed, and unpaired surrogates. */
const INVALID_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

/** Zero-width spaces and direction controls, which arrive unseen in pasted text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Normalization is quadratic in a run of combining marks. Unicode's stream-safe format allows 30. */
const LONG_MARK_RUN_PATTERN = /[\p{M}\uff9e\uff9f]{31}/u;

/** Leaves room for decomposed letters, surrogate pairs and padding. */
const MAX_RAW_LENGTH_RATIO = 10;

/** `String.prototype.normalize` in linear time: text with a long run of marks is not changed. */
export function normalizeUnicode(text: string, form: "NFC" | "NFKD" = "NFC"): string {
  return LONG_MARK_RUN_PATTERN.test(text) ? text : text.normalize(form);
}

function normalizeText(text: string): string {
  return normalizeUnicode(text.replace(INVISIBLE_CHARACTER_PATTERN, ""))
    .replace(/\r\n?/g, "\n")
    .trim();
}

/** Returns the length that the text schemas compare with their limit. */
export function countCharacters(text: string): number {
  return [...normalizeText(text)].length;
}

export function createMultilineTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) =>
      text.length > maxLength * MAX_RAW_LENGTH_RATIO ? text : normalizeText(text),
    )
    .max(maxLength)
    .refine(
      (text) => !INVALID_CHARACTER_PATTERN.test(text) && !LONG_MARK_RUN_PATTERN.test(text),
      describeIssue(
        "invalid_characters",
        "must not contain control characters, unpaired surrogates or over 30 combining marks in a row",
      ),
    )
    .overwrite((text) => limitLineBreaks(text, maxLength));
}

/** Single-line text: each run of white space becomes one space. */
export function createTextSchema(maxLength: number): z.ZodString {
  return createMultilineTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, " "));
}

/** Multiline text for which an absent or blank value becomes `null`. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodPipe<z.ZodOptional<z.ZodNullable<z.ZodString>>, z.ZodType<string | null>> {
  return createMultilineTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

/** An optional request property, for which `null` means absent, as it does in responses. */
export function createOptionalSchema<Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodOptional<z.ZodType<Output | undefined, Input | null>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}
export type List<Item> = { items: Item[] };

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** A numeric query parameter. `z.coerce.number()` would read an empty value as 0. */
export function createQueryNumberSchema(numberSchema: z.ZodNumber): z.ZodType<number, unknown> {
  return z.preprocess(
    (value) => (typeof value === "string" && value.trim() !== "" ? Number(value) : value),
    numberSchema,
  );
}

export const queryBooleanSchema = z
  .stringbool({ truthy: ["true", "1"], falsy: ["false", "0"] })
  .meta({ enum: ["true", "false", "1", "0"] });

/** A parameter without a value, as in `?dryRun`, is true. */
export const queryFlagSchema = z
  .preprocess((value) => (value === "" ? "true" : value), queryBooleanSchema)
  .default(false);

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const languageSchema = z.enum(LANGUAGES);
export const searchQuerySchema = createTextSchema(LIMITS.searchQueryLength);
export const countSchema = z.int().min(0);

export const timestampSchema = z.iso.datetime({ offset: true });

const MIN_TIMESTAMP_MS = Date.UTC(2000, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(2100, 0, 1);

/** Accepts any UTC offset and outputs UTC. */
export const timestampInputSchema = timestampSchema
  .refine(
    (timestamp) =>
      Date.parse(timestamp) >= MIN_TIMESTAMP_MS && Date.parse(timestamp) < MAX_TIMESTAMP_MS,
    describeIssue("date_out_of_range", "year must be in [2000, 2100)"),
  )
  .transform((timestamp) => new Date(timestamp).toISOString());

export const pageQuerySchema = z.object({ cursor: z.string().min(1).max(1000).optional() });
export type PageQuery = z.output<typeof pageQuerySchema>;

/** A response that is UTF-8 CSV with a byte order mark, not JSON. */
export const csvFileSchema = z.instanceof(Uint8Array);
