import { z } from "zod";
import { countSchema, createListSchema, idSchema, timestampSchema } from "./primitives.validator";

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

const reportReasonSchema = z.enum([
  ...ABUSE_REASONS,
  ...REPORT_REASONS_BY_TARGET_TYPE.wine,
  ...REPORT_REASONS_BY_TARGET_TYPE.venue,
]);
export type ReportReason = z.output<typeof reportReasonSchema>;

const reportFieldsSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
});

export const createReportSchema = reportFieldsSchema
  .extend({ id: idSchema.optional() })
  .superRefine(({ targetType, reason }, context) => {
    const allowedReasons: readonly ReportReason[] = REPORT_REASONS_BY_TARGET_TYPE[targetType];
    if (allowedReasons.includes(reason)) return;
    context.addIssue({
      code: "custom",
      path: ["reason"],
      message: `reason for targetType ${targetType} must be one of ${allowedReasons.join(", ")}, received ${reason}`,
    });
  });
export type CreateReportInput = z.output<typeof createReportSchema>;

export const reportSchema = reportFieldsSchema.extend({ id: idSchema, createdAt: timestampSchema });
export type Report = z.output<typeof reportSchema>;

/** The oldest open report with a given target and reason. Resolving it resolves all `reportCount` of them. */
export const openReportSchema = reportSchema.extend({
  reportCount: countSchema,
  venueId: idSchema,
  venueName: z.string(),
  wineName: z.string().nullable(),
});
export type OpenReport = z.output<typeof openReportSchema>;
export const openReportListSchema = createListSchema(openReportSchema);
