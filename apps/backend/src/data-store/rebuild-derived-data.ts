import { sql } from "kysely";
import type { Logger } from "pino";
import type { Database } from "../database/tables";
import { DERIVED_DATA_VERSION } from "../derived-data/version";
import { createVenueRepository } from "../repositories/venues.repository";
import { createWineRepository } from "../repositories/wines.repository";

export const REBUILD_BATCH_SIZE = 200;
export const REBUILD_INTERVAL_MS = 10_000;

type OutdatedRows = { tableName: "venues" | "wines"; comparison: "<" | ">" };

/** A trigger updates a saved wine's venue, so a batch locks that too, and goes venue by venue. */
const LOCK_WINE_VENUE = sql<boolean>`exists (
  select from venues where id = "venueId" for no key update skip locked)`;

/** Saves the records again. Locked rows are skipped, so a batch never waits for a transaction. */
function rebuildBatch(
  database: Database,
  { tableName, comparison }: OutdatedRows,
): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const rows = await transaction
      .selectFrom(tableName)
      .select("id")
      .where("derivedDataVersion", comparison, DERIVED_DATA_VERSION)
      // Selects the index even while the statistics say that every row matches.
      .orderBy("derivedDataVersion")
      .$if(tableName === "wines", (query) => query.where(LOCK_WINE_VENUE).orderBy(sql`"venueId"`))
      .limit(REBUILD_BATCH_SIZE)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    const ids = rows.map(({ id }) => id);
    if (tableName === "venues") {
      const venues = createVenueRepository(transaction);
      await venues.saveVenues(await venues.listVenues(ids));
    } else {
      const wines = createWineRepository(transaction);
      await wines.saveWines(await wines.listWines(ids));
    }
    return ids.length;
  });
}

async function rebuildRows(
  database: Database,
  comparison: OutdatedRows["comparison"],
  logger: Logger,
): Promise<void> {
  for (const tableName of ["venues", "wines"] as const) {
    // The count bounds the loop while a process of another version keeps writing.
    const { rowCount } = await database
      .selectFrom(tableName)
      .select(database.fn.countAll<number>().as("rowCount"))
      .where("derivedDataVersion", comparison, DERIVED_DATA_VERSION)
      .executeTakeFirstOrThrow();
    if (rowCount > 0) logger.info({ tableName, rowCount }, "rebuilding derived data");
    for (let offset = 0; offset < rowCount; offset += REBUILD_BATCH_SIZE) {
      if ((await rebuildBatch(database, { tableName, comparison })) === 0) break;
    }
  }
}

/**
 * Rebuilds the rows of every other version, then periodically those that an older process has
 * written since. Newer rows are left alone after the start, so that two versions do not keep
 * rewriting each other's rows. Resolves with a function that stops the periodic rebuild.
 */
export async function maintainDerivedData(database: Database, logger: Logger): Promise<() => void> {
  await rebuildRows(database, ">", logger);
  await rebuildRows(database, "<", logger);
  let activeRebuild: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    activeRebuild ??= rebuildRows(database, "<", logger)
      .catch((error: unknown) => logger.warn({ error }, "derived data rebuild failed"))
      .finally(() => (activeRebuild = undefined));
  }, REBUILD_INTERVAL_MS);
  return () => clearInterval(timer);
}
