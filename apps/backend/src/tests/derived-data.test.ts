import { createHash, randomUUID } from "node:crypto";
import { listWineTerms } from "@decivino/common";
import pg from "pg";
import { expect, onTestFinished, vi } from "vitest";
import { openPostgresDataStore } from "../data-store/postgres-data-store";
import { REBUILD_BATCH_SIZE, REBUILD_INTERVAL_MS } from "../data-store/rebuild-derived-data";
import { deriveSummaryJson, deriveVenueColumns } from "../derived-data/venue-columns";
import { DERIVED_DATA_VERSION, OUTPUT_FINGERPRINTS } from "../derived-data/version";
import { deriveWineColumns } from "../derived-data/wine-columns";
import { createLogger } from "../logger";
import { buildDerivationSamples } from "./support/derivation-samples";
import { it } from "./support/fixtures";
import { buildVenueScores, PRAGUE } from "./support/record-factories";
import { createTestBackend } from "./support/test-backend";

const OUTDATE_WINES_SQL = `update wines set "derivedDataVersion" = 0, "searchText" = ''`;
const WINE_VERSIONS_SQL = `
  select "derivedDataVersion" as version, count(*)::int from wines group by 1 order by 1`;

async function startProcess(databaseUrl: string, openDataStore = openPostgresDataStore) {
  const dataStore = await openDataStore({ databaseUrl, logger: createLogger("silent") });
  onTestFinished(dataStore.close);
  return dataStore;
}

/** Loads the backend again, with a grape synonym added and the rating threshold raised. */
async function startNextRelease(databaseUrl: string) {
  const changesByModule = {
    "../derived-data/version": () => ({ DERIVED_DATA_VERSION: DERIVED_DATA_VERSION + 1 }),
    "../../../../packages/validators/src/limits": () => ({ MIN_VENUE_RATING_COUNT: 4 }),
    "../../../../packages/common/src/wine-vocabulary/grapes": ({ WHITE_GRAPES }) => ({
      WHITE_GRAPES: WHITE_GRAPES.with(0, `${WHITE_GRAPES[0]}, Klingelberger`),
    }),
  };
  vi.resetModules();
  // Test files share a module registry, so a later file would load the changed modules.
  onTestFinished(() => {
    for (const path of Object.keys(changesByModule)) vi.doUnmock(path);
    vi.resetModules();
  });
  for (const [path, getChanges] of Object.entries(changesByModule)) {
    vi.doMock(path, async (importOriginal) => {
      const original = await importOriginal();
      return { ...original, ...getChanges(original) };
    });
  }
  const storeModule = await import("../data-store/postgres-data-store");
  const backendModule = await import("./support/test-backend");
  return backendModule.createTestBackend(
    await startProcess(databaseUrl, storeModule.openPostgresDataStore),
  );
}

it("has a version for the current output", () => {
  const { venues, wines } = buildDerivationSamples(listWineTerms().flatMap(({ names }) => names));
  const output = JSON.stringify(
    [venues.map(deriveVenueColumns), venues.map(deriveSummaryJson), wines.map(deriveWineColumns)],
    (key, value) => (key === "derivedDataVersion" ? undefined : value),
  );
  const fingerprint = createHash("sha256").update(output).digest("hex").slice(0, 8);

  expect(
    OUTPUT_FINGERPRINTS.at(-1),
    `derived data changed; append "${fingerprint}" to OUTPUT_FINGERPRINTS in derived-data/version.ts`,
  ).toBe(fingerprint);
});

it("applies a new synonym and threshold to every route, and reverts them on a rollback", async ({
  backend,
  database,
}) => {
  const venue = await backend.createVenue();
  const wine = await backend.createWine(venue.id, { name: "Klingelberger" });
  for (const member of await backend.createMembers(3))
    await member.venues.upsertRating(venue.id, buildVenueScores(4));
  async function readRoutes({ venues, wines }: typeof backend.guest) {
    const summaries = [
      ...(await venues.listNearby(PRAGUE)).items,
      ...(await venues.listNearest(PRAGUE)).items,
      ...(await venues.searchByName({ q: venue.name })).items,
      await venues.getVenue(venue.id),
      (await wines.getWine(wine.id)).venue,
      (await wines.searchWines(PRAGUE)).items[0].venue,
    ];
    return {
      averages: summaries.map(({ ratingAvg }) => ratingAvg),
      rieslingCount: (await wines.searchWines({ ...PRAGUE, q: "riesling" })).items.length,
    };
  }
  const originalResult = { averages: Array(6).fill(buildVenueScores(4)), rieslingCount: 0 };
  expect(await readRoutes(backend.guest)).toEqual(originalResult);

  const { guest } = await startNextRelease(database.databaseUrl);
  expect(await readRoutes(guest)).toEqual({ averages: Array(6).fill(null), rieslingCount: 1 });

  await startProcess(database.databaseUrl);
  expect(await readRoutes(backend.guest)).toEqual(originalResult);
});

