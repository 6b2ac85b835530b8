import { readFileSync } from "node:fs";
import { createTemporaryDatabase } from "@decivino/dev-server/temporary-database";
import pg from "pg";
import { beforeAll, describe, expect } from "vitest";
import { refreshNextEvents } from "../../controllers/next-events";
import { openPostgresDataStore } from "../../data-store/postgres-data-store";
import { createLogger } from "../../logger";
import { it } from "../support/fixtures";
import { PRAGUE } from "../support/record-factories";
import { deliverPushTitles } from "../support/subscribed-venue";
import { createTestBackend } from "../support/test-backend";

const ROW_COUNTS_SQL = `
  select tablename, (xpath('//count/text()', query_to_xml(
    format('select count(*) from %I', tablename), false, true, '')))[1]::text::int as count
  from pg_tables where schemaname = 'public' and tablename not in ('kysely_migration', 'venueNames')`;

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

async function upgradeFixtureDatabase(version: string, changeSql = "") {
  const fixtureSql = readFileSync(new URL(`version-${version}.sql`, import.meta.url), "utf8");
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const executeSql = async (text: string) => (await client.query(text)).rows;
  await executeSql(`${fixtureSql} reset search_path; ${changeSql}`);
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

it("restores a request that was rejected before the upgrade only to pending", async ({
  onTestFinished,
}) => {
  const { backend, close } = await upgradeFixtureDatabase(
    "1.1",
    `truncate operators, ratings, events, favourites, subscriptions cascade;
    update venues set status = 'hidden';
    update claims set status = 'rejected'`,
  );
  onTestFinished(close);
  const { admin } = await backend.createAdmin();
  const [{ id }] = (await admin.listVenues()).items;

  expect(await admin.setVenueStatus(id, { status: "approved" })).toMatchObject({
    status: "pending",
  });
});

describe.each(["1.0", "1.1"])("a version %s database", (version) => {
  let upgraded: Awaited<ReturnType<typeof upgradeFixtureDatabase>>;
  beforeAll(async () => {
    upgraded = await upgradeFixtureDatabase(version);
    return upgraded.close;
  });

  it("is upgraded to the schema of a new one", async ({ database }) => {
    expect(
      await upgraded.executeSql(SCHEMA_DEFINITIONS_SQL),
      "an applied migration was edited; revert it and add a new migration",
    ).toEqual(await database.executeSql(SCHEMA_DEFINITIONS_SQL));
  });

  it("keeps the rows of every table", async () => {
    const { executeSql, originalRowCounts } = upgraded;
    expect(originalRowCounts.filter(({ count }) => count === 0)).toEqual([]);
    expect(await executeSql(ROW_COUNTS_SQL)).toEqual(expect.arrayContaining(originalRowCounts));
  });

  it("serves the stored records to the stored sessions", async () => {
    const { backend } = upgraded;
    const { guest } = backend;
    const member = backend.createClient({ Authorization: "Bearer member" });
    const operator = backend.createClient({ Authorization: "Bearer operator" });
    const area = { ...PRAGUE, radiusKm: 1 };

    await refreshNextEvents(backend.dependencies);
    const [{ id: venueId, photoUrl }] = (await guest.venues.listNearby(area)).items;

    expect(await guest.venues.getVenue(venueId)).toMatchObject({
      name: "U Sudu",
      hours: [{ weekday: 5, opens: "17:00", closes: "02:00" }],
      ratingCount: 1,
      nextEvents: [{ title: "Riesling evening" }],
      events: [{ title: "Riesling evening", startsAt: "2099-01-01T18:00:00.000Z" }],
    });
    expect(
      (await guest.wines.searchWines({ ...area, q: "riesling", sort: "rating" })).items,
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

  it("runs the job that was queued before the upgrade", async () => {
    expect(await deliverPushTitles(upgraded.backend)).toEqual(["New event: Riesling evening"]);
  });
});
