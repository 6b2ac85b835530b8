import type {
  RatingMetadata,
  RatingRecord,
  UserRecord,
  VenueRatingRecord,
} from "@decivino/backend/models/records";
import { calculateOverallRating } from "@decivino/common";
import { OFF_TOPIC_REPLY, SPAM_RATING } from "../content/scenarios";
import { VENUE_COMMENTS } from "../content/venue-comments";
import type { VenueProfile } from "../content/venues/venue-profile";
import { WINE_RATING_NOTES } from "../content/wine-rating-notes";
import { createRandomSource, type RandomSource } from "../random-source";
import { createSampleId } from "./identifiers";
import { subtractDays } from "./timestamps";
import type { TaggedWine } from "./wine-list";

type RatingContext = {
  venueId: string;
  profile: VenueProfile;
  /** Each author rates the venue and some of its wines, all on the date of one visit. */
  authors: UserRecord[];
  operator: UserRecord | undefined;
  now: Date;
};

const HISTORY_DAYS = 350;

/** Offsets from the mean score. They sum to zero and, like real ratings, have a long lower tail. */
const SCORE_OFFSETS = [0.6, 0.6, 0.5, 0.4, 0.4, 0.3, 0.2, 0.2, 0, -0.3, -1, -1.9];

function toStars(score: number): number {
  return Math.min(5, Math.max(1, Math.round(score)));
}

/** Removes and returns a random match, so that no text appears twice on one page. */
function takeMatch<Item>(
  items: Set<Item>,
  random: RandomSource,
  isMatch: (item: Item) => boolean,
): Item | undefined {
  const [match] = random.shuffleItems([...items].filter(isMatch));
  if (match) items.delete(match);
  return match;
}

export function buildRatingMetadata(
  { venueId, authors, now }: Pick<RatingContext, "venueId" | "authors" | "now">,
  author: UserRecord,
  targetId: string,
): RatingMetadata {
  const id = createSampleId("rating", targetId, author.id);
  const visitPosition =
    authors.indexOf(author) + createRandomSource(venueId + author.id).nextFloat(0.1, 1);
  const ageDays =
    (visitPosition / authors.length) * HISTORY_DAYS + createRandomSource(id).nextFloat(0, 0.1);
  const createdAt = subtractDays(now, ageDays).toISOString();
  return {
    id,
    userId: author.id,
    venueId,
    hidden: false,
    hiddenReason: null,
    operatorReply: null,
    replyAuthorId: null,
    isReplyOutdated: false,
    isByOperator: false,
    createdAt,
    updatedAt: createdAt,
  };
}

function getReportedText({ profile, operator }: RatingContext): Partial<VenueRatingRecord> {
  if (profile.name === SPAM_RATING.venueName) {
    return { comment: SPAM_RATING.comment, operatorReply: null, replyAuthorId: null };
  }
  if (profile.name === OFF_TOPIC_REPLY.venueName && operator) {
    return { operatorReply: OFF_TOPIC_REPLY.reply, replyAuthorId: operator.id };
  }
  return {};
}

/** Newest first. */
export function buildVenueRatings(context: RatingContext): VenueRatingRecord[] {
  const { venueId, profile, authors, operator } = context;
  const { feedback, wineList } = profile;
  if (!feedback) return [];
  const random = createRandomSource(`${venueId}/ratings`);
  const unusedComments = new Set(Object.values(VENUE_COMMENTS).flat());

  return authors.map((author, index) => {
    const score = feedback.meanStars + random.pickItem(SCORE_OFFSETS);
    const sampleStars = (bias: number): number =>
      toStars(score + bias + random.nextFloat(-0.8, 0.6));
    const criteria = {
      wine: sampleStars(0.4),
      service: sampleStars(0),
      ambience: sampleStars(0.2),
      value: sampleStars(1.5 * (0.85 - wineList.priceFactor)),
    };
    const overallStars = toStars(calculateOverallRating(criteria));
    const [, comment = null, reply] =
      takeMatch(
        unusedComments,
        random,
        (entry) => entry[0] === overallStars && VENUE_COMMENTS[author.language].includes(entry),
      ) ?? [];
    const hasReply = operator && reply && random.nextBoolean(0.7);
    return {
      ...buildRatingMetadata(context, author, venueId),
      ...(hasReply && { operatorReply: reply, replyAuthorId: operator.id }),
      ...criteria,
      type: "venue",
      wineId: null,
      comment,
      ...(index === 0 && getReportedText(context)),
    };
  });
}

/** Each author rates a few wines, most often those near the start of `wines`. */
export function buildWineRatings(
  context: RatingContext,
  wines: TaggedWine[],
): Extract<RatingRecord, { type: "wine" }>[] {
  const random = createRandomSource(`${context.venueId}/wine-ratings`);
  const visits = context.authors.map((author) => ({
    author,
    ratedWines: random
      .shuffleItems(wines, (entry) => 1 / (wines.indexOf(entry) + 3))
      .filter(({ wine }) => wine.active)
      .slice(0, random.nextInteger(2, 5)),
  }));

  return wines.flatMap((entry) => {
    const { wine, tags } = entry;
    const meanStars = random.nextFloat(3.9, 4.7) + (tags.includes("premium") ? 0.3 : 0);
    const unusedNotes = new Set(WINE_RATING_NOTES.filter(({ tag }) => !tag || tags.includes(tag)));
    return visits
      .filter(({ ratedWines }) => ratedWines.includes(entry))
      .map(({ author }) => {
        const stars = toStars(meanStars + random.pickItem(SCORE_OFFSETS));
        const note = random.nextBoolean(0.65)
          ? takeMatch(unusedNotes, random, (candidate) => candidate.stars === stars)
          : undefined;
        return {
          ...buildRatingMetadata(context, author, wine.id),
          type: "wine",
          wineId: wine.id,
          stars,
          note: note?.[author.language] ?? null,
        };
      });
  });
}
