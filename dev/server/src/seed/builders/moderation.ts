import type {
  ClaimRecord,
  ReportRecord,
  UserRecord,
  VenueRatingRecord,
} from "@decivino/backend/models/records";
import { submittedVenueSchema } from "@decivino/validators";
import { HIDDEN_RATING, OPEN_REPORTS, PENDING_CLAIMS } from "../content/scenarios";
import { createRandomSource, getCyclicItem } from "../random-source";
import { createSampleId } from "./identifiers";
import { buildRatingMetadata } from "./ratings";
import { subtractDays } from "./timestamps";
import { buildUser } from "./users";
import { getVenueByName, type SampleVenue } from "./venues";

export function buildClaims(
  venues: SampleVenue[],
  now: Date,
): { claim: ClaimRecord; claimant: UserRecord }[] {
  return PENDING_CLAIMS.map(({ venueName, claimantName, message }, index) => {
    const claimant = buildUser(claimantName, "cs", now);
    const { venue } = getVenueByName(venues, venueName);
    const isVenueProposal = venue.status === "pending";
    const createdAt = subtractDays(now, 0.3 + index * 1.1).toISOString();
    return {
      claimant,
      claim: {
        id: createSampleId("claim", venueName),
        userId: claimant.id,
        venueId: venue.id,
        isVenueProposal,
        submittedVenue: isVenueProposal ? submittedVenueSchema.parse(venue) : null,
        message,
        status: "pending",
        reason: null,
        createdAt,
        updatedAt: createdAt,
      },
    };
  });
}

/** A report targets its venue, the venue's first wine or the venue's newest rating. */
export function buildReports(
  venues: SampleVenue[],
  members: UserRecord[],
  now: Date,
): ReportRecord[] {
  return OPEN_REPORTS.flatMap(({ venueName, targetType, reason, reportCount }) => {
    const { venue, wines, ratings } = getVenueByName(venues, venueName);
    const candidates = { venue: [venue], wine: wines, rating: ratings, reply: ratings };
    const target = getCyclicItem<{ id: string; userId?: string }>(candidates[targetType], 0);
    const random = createRandomSource(`${target.id}/reports`);
    return random
      .shuffleItems(members.filter(({ id }) => id !== target.userId))
      .slice(0, reportCount)
      .map((reporter) => ({
        id: createSampleId("report", target.id, reporter.id),
        userId: reporter.id,
        venueId: venue.id,
        targetType,
        targetId: target.id,
        reason,
        resolved: false,
        createdAt: subtractDays(now, random.nextFloat(0.1, 2)).toISOString(),
      }));
  });
}

/** A hidden rating counts in no total, so the venue's record stays as it is. */
export function buildHiddenRating(
  venues: SampleVenue[],
  now: Date,
): { rating: VenueRatingRecord; author: UserRecord } {
  const { venueName, authorName, ...texts } = HIDDEN_RATING;
  const venueId = getVenueByName(venues, venueName).venue.id;
  const author = { ...buildUser(authorName, "cs", now), suspended: true };
  const rating: VenueRatingRecord = {
    ...buildRatingMetadata({ venueId, authors: [author], now }, author, venueId),
    ...texts,
    ...{ wine: 1, service: 1, ambience: 1, value: 1 },
    type: "venue",
    wineId: null,
    hidden: true,
  };
  return { rating, author };
}
