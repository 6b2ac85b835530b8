import type {
  Coordinates,
  List,
  SimilarVenueQuery,
  VenueDetail,
  VenueSearchQuery,
  VenueSummary,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import type { SerializedJson } from "../derived-data/serialized-json";
import { NotFoundError } from "../errors";
import type { VenueRecord } from "../models/records";
import { createSimilarVenueSearch } from "../models/venue-similarity";
import { toVenueSummary } from "../models/venue.model";
import { indexById } from "./index-by-id";

const NEAREST_VENUE_COUNT = 3;
const SEARCH_RESULT_COUNT = 20;
const SIMILAR_CANDIDATE_COUNT = 50;

export type VenueWithPhone = VenueSummary & { phone: string | null };

/** Nothing of a pending or hidden venue reaches a guest or a member. */
export function isPublicVenue(venue: VenueRecord): boolean {
  return venue.status === "approved";
}

export async function findPublicVenue(
  repositories: Repositories,
  venueId: string,
): Promise<VenueRecord | undefined> {
  const venue = await repositories.venues.findVenue(venueId);
  return venue && isPublicVenue(venue) ? venue : undefined;
}

export async function getPublicVenue(
  repositories: Repositories,
  venueId: string,
): Promise<VenueRecord> {
  const venue = await findPublicVenue(repositories, venueId);
  if (!venue) throw new NotFoundError("venue", venueId);
  return venue;
}

/** A record of a venue that is not public answers exactly like an unknown one. */
export async function getParentVenue(
  repositories: Repositories,
  recordType: "wine" | "event",
  record: { id: string; venueId: string },
): Promise<VenueWithPhone> {
  const venue = await findPublicVenue(repositories, record.venueId);
  if (!venue) throw new NotFoundError(recordType, record.id);
  return { ...toVenueSummary(venue), phone: venue.phone };
}

export async function indexPublicVenues(
  repositories: Repositories,
  records: { venueId: string }[],
): Promise<Map<string, VenueRecord>> {
  const venues = await repositories.venues.listVenues(records.map(({ venueId }) => venueId));
  return indexById(venues.filter(isPublicVenue));
}

/** Returns a venue of any status. */
export async function getVenue(repositories: Repositories, venueId: string): Promise<VenueRecord> {
  const venue = await repositories.venues.findVenue(venueId);
  if (!venue) throw new NotFoundError("venue", venueId);
  return venue;
}

/** Locks a venue of any status. Its profile, wine list and events change only under this lock. */
export async function lockVenue(transaction: Repositories, venueId: string): Promise<VenueRecord> {
  const [venue] = await transaction.venues.lockVenues([venueId]);
  if (!venue) throw new NotFoundError("venue", venueId);
  return venue;
}

export async function getVenueDetail(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
): Promise<SerializedJson<VenueDetail>> {
  const venueDetail = await dataStore.catalog.findVenueDetail(venueId, clock.now());
  if (!venueDetail) throw new NotFoundError("venue", venueId);
  return venueDetail;
}

export async function listNearestVenues(
  { dataStore }: StoreDependencies,
  center: Coordinates,
): Promise<List<VenueSummary>> {
  const venues = await dataStore.venues.listNearestApproved(center, NEAREST_VENUE_COUNT);
  return { items: venues.map(toVenueSummary) };
}

export async function searchVenues(
  { dataStore }: StoreDependencies,
  { q, lat, lng }: VenueSearchQuery,
): Promise<List<VenueSummary>> {
  const center = lat === undefined || lng === undefined ? null : { lat, lng };
  const venues = await dataStore.venues.searchApproved(q, center, SEARCH_RESULT_COUNT);
  return { items: venues.map(toVenueSummary) };
}

export async function listSimilarListedVenues(
  { venues }: Repositories,
  query: SimilarVenueQuery,
): Promise<List<VenueSummary>> {
  const candidates = await venues.listNearestApproved(query, SIMILAR_CANDIDATE_COUNT);
  return { items: createSimilarVenueSearch(candidates)(query).map(toVenueSummary) };
}
