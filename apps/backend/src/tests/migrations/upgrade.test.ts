import { readFileSync } from "node:fs";
import { createTemporaryDatabase } from "@decivino/dev-server/temporary-database";
import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { expect } from "vitest";
import { openPostgresDataStore } from "../../data-store/postgres-data-store";
import { createLogger } from "../../logger";
import { updateGrapeMasks } from "../../migrations/update-grape-masks";
import { it as baseTest } from "../support/fixtures";
import { PRAGUE } from "../support/record-factories";
import { deliverPushTitles } from "../support/subscribed-venue";
import { createTestBackend } from "../support/test-backend";

const FIXTURE_SQL = readFileSync(new URL("version-1.0.sql", import.meta.url), "utf8");

const ROW_COUNTS_SQL = `
  select tablename, (xpath('//count/text()', query_to_xml(
    format('select count(*) from %I', tablename), false, true, '')))[1]::text::int as count
  from pg_tables where schemaname = 'public' and tablename <> 'kysely_migration'`;

const SCHEMA_DEFINITIONS_SQL = `
  select concat_ws(' ', relname, reloptions, attname, format_type(atttypid, atttypmod), attnotnull,
    attidentity, attstorage, attcollation::regcollation, pg_get_expr(adbin, adrelid)) as definition
  from pg_class join pg_attribute on attrelid = pg_class.oid
  left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
  where relnamespace = 'public'::regnamespace and relkind = 'r' and attnum > 0
  union all select concat_ws(' ', conname, pg_get_constraintdef(oid))
  from pg_constraint where connamespace = 'public'::regnamespace
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select pg_get_functiondef(oid)
  from pg_proc where pronamespace = 'public'::regnamespace and prokind = 'f'
  union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal
  order by 1`;

const DERIVED_COLUMNS_SQL = `
  select "venueId", "grapeMask", "summaryJson"::jsonb, to_jsonb("venueNames") as "venueName",
    ('{' || "profileProperties" || '}')::jsonb as profile,
    ('{' || "listingProperties" || '}')::jsonb as listing
  from venues join "venueNames" using (id) join "venueSummaries" using (id)
  join wines on "venueId" = venues.id`;

async function upgradeFixtureDatabase() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const executeSql = async (text: string) => (await client.query(text)).rows;
  await executeSql(`${FIXTURE_SQL} reset search_path;`);
  const originalRowCounts = await executeSql(ROW_COUNTS_SQL);
  const dataStore = await openPostgresDataStore({ databaseUrl, logger: createLogger("silent") });
  return {
    backend: createTestBackend(dataStore),
    executeSql,
    originalRowCounts,
    async close() {
      await Promise.all([client.end(), dataStore.close()]);
      await drop();
    },
  };
}

const it = baseTest.extend<{ upgraded: Awaited<ReturnType<typeof upgradeFixtureDatabase>> }>({
  upgraded: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const upgraded = await upgradeFixtureDatabase();
      await provide(upgraded);
      await upgraded.close();
    },
    { scope: "file" },
  ],
});

it("upgrades a version 1.0 database to the schema of a new one", async ({ upgraded, database }) => {
  expect(
    await upgraded.executeSql(SCHEMA_DEFINITIONS_SQL),
    "an applied migration was edited; revert it and add a new migration",
  ).toEqual(await database.executeSql(SCHEMA_DEFINITIONS_SQL));
});

it("keeps the rows of every table", async ({ upgraded: { executeSql, originalRowCounts } }) => {
  expect(originalRowCounts.filter(({ count }) => count === 0)).toEqual([]);
  expect(await executeSql(ROW_COUNTS_SQL)).toEqual(expect.arrayContaining(originalRowCounts));
});

it("serves the stored records to the stored sessions", async ({ upgraded: { backend } }) => {
  const { guest } = backend;
  const member = backend.createClient({ Authorization: "Bearer member" });
  const operator = backend.createClient({ Authorization: "Bearer operator" });
  const area = { ...PRAGUE, radiusKm: 1 };

  const [{ id: venueId, photoUrl }] = (await guest.venues.listNearby(area)).items;

  expect(await guest.venues.getVenue(venueId)).toMatchObject({
    name: "U Sudu",
    hours: [{ weekday: 5, opens: "17:00", closes: "02:00" }],
    ratingCount: 1,
    events: [{ title: "Riesling evening", startsAt: "2099-01-01T18:00:00.000Z" }],
  });
  expect(
    (await guest.wines.searchWines({ ...area, q: "rynsky", sort: "rating" })).items,
  ).toMatchObject([
    { name: "Ryzlink rýnský", ratingAvg: 4, extraPours: [{ glassMl: 50, priceMinor: 5000 }] },
  ]);
  expect(await (await guest.sendRequest(photoUrl!)).text()).toBe("list");
  expect(await operator.account.getUser()).toMatchObject({
    role: "admin",
    operatedVenueIds: [venueId],
  });
  expect(await member.account.exportData()).toMatchObject({
    user: { displayName: "Anna" },
    favourites: [{ venueId }],
    subscriptions: [{ venueId }],
    ratings: expect.arrayContaining([
      expect.objectContaining({ comment: "Útulné", operatorReply: "Děkujeme" }),
      expect.objectContaining({ note: "Svěží", stars: 4 }),
    ]),
    claims: [{ message: "My bar", status: "pending" }],
    reports: [{ reason: "wrong_hours" }],
    blocks: [{ displayName: "Spammer" }],
    pushTokens: [{ token: "pixel" }],
  });
});

it("derives the same columns as the repositories", async ({
  upgraded: { backend, executeSql },
}) => {
  const { venues, wines } = backend.dataStore;
  const migratedRows = await executeSql(DERIVED_COLUMNS_SQL);
  const [{ venueId }] = migratedRows;

  await venues.saveVenues(await venues.listVenues([venueId]));
  await wines.saveWines(await wines.listByVenue(venueId));

  expect(migratedRows).toEqual(await executeSql(DERIVED_COLUMNS_SQL));
});

it("recalculates the grape mask of every wine, in batches", async ({ backend, database }) => {
  const venue = await backend.createVenue();
  const names = ["Chardonnay", "Cuvée", "Riesling", "Riesling & Graševina", "Trollinger"];
  await backend.createWines(
    venue.id,
    names.map((name) => ({ name })),
  );
  await database.executeSql('update wines set "grapeMask" = 7');
  const pool = new pg.Pool({ connectionString: database.databaseUrl });

  await updateGrapeMasks(new Kysely({ dialect: new PostgresDialect({ pool }) }), 2);
  await pool.end();

  const rows = await database.executeSql('select "grapeMask" from wines order by name');
  expect(rows.map(({ grapeMask }) => Number(grapeMask))).toEqual([2 ** 8, 0, 1, 3, 2 ** 44]);
});

it("runs the job that was queued before the upgrade", async ({ upgraded: { backend } }) => {
  expect(await deliverPushTitles(backend)).toEqual(["New event: Riesling evening"]);
});
