import type {
  AdminVenue,
  AdminVenueQuery,
  CreateVenueInput,
  Page,
  VenueDecision,
  VenueIdList,
  VenueStatusChange,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { NotFoundError, RequestError } from "../errors";
import { isInvitationOpen } from "../models/invitation.model";
import type { VenueRecord } from "../models/records";
import { getDecidedStatus } from "../models/venue-status.model";
import { createVenueRecord, replaceContactFields } from "../models/venue.model";
import { createRecordOnce } from "./idempotency";
import { isVenueInUse } from "./proposed-venues";
import { listTeamMembers } from "./teams.controller";
import { runUserTransaction } from "./user-transaction";
import { saveVenueDecision } from "./venue-status";
import { lockVenue } from "./venues.controller";

export async function loadAdminVenues(
  repositories: Repositories,
  venues: VenueRecord[],
  now: Date,
): Promise<AdminVenue[]> {
  const venueIds = venues.map(({ id }) => id);
  const operators = await listTeamMembers(repositories, venueIds);
  const invitations = await repositories.invitations.listInvitations("venueId", venueIds);
  const claims = await repositories.claims.listByVenues(venueIds);
  return venues.map((venue) => ({
    ...venue,
    status: getDecidedStatus(venue),
    operators: operators.filter(({ venueId }) => venueId === venue.id),
    invitedEmails: invitations
      .filter((invitation) => invitation.venueId === venue.id && isInvitationOpen(invitation, now))
      .map(({ email }) => email),
    hasPendingClaim: claims.some(
      ({ venueId, status }) => venueId === venue.id && status === "pending",
    ),
  }));
}

async function getAdminVenue(
  repositories: Repositories,
  venueId: string,
  now: Date,
): Promise<AdminVenue> {
  const venues = await repositories.venues.listVenues([venueId]);
  const [adminVenue] = await loadAdminVenues(repositories, venues, now);
  if (!adminVenue) throw new NotFoundError("venue", venueId);
  return adminVenue;
}

export async function listAdminVenues(
  { dataStore, clock }: StoreDependencies,
  query: AdminVenueQuery,
): Promise<Page<AdminVenue>> {
  const page = await dataStore.venues.listPage(query);
  return { ...page, items: await loadAdminVenues(dataStore, page.items, clock.now()) };
}

export function createVenue(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  input: CreateVenueInput,
): Promise<AdminVenue> {
  const { id, status, ...fields } = input;
  return runUserTransaction(dataStore, userId, async (transaction) => {
    const now = clock.now();
    async function saveVenue(venue: VenueRecord): Promise<VenueRecord> {
      await saveVenueDecision(transaction, [venue], { status }, now);
      return venue;
    }

    const venue = await createRecordOnce(transaction, {
      input,
      userId,
      scope: "venue",
      findRecord: transaction.venues.findVenue,
      createRecord: (venueId) =>
        saveVenue({ ...createVenueRecord(fields, "pending", now), id: venueId }),
      correctRecord: async (storedVenue) =>
        saveVenue(replaceContactFields(await lockVenue(transaction, storedVenue.id), fields, now)),
    });
    return getAdminVenue(transaction, venue.id, now);
  });
}

/** Succeeds when the venue is already gone. */
export function deleteVenue({ dataStore }: StoreDependencies, venueId: string): Promise<void> {
  return dataStore.runTransaction(async (transaction) => {
    await transaction.venues.lockVenues([venueId]);
    if (await isVenueInUse(transaction, venueId)) {
      const message = `venue ${venueId} has wines, ratings, operators or a pending claim`;
      throw new RequestError("venue_in_use", message);
    }
    await transaction.venues.deleteVenue(venueId);
  });
}

export function setVenueStatus(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
  decision: VenueDecision,
): Promise<AdminVenue> {
  return dataStore.runTransaction(async (transaction) => {
    const venue = await lockVenue(transaction, venueId);
    await saveVenueDecision(transaction, [venue], decision, clock.now());
    return getAdminVenue(transaction, venueId, clock.now());
  });
}

/** Skips a venue whose status has changed since it was listed, so that no newer decision is overwritten. */
export function changeVenueStatuses(
  { dataStore, clock }: StoreDependencies,
  { venueIds, previousStatus, ...decision }: VenueStatusChange,
): Promise<VenueIdList> {
  return dataStore.runTransaction(async (transaction) => {
    const venues = (await transaction.venues.lockVenues(venueIds)).filter(
      (venue) => getDecidedStatus(venue) === previousStatus,
    );
    await saveVenueDecision(transaction, venues, decision, clock.now());
    return { venueIds: venues.map(({ id }) => id) };
  });
}
