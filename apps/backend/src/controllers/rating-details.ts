import { formatWineName } from "@decivino/common";
import type { AdminRating } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import { NotFoundError } from "../errors";
import { indexById } from "./index-by-id";
import type { RatingRecord } from "../models/records";
import { isPublicVenue } from "./venues.controller";

/** Adds each rating's authors and target, omitting a rating whose author has since been deleted. */
export async function loadRatingDetails(
  { users, venues, wines }: Repositories,
  ratings: RatingRecord[],
): Promise<AdminRating[]> {
  const userIds = ratings.flatMap(({ userId, replyAuthorId }) => [userId, replyAuthorId ?? userId]);
  const usersById = indexById(await users.listUsers(userIds));
  const venuesById = indexById(await venues.listVenues(ratings.map(({ venueId }) => venueId)));
  const winesById = indexById(await wines.listWines(ratings.flatMap(({ wineId }) => wineId ?? [])));

  return ratings.flatMap<AdminRating>((rating) => {
    const author = usersById.get(rating.userId);
    const venue = venuesById.get(rating.venueId);
    if (!author || !venue) return [];
    const details = { author, authorName: author.displayName, venueName: venue.name };

    if (rating.type === "venue") {
      const replyAuthor = (rating.replyAuthorId && usersById.get(rating.replyAuthorId)) || null;
      return { ...rating, ...details, replyAuthor, isTargetPublic: isPublicVenue(venue) };
    }
    const wine = winesById.get(rating.wineId);
    if (!wine) return [];
    const isTargetPublic = wine.active && isPublicVenue(venue);
    return {
      ...rating,
      ...details,
      wineName: formatWineName(wine),
      wineSummary: wine,
      isTargetPublic,
    };
  });
}

export async function getRatingDetails(
  repositories: Repositories,
  rating: RatingRecord,
): Promise<AdminRating> {
  const [details] = await loadRatingDetails(repositories, [rating]);
  if (!details) throw new NotFoundError("rating", rating.id);
  return details;
}
