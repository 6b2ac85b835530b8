import {
  closedDateRangesInputSchema,
  openingHoursInputSchema,
  type List,
  type OperatorVenue,
  type OperatorVenueSummary,
  type UpdateVenueInput,
  type User,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { mergeListEdit } from "../models/list-merge";
import { applyVenueChanges, toVenueProfile, toVenueSummary } from "../models/venue.model";
import { getVenue, lockVenue } from "./venues.controller";
import { saveWineListChanges } from "./wines.controller";

export async function listOperatedVenues(
  repositories: Repositories,
  user: User,
): Promise<List<OperatorVenueSummary>> {
  const venues = await repositories.venues.listVenues(user.operatedVenueIds);
  venues.sort((left, right) => left.name.localeCompare(right.name, user.language));
  return { items: venues.map((venue) => ({ ...toVenueSummary(venue), status: venue.status })) };
}

export async function getOperatorVenue(
  repositories: Repositories,
  venueId: string,
): Promise<OperatorVenue> {
  const venue = await getVenue(repositories, venueId);
  return {
    ...toVenueProfile(venue),
    status: venue.status,
    wines: await repositories.wines.listByVenue(venueId),
    events: await repositories.events.listByVenues([venueId]),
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
      getKey: ({ weekday }) => `weekday ${weekday}`,
      storedItems: venue.hours,
      submittedItems: changes.hours,
      previousItems: previousHours,
    });
    const closedDateRanges = mergeListEdit({
      fieldName: "closedDateRanges",
      schema: closedDateRangesInputSchema,
      getKey: ({ startDate, endDate }) => `${startDate}/${endDate}`,
      storedItems: venue.closedDateRanges,
      submittedItems: changes.closedDateRanges,
      previousItems: previousClosedDateRanges,
    });
    await transaction.venues.saveVenues([
      applyVenueChanges(venue, { ...changes, hours, closedDateRanges }, clock.now()),
    ]);
    return getOperatorVenue(transaction, venueId);
  });
}

export function confirmWineList(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
): Promise<OperatorVenue> {
  return dataStore.runTransaction(async (transaction) => {
    await saveWineListChanges(transaction, await lockVenue(transaction, venueId), [], clock.now());
    return getOperatorVenue(transaction, venueId);
  });
}
