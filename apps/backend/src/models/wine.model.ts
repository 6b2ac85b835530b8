import { randomUUID } from "node:crypto";
import { getDefaultCurrency, mergeExtraPours, mergeStandardPour } from "@decivino/common";
import {
  hasDistinctPourVolumes,
  wineFieldsSchema,
  type CreateWineInput,
  type UpdateWineInput,
} from "@decivino/validators";
import { InvalidFieldError, RequestError } from "../errors";
import { mergeListEdit } from "./list-merge";
import type { VenueRecord, WineRecord } from "./records";

export function createWineRecord(
  venue: Pick<VenueRecord, "id" | "country" | "updatedAt">,
  input: CreateWineInput,
): WineRecord {
  return {
    ...input,
    id: input.id ?? randomUUID(),
    venueId: venue.id,
    currency: input.currency ?? getDefaultCurrency(venue.country),
    editedAt: venue.updatedAt,
    isDeleted: false,
    ratingSum: 0,
    ratingCount: 0,
    ratingAvg: null,
  };
}

export function applyWineChanges(
  storedWine: WineRecord,
  { previousPour, previousExtraPours, ...changes }: UpdateWineInput,
): WineRecord {
  const [{ glassMl, priceMinor } = storedWine] = mergeListEdit({
    fieldName: "glassMl and priceMinor",
    schema: wineFieldsSchema.shape.extraPours,
    mergeItems: mergeStandardPour,
    storedItems: [storedWine],
    submittedItems: [{ ...(previousPour ?? storedWine), ...changes }],
    previousItems: previousPour && [previousPour],
  });
  const extraPours = mergeListEdit({
    fieldName: "extraPours",
    schema: wineFieldsSchema.shape.extraPours,
    mergeItems: mergeExtraPours,
    storedItems: storedWine.extraPours,
    submittedItems: changes.extraPours,
    previousItems: previousExtraPours,
  });
  const wine = { ...storedWine, ...changes, glassMl, priceMinor, extraPours };
  if (hasDistinctPourVolumes(wine)) return wine;

  const message = "glassMl must differ between all pours of a wine";
  throw previousPour || previousExtraPours
    ? new RequestError("edit_conflict", `after a merge with another edit, ${message}`)
    : new InvalidFieldError("extraPours", message);
}
