import { z } from "zod";
import { LIMITS } from "./limits";
import { countSchema, describeIssue, idSchema } from "./primitives.validator";
import { rowLocationSchema, storedWineSchema } from "./wine-import.validator";
import { hasDistinctPourVolumes, wineFieldsSchema } from "./wines.validator";

export const COLUMN_FIELDS = [
  "name",
  "producer",
  "vintage",
  "designation",
  "colour",
  "sparkling",
  "sweetness",
  "category",
  "country",
  "region",
  "tags",
  "description",
  "price",
  "volume",
  "currency",
  "bottle",
  "available",
  "soldOut",
  "id",
  "ignored",
] as const;
export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** By the `key` of a draft's column. */
export type ColumnAssignments = Record<string, ColumnField>;

const ASSIGNMENT_SOURCE = `[^:,\\x00-\\x1f]{1,80}:(?:${COLUMN_FIELDS.join("|")})`;

/** `ColumnAssignments` as `key:field,key:field`. */
const columnAssignmentsSchema = z
  .string()
  .regex(
    new RegExp(
      `^(?:${ASSIGNMENT_SOURCE}(?:,${ASSIGNMENT_SOURCE}){0,${LIMITS.importColumnCount - 1}})?$`,
    ),
  )
  .default("");

export const wineDraftQuerySchema = z.object({ columns: columnAssignmentsSchema });

export const QUESTION_CODES = [
  "multiple_sheets",
  "filtered_rows",
  "uncertain_wine",
  "uncertain_glass",
  "uncertain_availability",
  "conflicting_rows",
  "possible_match",
  "multiple_matches",
  "missing_volume",
  "invalid_currency",
  "conflicting_currency",
  "missing_colour",
  "uncertain_colour",
  "detached_price",
  "missing_price",
  "invalid_price",
  "ambiguous_price",
  "uncertain_price",
  "unexpected_cell",
  "too_many_pours",
  "missing_value",
  "uncertain_name",
  "malformed_quotes",
  "invalid_vintage",
  "text_too_long",
  "invalid_value",
] as const;
export type QuestionCode = (typeof QUESTION_CODES)[number];

export const EXCLUSION_REASONS = [
  "unavailable",
  "no_glass",
  "no_price",
  "not_wine",
  "hidden",
  "declined",
] as const;
export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

const { shape } = storedWineSchema;

const draftPourSchema = z.object({ glassMl: z.int().nullable(), priceMinor: z.int().nullable() });
export type DraftPour = z.output<typeof draftPourSchema>;

// Codes and reasons are not enums, because a later server can add values.
const draftRowSchema = rowLocationSchema.extend({
  sourceText: z.string(),
  /** Identifies the row in this draft and in later drafts of the same source. */
  sourceKey: z.string(),
  /** The stored wine that the row updates. */
  wineId: idSchema.nullable(),
  name: z.string().nullable(),
  producer: z.string().nullable(),
  vintage: shape.vintage,
  designation: z.string().nullable(),
  colour: shape.colour.nullable(),
  sparkling: shape.sparkling.nullable(),
  sweetness: shape.sweetness,
  country: shape.country,
  region: z.string().nullable(),
  tags: shape.tags,
  description: z.string().nullable(),
  currency: shape.currency.nullable(),
  pours: z.array(draftPourSchema),
  isIncluded: z.boolean(),
  exclusionReason: z.string().nullable(),
  /** `field` is a property of the row or of a pour, and `code` a `QuestionCode`. */
  questions: z.array(z.object({ field: z.string(), code: z.string() })),
});
export type DraftRow = z.output<typeof draftRowSchema>;
export type DraftQuestion = { field: keyof DraftRow | keyof DraftPour; code: QuestionCode };

const draftColumnSchema = z.object({
  key: z.string(),
  title: z.string(),
  /** A `ColumnField`, or `null` for an unknown title. */
  field: z.string().nullable(),
  example: z.string(),
});
export type DraftColumn = z.output<typeof draftColumnSchema>;

export const wineDraftSchema = z.object({
  rows: z.array(draftRowSchema),
  /** Empty unless the source is a table. */
  columns: z.array(draftColumnSchema),
  /** The active wines, and the inactive ones that have the name of a row. */
  storedWines: z.array(storedWineSchema),
  /** Changes whenever one of the venue's wines does. */
  listVersion: z.string(),
});
export type WineDraft = z.output<typeof wineDraftSchema>;

/** Zod validates every item before it checks an array's length, and this body can hold millions. */
function truncateArrays<Value>(value: Value, maxLength: number): Value {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
  for (const items of Object.values(value)) if (Array.isArray(items)) items.splice(maxLength + 1);
  return value;
}

const sourceKeySchema = z.string().regex(/^[\w.-]{1,60}$/);

const reviewedWineSchema = wineFieldsSchema
  .omit({ active: true })
  .extend({ sourceKey: sourceKeySchema, wineId: idSchema.nullable() })
  .refine(hasDistinctPourVolumes, {
    path: ["extraPours"],
    ...describeIssue("duplicate_pour", "glassMl must differ between all pours of a wine"),
  });
export type ReviewedWine = z.output<typeof reviewedWineSchema>;

const reviewSchema = z.object({
  listVersion: z.string().max(60),
  /** The included rows. */
  wines: z
    .array(z.preprocess((wine: ReviewedWine) => truncateArrays(wine, 10), reviewedWineSchema))
    .max(LIMITS.winesPerVenue),
  excludedSourceKeys: z.array(sourceKeySchema).max(LIMITS.winesPerVenue).default([]),
  deactivatedWineIds: z.array(idSchema).max(LIMITS.winesPerVenue).default([]),
  columns: columnAssignmentsSchema,
});
export type WineReview = z.output<typeof reviewSchema>;

export const wineReviewSchema = z.preprocess(
  (review: z.input<typeof reviewSchema>) => truncateArrays(review, LIMITS.winesPerVenue),
  reviewSchema,
);

export const appliedReviewSchema = z.object({
  createdCount: countSchema,
  updatedCount: countSchema,
  deactivatedCount: countSchema,
});
export type AppliedReview = z.output<typeof appliedReviewSchema>;
