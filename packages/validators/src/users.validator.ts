import { z } from "zod";
import { LIMITS } from "./limits";
import {
  countSchema,
  createListSchema,
  createTextSchema,
  idSchema,
  languageSchema,
  timestampSchema,
} from "./primitives.validator";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, { abort: true })
  .check(z.email());
export const displayNameSchema = createTextSchema(LIMITS.displayNameLength).min(1);

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string().nullable(),
  role: z.enum(["member", "operator", "admin"]),
  language: languageSchema,
  notificationsEnabled: z.boolean(),
  operatorDigestEnabled: z.boolean().default(true),
  adminDigestEnabled: z.boolean().default(true),
  suspended: z.boolean(),
  operatedVenueIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type User = z.output<typeof userSchema>;

export const updateUserSchema = z
  .object({
    displayName: displayNameSchema,
    language: languageSchema,
    notificationsEnabled: z.boolean(),
    operatorDigestEnabled: z.boolean(),
    adminDigestEnabled: z.boolean(),
  })
  .partial();
export type UpdateUserInput = z.output<typeof updateUserSchema>;

export const taskCountsSchema = z.object({
  /** The user's own claims that await a decision. */
  pendingClaimCount: countSchema,
  /** Open reports of the venues that the user operates. */
  guestReportCount: countSchema,
  /** Claims, reports and venues that await an administrator; 0 for any other user. */
  adminQueueCount: countSchema,
});
export type TaskCounts = z.output<typeof taskCountsSchema>;

export const pushTokenSchema = z.object({
  token: z
    .string()
    .max(1024)
    .regex(/^[!-~]+$/, "must be printable ASCII without spaces"),
  platform: z.enum(["ios", "android"]),
  /** The language of this device's notifications. Defaults to the account's. */
  language: languageSchema.optional(),
});
export type PushToken = z.output<typeof pushTokenSchema>;

const blockedUserSchema = z.object({
  userId: idSchema,
  displayName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type BlockedUser = z.output<typeof blockedUserSchema>;
export const blockListSchema = createListSchema(blockedUserSchema);

/** Keeps unknown fields, because the app saves the export as the server sent it. */
export const accountExportSchema = z.looseObject({
  exportedAt: timestampSchema,
  user: userSchema.loose(),
});
export type AccountExport = z.output<typeof accountExportSchema>;
