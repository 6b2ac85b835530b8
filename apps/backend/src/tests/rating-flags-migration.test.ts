import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { expect } from "vitest";
import { up as addRatingFlags } from "../migrations/015_add_rating_flags";
import { it } from "./support/fixtures";
import { buildVenueScores } from "./support/record-factories";

it("removes operators' earlier ratings from the totals", async ({ backend, database }) => {
  const { venues, wines, ratings } = backend.dataStore;
  const { id: wineId, venueId } = await backend.createWine((await backend.createVenue()).id);
  const [member, futureOperator] = await backend.createMembers(2);
  const readTargets = () => Promise.all([venues.findVenue(venueId), wines.findWine(wineId)]);
  const rating = await member.venues.upsertRating(venueId, { ...buildVenueScores(2), wine: 4 });
  await member.wines.upsertRating(wineId, { stars: 2 });
  const [{ ratingTotals }] = await readTargets();
  await futureOperator.venues.upsertRating(venueId, buildVenueScores(5));
  await futureOperator.wines.upsertRating(wineId, { stars: 5 });
  await backend.createOperator(venueId, { email: futureOperator.email });
  await database.executeSql('alter table ratings drop "isByOperator", drop "isReplyOutdated"');
  const pool = new pg.Pool({ connectionString: database.databaseUrl });

  await addRatingFlags(new Kysely({ dialect: new PostgresDialect({ pool }) }));
  await pool.end();

  expect(await readTargets()).toMatchObject([
    { ratingTotals },
    { ratingSum: 2, ratingCount: 1, ratingAvg: 2 },
  ]);
  expect((await ratings.listPage({ isByOperator: false })).items).toMatchObject([
    { stars: 2 },
    { id: rating.id },
  ]);
});
