import { applyVenueRating, applyWineRating } from "@decivino/backend/models/rating-totals.model";
import type {
  EventRecord,
  RatingRecord,
  UserRecord,
  VenueRecord,
  WineRecord,
} from "@decivino/backend/models/records";
import { applyVenueChanges, createVenueRecord } from "@decivino/backend/models/venue.model";
import { addDays, getLocalDateTime } from "@decivino/common";
import { AMENITIES, type AmenityChanges } from "@decivino/validators";
import { CITIES } from "../content/cities";
import { PENDING_CLAIMS, TEST_MEMBER_VENUES, TEST_OPERATOR_VENUES } from "../content/scenarios";
import type { CityProfile, VenueProfile } from "../content/venues/venue-profile";
import { createRandomSource } from "../random-source";
import { buildEvents } from "./events";
import { createSampleId, createSlug } from "./identifiers";
import { buildVenueRatings, buildWineRatings } from "./ratings";
import { subtractDays } from "./timestamps";
import { buildUser, type SampleUsers } from "./users";
import { buildWineList } from "./wine-list";

export type SampleVenue = Pick<VenueProfile, "coverName"> & {
  venue: VenueRecord;
  operator: UserRecord | undefined;
  wines: WineRecord[];
  events: EventRecord[];
  ratings: RatingRecord[];
};

function buildAmenities(venueName: string): AmenityChanges {
  const random = createRandomSource(`amenities of ${venueName}`);
  const values = [true, true, true, false, null];
  return Object.fromEntries(AMENITIES.map((amenity) => [amenity, random.pickItem(values)]));
}

function buildVenueRecord(city: CityProfile, profile: VenueProfile, now: Date): VenueRecord {
  const { name, address, description, hours, closure, status = "approved" } = profile;
  const [lat, lng] = profile.coordinates;
  const listAgeDays = profile.listAgeDays ?? createRandomSource(name).nextFloat(0.3, 4.5) ** 2;
  const fields = {
    name,
    address,
    lat,
    lng,
    description,
    hours,
    amenities: buildAmenities(name),
    country: city.country,
    phone: profile.isPhoneUnlisted
      ? null
      : `${city.phonePrefix}${10 + city.venues.indexOf(profile)}`,
    website: `https://${createSlug(name)}.example`,
  };
  const venue = {
    ...createVenueRecord(fields, status, now),
    id: createSampleId("venue", name),
    wineListConfirmedAt: subtractDays(now, listAgeDays).toISOString(),
  };
  if (!closure) return venue;

  const today = getLocalDateTime(now, venue.timeZone).date;
  const startDate = addDays(today, closure.startDayOffset);
  const endDate = addDays(today, closure.endDayOffset);
  return applyVenueChanges(venue, { closedDateRanges: [{ startDate, endDate }] }, now);
}

function buildOperator(
  city: CityProfile,
  { name }: VenueProfile,
  users: SampleUsers,
  now: Date,
): UserRecord | undefined {
  if (PENDING_CLAIMS.some(({ venueName }) => venueName === name)) return undefined;
  return TEST_OPERATOR_VENUES.some((venueName) => venueName === name)
    ? users.testUsers.operator
    : buildUser(name, city.language, now);
}

/** Most authors write in the city's language, and most of the others in English. */
function selectAuthors(
  city: CityProfile,
  { name, feedback }: VenueProfile,
  users: SampleUsers,
): UserRecord[] {
  const weightByLanguage = { cs: 1, pl: 1, en: 6, [city.language]: 20 };
  return [
    ...(TEST_MEMBER_VENUES.ratings.includes(name) ? [users.testUsers.member] : []),
    ...createRandomSource(`${name}/authors`).shuffleItems(
      users.members,
      ({ language }) => weightByLanguage[language],
    ),
  ].slice(0, feedback?.ratingCount ?? 0);
}

function buildVenue(
  city: CityProfile,
  profile: VenueProfile,
  users: SampleUsers,
  now: Date,
): SampleVenue {
  const venue = buildVenueRecord(city, profile, now);
  const operator = buildOperator(city, profile, users, now);
  const wineList = buildWineList(venue, city, profile, now);
  const authors = selectAuthors(city, profile, users);
  const ratingContext = { venueId: venue.id, profile, authors, operator, now };
  const venueRatings = buildVenueRatings(ratingContext);
  const wineRatings = buildWineRatings(ratingContext, wineList);

  return {
    venue: {
      ...venue,
      activeWineCount: wineList.filter(({ wine }) => wine.active).length,
      ratingTotals: venueRatings.reduce(
        (totals, rating) => applyVenueRating(totals, rating, 1),
        venue.ratingTotals,
      ),
    },
    coverName: profile.coverName,
    operator,
    wines: wineList.map(({ wine }) =>
      wineRatings
        .filter(({ wineId }) => wineId === wine.id)
        .reduce((ratedWine, { stars }) => applyWineRating(ratedWine, stars, 1), wine),
    ),
    events: buildEvents(venue, profile, city.language, now),
    ratings: [...venueRatings, ...wineRatings],
  };
}

export function buildVenues(users: SampleUsers, now: Date): SampleVenue[] {
  return CITIES.flatMap((city) =>
    city.venues.map((profile) => buildVenue(city, profile, users, now)),
  );
}

export function getVenueByName(venues: SampleVenue[], name: string): SampleVenue {
  const match = venues.find(({ venue }) => venue.name === name);
  if (!match) throw new Error(`name "${name}" does not match a sample venue`);
  return match;
}
