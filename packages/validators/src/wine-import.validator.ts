import { z } from "zod";
import { queryBooleanSchema } from "./primitives.validator";

export const wineImportQuerySchema = z.object({
  dryRun: queryBooleanSchema.default(false),
  deactivateMissing: queryBooleanSchema.default(false),
});
export type WineImportQuery = z.output<typeof wineImportQuerySchema>;
