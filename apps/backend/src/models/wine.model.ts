import { randomUUID } from "node:crypto";
import { getDefaultCurrency } from "@decivino/common";
import type { CreateWineInput } from "@decivino/validators";
import type { VenueRecord, WineRecord } from "./records";

export function createWineRecord(
  venue: Pick<VenueRecord, "id" | "country">,
  input: CreateWineInput,
): WineRecord {
  return {
    ...input,
    id: input.id ?? randomUUID(),
    venueId: venue.id,
    currency: input.currency ?? getDefaultCurrency(venue.country),
    ratingSum: 0,
    ratingCount: 0,
    ratingAvg: null,
  };
}
