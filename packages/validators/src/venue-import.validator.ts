import { z } from "zod";
import { countSchema, queryFlagSchema } from "./primitives.validator";
import { importErrorSchema } from "./wine-import.validator";

export const venueImportQuerySchema = z.object({
  approve: queryFlagSchema,
  invite: queryFlagSchema,
  /** Imports the valid rows of a file that also has invalid ones. */
  skipInvalid: queryFlagSchema,
  dryRun: queryFlagSchema,
});
export type VenueImportOptions = z.output<typeof venueImportQuerySchema>;

const importedRowSchema = z.object({
  row: z.int(),
  name: z.string(),
  address: z.string(),
  outcome: z.enum(["created", "updated", "unchanged", "skipped"]),
  /** Why the row or a part of it was left out, or what to check. */
  notes: z.array(
    z.enum([
      "hidden_venue",
      "hidden_row",
      "has_operator",
      "has_pending_claim",
      "doubtful_town",
      "incomplete_hours",
      "missing_email",
      "possible_duplicate",
    ]),
  ),
  /** The town whose position the venue has until its pin is placed, with its region. */
  approximatePlace: z.string().nullable(),
  invitedEmail: z.string().nullable(),
});
export type ImportedRow = z.output<typeof importedRowSchema>;

export const venueImportResultSchema = z.object({
  /** The valid rows. */
  rows: z.array(importedRowSchema),
  errors: z.array(importErrorSchema),
  ignoredColumns: z.array(z.string()),
  isWritten: z.boolean(),
  invalidRowCount: countSchema,
});
export type VenueImportResult = z.output<typeof venueImportResultSchema>;
