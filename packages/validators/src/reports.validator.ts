import { z } from "zod";
import { LIMITS } from "./limits";
import {
  countSchema,
  createListSchema,
  createOptionalSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "./primitives.validator";
import { wineSummarySchema } from "./ratings.validator";

const ABUSE_REASONS = ["offensive", "spam", "off_topic", "personal_data"] as const;

/** The `targetId` of a reply is the ID of the venue rating that carries it. */
export const REPORT_REASONS_BY_TARGET_TYPE = {
  rating: ABUSE_REASONS,
  reply: ABUSE_REASONS,
  wine: ["not_available"],
  venue: ["wrong_hours", "closed_permanently"],
} as const;

const reportTargetTypeSchema = z.enum(["rating", "reply", "wine", "venue"]);
export type ReportTargetType = z.output<typeof reportTargetTypeSchema>;

export type ReportReason = (typeof REPORT_REASONS_BY_TARGET_TYPE)[ReportTargetType][number];

/** False for a reason in the reporter's own words, which is shown untranslated. */
export function isStandardReportReason(reason: string): reason is ReportReason {
  return Object.values<readonly string[]>(REPORT_REASONS_BY_TARGET_TYPE).flat().includes(reason);
}

const reportFieldsSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  /** One of `REPORT_REASONS_BY_TARGET_TYPE`, or free text. */
  reason: createTextSchema(LIMITS.reasonLength).min(1),
});

export const createReportSchema = reportFieldsSchema.extend({ id: createOptionalSchema(idSchema) });
export type CreateReportInput = z.output<typeof createReportSchema>;

export const reportSchema = reportFieldsSchema.extend({ id: idSchema, createdAt: timestampSchema });
export type Report = z.output<typeof reportSchema>;

/** The oldest open report with a given target and reason. Resolving it resolves all `reportCount` of them. */
export const openReportSchema = reportSchema.extend({
  reportCount: countSchema,
  venueId: idSchema,
  venueName: z.string(),
  wineName: z.string().nullable(),
  wineSummary: wineSummarySchema.nullable(),
});
export type OpenReport = z.output<typeof openReportSchema>;
export const openReportListSchema = createListSchema(openReportSchema);
