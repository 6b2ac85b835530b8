import { PUSH_BATCH_SIZE } from "@decivino/backend/jobs/event-push.job";
import {
  buildEventFields,
  buildVenueScores,
  WINE_FIELDS,
} from "@decivino/backend/tests/support/record-factories";
import type { BackendClient, BackendError } from "@decivino/common";
import { expect } from "vitest";
import { it } from "./support/fixtures";
import { IS_LONG_RUN } from "./support/run-mode";

const KILL_COUNT = IS_LONG_RUN ? 20 : 2;
const BATCH_COUNT = 3;
const WRITER_COUNT = 4;
const MAX_CYCLES_PER_WRITER = 50;
const MIN_WRITES_PER_KILL = 40;
const NOTIFICATION_TIMEOUT_MS = 60_000;

/** Each write stores a label with an increasing version, so that a later value is recognizable. */
const STORED_VERSIONS_SQL = `
  select id, coalesce(note, comment)::int as version from ratings
  union all select id, producer::int from wines where producer <> ''`;

const WRONG_TOTALS_SQL = `
  select id from wines, lateral (
    select count(*), round(avg(stars), 9) as average from ratings where "wineId" = wines.id
  ) recount
  where ("ratingCount", round("ratingAvg"::numeric, 9)) is distinct from (count, average)
  union all
  select id from venues where not "ratingTotals" @> (
    select jsonb_strip_nulls(jsonb_build_object('count', count(*), 'sums', jsonb_build_object(
      'wine', sum(wine), 'service', sum(service), 'ambience', sum(ambience), 'value', sum(value))))
    from ratings where "venueId" = venues.id and type = 'venue'
  )`;

function createWriteLoad(venueId: string, wineIds: string[]) {
  const acknowledged = {
    versionsById: new Map<string, number>(),
    deletedIds: [] as string[],
    count: 0,
  };

  async function runWriteCycle({ wines, venues, operator }: BackendClient, version: number) {
    const stars = 1 + (version % 5);
    const label = String(version);
    for (const sendWrite of [
      () => wines.upsertRating(wineIds[0], { stars, note: label }),
      () => venues.upsertRating(venueId, { ...buildVenueScores(stars), comment: label }),
      () => operator.createWine(venueId, { ...WINE_FIELDS, producer: label }),
    ]) {
      acknowledged.versionsById.set((await sendWrite()).id, version);
      acknowledged.count += 1;
    }
    const { id } = await wines.upsertRating(wineIds[1], { stars, note: label });
    await wines.deleteRating(wineIds[1]);
    acknowledged.deletedIds.push(id);
    acknowledged.count += 2;
  }

  return {
    acknowledged,
    /** Writes until the connection is lost. Any other failure rejects. */
    async runWriter(client: BackendClient) {
      try {
        for (let version = 1; version <= MAX_CYCLES_PER_WRITER; version++)
          await runWriteCycle(client, version);
      } catch (error) {
        if ((error as BackendError).kind !== "network") throw error;
      }
    },
  };
}

it(`loses no acknowledged write or notification in ${KILL_COUNT} kills during writes and a fan-out`, async ({
  deployment,
  data,
  annotate,
}) => {
  const { relay } = deployment;
  const { venueId, pushTokens } = await data.createSubscribedVenue(BATCH_COUNT * PUSH_BATCH_SIZE);
  const wineIds = (await data.createWines(venueId, [{}, {}])).map(({ id }) => id);
  const admin = await data.createUser({ isAdmin: true });
  const { acknowledged, runWriter } = createWriteLoad(venueId, wineIds);
  const batchIndexesByToken = new Map<string, number>(
    pushTokens.map((token, index) => [token, Math.floor(index / PUSH_BATCH_SIZE)]),
  );
  const killedBatchIndexesByEventId = new Map<string, number>();
  const startTimes: number[] = [];

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    const backend = await deployment.startBackend();
    startTimes.push(Date.now());
    const writers = await Promise.all(
      Array.from({ length: WRITER_COUNT }, () => data.createUser({ isAdmin: true })),
    );
    const minWriteCount = acknowledged.count + MIN_WRITES_PER_KILL;
    const writeLoad = Promise.all(
      writers.map(({ token }) => runWriter(backend.createClient(token))),
    );
    await expect.poll(() => acknowledged.count).toBeGreaterThanOrEqual(minWriteCount);

    const eventId = crypto.randomUUID();
    const killedBatchIndex = killIndex % BATCH_COUNT;
    killedBatchIndexesByEventId.set(eventId, killedBatchIndex);
    const publication = backend
      .createClient(admin.token)
      .operator.createEvent(venueId, { id: eventId, ...buildEventFields() });
    // The relay delivers this request, but the backend is killed before it receives the response.
    const exitStatus = new Promise((resolve) => {
      relay.interceptNotification = async ({ tokens, data: { body } }) => {
        if (body.eventId !== eventId || batchIndexesByToken.get(tokens[0]) !== killedBatchIndex)
          return;
        await publication;
        resolve(await backend.sendSignal("SIGKILL"));
      };
    });
    await Promise.all([publication, writeLoad]);
    expect(await exitStatus).toBe("SIGKILL");
    // The quick run does not wait for the killed job to expire.
    if (!IS_LONG_RUN) {
      await data.executeSql(
        "update pgboss.job set started_on = started_on - expire_in where state = 'active'",
      );
    }
  }

  await deployment.startBackend();
  startTimes.push(Date.now());
  await expect
    .poll(IS_LONG_RUN ? data.listUnfinishedJobs : data.skipRetryDelays, {
      timeout: NOTIFICATION_TIMEOUT_MS,
    })
    .toEqual([]);

  const storedVersionsById = new Map(
    (await data.executeSql(STORED_VERSIONS_SQL)).map(({ id, version }) => [id, version]),
  );
  const lostWrites = [...acknowledged.versionsById].filter(
    ([id, version]) => (storedVersionsById.get(id) ?? 0) < version,
  );
  expect(lostWrites).toEqual([]);
  expect(acknowledged.deletedIds.filter((id) => storedVersionsById.has(id))).toEqual([]);
  expect(await data.executeSql(WRONG_TOTALS_SQL)).toEqual([]);

  for (const [eventId, killedBatchIndex] of killedBatchIndexesByEventId) {
    const notifiedTokens = relay.listNotifiedTokens(eventId);
    const repeatedTokens = notifiedTokens.filter(
      (token, index) => token === notifiedTokens[index - 1],
    );
    expect([...new Set(notifiedTokens)]).toEqual(pushTokens);
    expect(new Set(repeatedTokens.map((token) => batchIndexesByToken.get(token)))).toEqual(
      new Set([killedBatchIndex]),
    );
  }

  const fanOuts = await data.executeSql(`
    select max(completed_on) as "completedAt" from pgboss.job where name = 'event_push'
    group by data->>'eventId' order by min(created_on)`);
  const maxRecoveryMs = Math.max(
    ...fanOuts.map(({ completedAt }, killIndex) => completedAt - startTimes[killIndex + 1]),
  );
  if (IS_LONG_RUN) expect(maxRecoveryMs).toBeLessThan(NOTIFICATION_TIMEOUT_MS);
  await annotate(`${acknowledged.count} acknowledged writes; slowest recovery ${maxRecoveryMs} ms`);
});
