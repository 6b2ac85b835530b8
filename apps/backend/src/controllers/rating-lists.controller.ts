import type { AdminRating, Page, VenueRating, WineRating } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import { indexById } from "./index-by-id";
import type { RatingRecord } from "../models/records";
import type { RatingFilter } from "../repositories/ratings.repository";
import { loadRatingDetails } from "./rating-details";
import { getPublicVenue } from "./venues.controller";
import { getPublicWine } from "./wines.controller";

type PublicListOptions = { viewerId?: string; cursor?: string };

async function listVisibleRatings(
  { ratings, users }: Repositories,
  filter: RatingFilter,
  cursor: string | undefined,
): Promise<Page<RatingRecord & { authorName: string | null }>> {
  const page = await ratings.listPage({ ...filter, hidden: false, isByOperator: false }, cursor);
  const authorsById = indexById(await users.listUsers(page.items.map(({ userId }) => userId)));
  const items = page.items.map((rating) => ({
    ...rating,
    authorName: authorsById.get(rating.userId)?.displayName ?? null,
  }));
  return { ...page, items };
}

export async function listWineRatings(
  repositories: Repositories,
  filter: RatingFilter,
  cursor?: string,
): Promise<Page<WineRating>> {
  const page = await listVisibleRatings(repositories, { ...filter, type: "wine" }, cursor);
  return { ...page, items: page.items.filter((rating) => rating.type === "wine") };
}

export async function listVenueRatings(
  repositories: Repositories,
  filter: RatingFilter,
  cursor?: string,
): Promise<Page<VenueRating>> {
  const page = await listVisibleRatings(repositories, { ...filter, type: "venue" }, cursor);
  return { ...page, items: page.items.filter((rating) => rating.type === "venue") };
}

export async function listPublicWineRatings(
  repositories: Repositories,
  wineId: string,
  { viewerId, cursor }: PublicListOptions,
): Promise<Page<WineRating>> {
  await getPublicWine(repositories, wineId);
  return listWineRatings(repositories, { wineId, viewerId }, cursor);
}

/** Omits the replies that the viewer has reported. */
export async function listPublicVenueRatings(
  repositories: Repositories,
  venueId: string,
  { viewerId, cursor }: PublicListOptions,
): Promise<Page<VenueRating>> {
  await getPublicVenue(repositories, venueId);
  const page = await listVenueRatings(repositories, { venueId, viewerId }, cursor);
  if (!viewerId) return page;

  // Reported ratings are not on the page, so each of these reports concerns a reply.
  const ratingIds = page.items.map(({ id }) => id);
  const reports = await repositories.reports.listByUser(viewerId, ratingIds);
  const reportedIds = new Set(reports.map(({ targetId }) => targetId));
  const items = page.items.map((rating) =>
    reportedIds.has(rating.id) ? { ...rating, operatorReply: null } : rating,
  );
  return { ...page, items };
}

/** Includes hidden ratings, for their author and for administrators. */
export async function listRatingDetails(
  repositories: Repositories,
  filter: RatingFilter,
  cursor: string | undefined,
  pageSize?: number,
): Promise<Page<AdminRating>> {
  const page = await repositories.ratings.listPage(filter, cursor, pageSize);
  return { ...page, items: await loadRatingDetails(repositories, page.items) };
}
