import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { applyNextEvents } from "../models/event.model";
import type { VenueRecord } from "../models/records";

const REFRESH_BATCH_SIZE = 100;

/** Stores in each locked venue the events that its card shows. */
export async function saveNextEvents(
  transaction: Repositories,
  venues: VenueRecord[],
  now: Date,
): Promise<void> {
  const venueIds = venues.map(({ id }) => id);
  const events = await transaction.events.listByVenues(venueIds, now);
  await transaction.venues.saveVenues(venues.map((venue) => applyNextEvents(venue, events, now)));
}

/** Updates the venues whose stored events include one that has ended. */
export async function refreshNextEvents({ dataStore, clock }: StoreDependencies): Promise<void> {
  const now = clock.now();
  for (;;) {
    const venueIds = await dataStore.events.listOutdatedVenueIds(now, REFRESH_BATCH_SIZE);
    if (venueIds.length === 0) return;
    await dataStore.runTransaction(async (transaction) =>
      saveNextEvents(transaction, await transaction.venues.lockVenues(venueIds), now),
    );
  }
}