it("stores only the properties that the response schemas name", async ({ backend }) => {
  const venue = await backend.createVenue({
    closedDateRanges: [{ startDate: "2099-01-01", endDate: "2099-01-02", privateNote: "" }],
  });
  await backend.createWine(venue.id, {
    extraPours: [{ glassMl: 50, priceMinor: 100, privateNote: "" }],
  });
  await backend.createEvent(venue.id);

  for (const path of [`/venues/${venue.id}`, `/wines?lat=${PRAGUE.lat}&lng=${PRAGUE.lng}`]) {
    const json = await (await backend.guest.sendRequest(path)).text();
    expect(json).toContain("2099-01-02");
    expect(json).not.toMatch(/privateNote|ratingSum|revision/);
  }
});

it("keeps the finished batches of an interrupted rebuild and resumes", async ({
  backend,
  database: { databaseUrl, executeSql },
}) => {
  const venue = await backend.createVenue();
  const [lastWine] = await backend.createWines(venue.id, Array(REBUILD_BATCH_SIZE + 1).fill({}));
  await executeSql(OUTDATE_WINES_SQL);
  await executeSql(`update wines set "derivedDataVersion" = -1 where id <> $1`, [lastWine.id]);
  await executeSql(`update wines set tags = '{invalid}' where id = $1`, [lastWine.id]);

  await expect(startProcess(databaseUrl)).rejects.toThrow("tags");
  expect(await executeSql(WINE_VERSIONS_SQL)).toEqual([
    { version: 0, count: 1 },
    { version: DERIVED_DATA_VERSION, count: REBUILD_BATCH_SIZE },
  ]);

  await executeSql("update wines set tags = '{}'");
  await Promise.all([startProcess(databaseUrl), startProcess(databaseUrl)]);
  expect(await executeSql(WINE_VERSIONS_SQL)).toEqual([
    { version: DERIVED_DATA_VERSION, count: REBUILD_BATCH_SIZE + 1 },
  ]);
});

it("starts beside an older process's transaction, and later rebuilds what that wrote", async ({
  backend,
  database: { databaseUrl, executeSql },
}) => {
  const venue = await backend.createVenue();
  await backend.createWine(venue.id);
  await executeSql(OUTDATE_WINES_SQL);
  await executeSql("begin; update wines set name = 'Pálava'");
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  onTestFinished(() => void vi.useRealTimers());

  await startProcess(databaseUrl);
  await executeSql("commit");
  vi.advanceTimersByTime(REBUILD_INTERVAL_MS);

  await expect
    .poll(async () => (await backend.guest.wines.searchWines({ ...PRAGUE, q: "palava" })).items, {
      timeout: 10_000,
    })
    .toMatchObject([{ name: "Pálava" }]);
});

it("fails /health in a process that is older than the schema", async ({ backend, database }) => {
  const migrationName = `999_${randomUUID()}`;
  await database.executeSql("insert into kysely_migration values ($1, '')", [migrationName]);
  const response = await backend.guest.sendRequest("/health");
  await database.executeSql("delete from kysely_migration where name = $1", [migrationName]);

  expect(response.status).toBe(503);
  expect((await backend.guest.sendRequest("/health")).status).toBe(200);
});

it("ignores the database's default session settings", async ({ backend, database }) => {
  const venue = await backend.createVenue();
  const times = { startsAt: "2099-03-04T18:00:00.000Z", endsAt: "2099-03-04T20:00:00.000Z" };
  const event = await backend.createEvent(venue.id, times);
  const alterDatabase = `alter database ${pg.escapeIdentifier(new URL(database.databaseUrl).pathname.slice(1))}`;
  for (const setting of [
    "datestyle = German",
    "timezone = 'Asia/Kabul'",
    "extra_float_digits = -12",
  ])
    await database.executeSql(`${alterDatabase} set ${setting}`);
  onTestFinished(async () => void (await database.executeSql(`${alterDatabase} reset all`)));

  const { guest } = createTestBackend(await startProcess(database.databaseUrl));

  expect(await guest.events.getEvent(event.id)).toMatchObject({ ...times, venue: PRAGUE });
  expect((await guest.venues.getVenue(venue.id)).events).toMatchObject([times]);
});
