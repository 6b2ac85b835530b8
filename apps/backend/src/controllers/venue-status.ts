import type { VenueDecision } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { VenueRecord } from "../models/records";
import { applyVenueDecision } from "../models/venue-status.model";
import { indexById } from "./index-by-id";
import { createVenueNotice, enqueueNotice } from "./notices";

async function notifyOperators(
  transaction: Repositories,
  venues: VenueRecord[],
  now: Date,
): Promise<void> {
  const venuesById = indexById(venues);
  for (const link of await transaction.operators.listByVenues([...venuesById.keys()])) {
    const venue = venuesById.get(link.venueId);
    if (!venue) continue;
    const kind = venue.status === "hidden" ? "venueHidden" : "venueRestored";
    const notice = createVenueNotice(kind, venue, venue.hiddenReason);
    await enqueueNotice(transaction, link.userId, notice, now);
  }
}

/** Saves the locked `venues` with `decision` applied. Every change of status passes through here. */
export async function saveVenueDecision(
  transaction: Repositories,
  venues: VenueRecord[],
  decision: VenueDecision,
  now: Date,
): Promise<void> {
  const changes = venues.map((venue) => ({
    previousStatus: venue.status,
    venue: { ...applyVenueDecision(venue, decision), updatedAt: now.toISOString() },
  }));
  await transaction.venues.saveVenues(changes.map(({ venue }) => venue));
  await transaction.jobs.releaseWithheldJobs(
    changes.flatMap(({ venue }) => (venue.status === "approved" ? venue.id : [])),
  );

  const hiddenOrRestoredVenues = changes.flatMap(({ previousStatus, venue }) =>
    venue.status === (previousStatus === "hidden" ? "approved" : "hidden") ? venue : [],
  );
  await notifyOperators(transaction, hiddenOrRestoredVenues, now);
}
