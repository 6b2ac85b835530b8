import type { Coordinates, List, SimilarVenueQuery, VenueSummary } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import {
  createSimilarVenueSearch,
  SIMILAR_VENUE_RADIUS_KM,
  TOWN_RADIUS_KM,
  type VenueLocation,
} from "../models/venue-similarity";
import { toVenueSummary } from "../models/venue.model";

const LISTED_CANDIDATE_COUNT = 50;
/** The imported venues of one town share a position. */
const PENDING_CANDIDATE_COUNT = 2000;

/** Returns the listed and pending venues that are near enough to be a duplicate at any of `positions`. */
export async function listDuplicateCandidates(
  { venues }: Repositories,
  positions: Coordinates[],
): Promise<VenueLocation[]> {
  if (positions.length === 0) return [];
  return [
    ...(await venues.listNeighbours(positions, {
      status: "approved",
      radiusKm: SIMILAR_VENUE_RADIUS_KM,
      limit: LISTED_CANDIDATE_COUNT,
    })),
    ...(await venues.listNeighbours(positions, {
      status: "pending",
      radiusKm: TOWN_RADIUS_KM,
      limit: PENDING_CANDIDATE_COUNT,
    })),
  ];
}

export async function listSimilarListedVenues(
  { venues }: Repositories,
  query: SimilarVenueQuery,
): Promise<List<VenueSummary>> {
  const candidates = await venues.listNearestApproved(query, LISTED_CANDIDATE_COUNT);
  return { items: createSimilarVenueSearch(candidates)(query).map(toVenueSummary) };
}
