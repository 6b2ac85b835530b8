import { saveNextEvents } from "@decivino/backend/controllers/next-events";
import type { Repositories } from "@decivino/backend/data-store/data-store";
import type { StoreDependencies } from "@decivino/backend/dependencies";
import { buildClaims, buildHiddenRating, buildReports } from "./builders/moderation";
import { attachPhotos, type SampleVenueWithPhotos } from "./builders/photos";
import { ACCOUNT_AGE_DAYS, subtractDays } from "./builders/timestamps";
import { buildUsers } from "./builders/users";
import { buildVenues, getVenueByName } from "./builders/venues";
import { TEST_MEMBER_VENUES } from "./content/scenarios";
import { seedTeams } from "./seed-teams";

async function saveVenue(
  transaction: Repositories,
  { venue, operator, wines, events, ratings, photos }: SampleVenueWithPhotos,
  linkCreatedAt: string,
): Promise<void> {
  await transaction.venues.saveVenues([venue]);
  if (operator) {
    await transaction.users.findOrInsertUser(operator);
    await transaction.operators.addLink({
      userId: operator.id,
      venueId: venue.id,
      createdAt: linkCreatedAt,
    });
  }
  await transaction.photos.replaceVenuePhotos(venue.id, photos);
  await transaction.wines.saveWines(wines);
  await transaction.ratings.saveRatings(ratings);
  for (const event of events) await transaction.events.saveEvent(event);
}

/**
 * Fills an empty store with fictional data in one transaction, and leaves a store that has a venue
 * unchanged. The clock determines the dates; IDs and text are the same on every run.
 */
export async function seedSampleData({ dataStore, clock }: StoreDependencies): Promise<void> {
  const existingVenues = await dataStore.venues.listPage({});
  if (existingVenues.items.length > 0) return;

  const now = clock.now();
  const linkCreatedAt = subtractDays(now, ACCOUNT_AGE_DAYS).toISOString();
  const users = buildUsers(now);
  const venues = await Promise.all(buildVenues(users, now).map(attachPhotos));

  await dataStore.runTransaction(async (transaction) => {
    for (const user of [...users.members, ...Object.values(users.testUsers)]) {
      await transaction.users.findOrInsertUser(user);
    }
    for (const venue of venues) await saveVenue(transaction, venue, linkCreatedAt);
    await saveNextEvents(
      transaction,
      venues.map(({ venue }) => venue),
      now,
    );
    for (const linkType of ["favourites", "subscriptions"] as const) {
      for (const venueName of TEST_MEMBER_VENUES[linkType]) {
        await transaction[linkType].addLink({
          userId: users.testUsers.member.id,
          venueId: getVenueByName(venues, venueName).venue.id,
          createdAt: linkCreatedAt,
        });
      }
    }
    await seedTeams(transaction, venues, users, now);
    for (const { claim, claimant } of buildClaims(venues, now)) {
      await transaction.users.findOrInsertUser(claimant);
      await transaction.claims.saveClaim(claim);
    }
    for (const report of buildReports(venues, users.members, now)) {
      await transaction.reports.saveReport(report);
    }
    const { rating, author } = buildHiddenRating(venues, now);
    await transaction.users.findOrInsertUser(author);
    await transaction.ratings.saveRatings([rating]);
  });
}
