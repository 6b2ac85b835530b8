import { calculateDistanceKm, mergeClosures, mergeHours } from "@decivino/common";
import {
  closedDateRangesInputSchema,
  listingStateSchema,
  openingHoursInputSchema,
  type List,
  type OperatorVenue,
  type OperatorVenueSummary,
  type UpdateVenueInput,
  type User,
  type VenueAudience,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { mergeListEdit } from "../models/list-merge";
import { getDecidedStatus } from "../models/venue-status.model";
import { applyVenueChanges, toVenueProfile, toVenueSummary } from "../models/venue.model";
import { listRecentEvents } from "./events.controller";
import { saveVenueDecision } from "./venue-status";
import { getVenue, lockVenue } from "./venues.controller";
import { listRecentWines, saveWineListChanges } from "./wines.controller";

/** A form that sends a town's position back, rounded, has not placed the pin. */
const MIN_PIN_MOVE_KM = 0.001;

export async function listOperatedVenues(
  repositories: Repositories,
  user: User,
): Promise<List<OperatorVenueSummary>> {
  const venues = await repositories.venues.listVenues(user.operatedVenueIds);
  const { compare } = new Intl.Collator(user.language);
  venues.sort(
    (left, right) => compare(left.name, right.name) || compare(left.address, right.address),
  );
  return {
    items: venues.map((venue) => ({
      ...toVenueSummary(venue),
      ...listingStateSchema.parse(venue),
    })),
  };
}

export async function getOperatorVenue(
  repositories: Repositories,
  venueId: string,
  now: Date,
): Promise<OperatorVenue> {
  const venue = await getVenue(repositories, venueId);
  return {
    ...toVenueProfile(venue),
    ...listingStateSchema.parse(venue),
    ...(await listRecentWines(repositories, venueId)),
    events: await listRecentEvents(repositories, venueId, now),
  };
}

export async function getVenueAudience(
  { favourites, subscriptions }: Repositories,
  venueId: string,
): Promise<VenueAudience> {
  return {
    favouriteCount: await favourites.countByVenue(venueId),
    subscriberCount: await subscriptions.countByVenue(venueId),
    notifiedSubscriberCount: await subscriptions.countNotifiable(venueId),
  };
}

export function updateVenue(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
  { previousHours, previousClosedDateRanges, ...changes }: UpdateVenueInput,
): Promise<OperatorVenue> {
  return dataStore.runTransaction(async (transaction) => {
    const venue = await lockVenue(transaction, venueId);
    const hours = mergeListEdit({
      fieldName: "hours",
      schema: openingHoursInputSchema,
      mergeItems: mergeHours,
      storedItems: venue.hours,
      submittedItems: changes.hours,
      previousItems: previousHours,
    });
    const closedDateRanges = mergeListEdit({
      fieldName: "closedDateRanges",
      schema: closedDateRangesInputSchema,
      mergeItems: mergeClosures,
      storedItems: venue.closedDateRanges,
      submittedItems: changes.closedDateRanges,
      previousItems: previousClosedDateRanges,
    });
    const now = clock.now();
    const changedVenue = applyVenueChanges(venue, { ...changes, hours, closedDateRanges }, now);
    if (venue.isPositionApproximate && calculateDistanceKm(venue, changedVenue) > MIN_PIN_MOVE_KM) {
      const pinnedVenue = { ...changedVenue, isPositionApproximate: false };
      await saveVenueDecision(transaction, [pinnedVenue], { status: getDecidedStatus(venue) }, now);
    } else {
      await transaction.venues.saveVenues([changedVenue]);
    }
    return getOperatorVenue(transaction, venueId, now);
  });
}

export function confirmWineList(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
): Promise<OperatorVenue> {
  return dataStore.runTransaction(async (transaction) => {
    await saveWineListChanges(transaction, await lockVenue(transaction, venueId), [], clock.now());
    return getOperatorVenue(transaction, venueId, clock.now());
  });
}
