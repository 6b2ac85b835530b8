import { randomUUID } from "node:crypto";
import { createSession } from "@decivino/backend/controllers/sessions.controller";
import { openPostgresDataStore } from "@decivino/backend/data-store/postgres-data-store";
import { systemClock } from "@decivino/backend/dependencies";
import { createLogger } from "@decivino/backend/logger";
import { createRecordFactories } from "@decivino/backend/tests/support/record-factories";
import pg from "pg";

const INSERT_SUBSCRIBERS_SQL = `
  with subscribers as (
    select gen_random_uuid() as id, token, (array['cs', 'pl', 'en'])[index % 3 + 1] as language
    from unnest($2::text[]) with ordinality as tokens (token, index)
  ), new_users as (
    insert into users (id, email, language, "isAdmin", "notificationsEnabled", suspended, "createdAt")
    select id, id || '@example.com', language, false, true, false, now() from subscribers
  ), new_sessions as (
    insert into sessions select token, id, now(), now() from subscribers
  ), new_push_tokens as (
    insert into "pushTokens" select token, 'android', token from subscribers
  )
  insert into subscriptions ("userId", "venueId", "createdAt")
  select id, $1, now() from subscribers order by token`;

/** Arranges and inspects the database over direct connections, which no fault interrupts. */
export async function openTestData(databaseUrl: string) {
  const logger = createLogger("silent");
  const dataStore = await openPostgresDataStore({ databaseUrl, logger, poolSize: 1 });
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  pool.on("error", () => undefined);
  const factories = createRecordFactories({ dataStore, clock: systemClock });
  const executeSql = async (text: string, values?: unknown[]) =>
    (await pool.query(text, values)).rows;
  const listUnfinishedJobs = () =>
    executeSql("select name, state from pgboss.job where state < 'completed'");

  return {
    ...factories,
    executeSql,
    async createUser({ isAdmin = false } = {}) {
      const email = `${randomUUID()}@example.com`;
      const { token, user } = await createSession(dataStore, { email, language: "en" }, new Date());
      await dataStore.users.updateUser(user.id, { isAdmin });
      return { id: user.id, email, token };
    },
    /** `pushTokens` is sorted, and in the order of the subscriptions. */
    async createSubscribedVenue(subscriberCount: number) {
      const { id: venueId } = await factories.createVenue();
      const pushTokens = Array.from({ length: subscriberCount }, () => randomUUID()).sort();
      await executeSql(INSERT_SUBSCRIBERS_SQL, [venueId, pushTokens]);
      return { venueId, pushTokens };
    },
    listUnfinishedJobs,
    /** Makes each scheduled retry due now, and returns the unfinished jobs. */
    async skipRetryDelays() {
      await executeSql(
        "update pgboss.job set start_after = now() where state < 'active' and start_after > now()",
      );
      return listUnfinishedJobs();
    },
    async close() {
      await Promise.all([pool.end(), dataStore.close()]);
    },
  };
}

export type TestData = Awaited<ReturnType<typeof openTestData>>;
