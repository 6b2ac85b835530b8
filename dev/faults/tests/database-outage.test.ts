import { buildEventFields, PRAGUE } from "@decivino/backend/tests/support/record-factories";
import { countOutcomes, getOutcome } from "@decivino/backend/tests/support/results";
import { it } from "./support/fixtures";

const BLOCKED_QUERIES_SQL =
  "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))";

it.concurrent.for(["drop", "refuse", "hang"] as const)(
  "answers 503 while database connections %s, and then recovers",
  async (mode, { deployment, data, backend, expect }) => {
    const { venueId, pushTokens } = await data.createSubscribedVenue(3);
    const wine = await data.createWine(venueId);
    const client = backend.createClient((await data.createUser({ isAdmin: true })).token);
    const sendRequests = () => [
      client.service.checkHealth(),
      client.venues.listNearby({ ...PRAGUE, radiusKm: 5 }),
      client.favourites.addVenue(venueId),
    ];
    // The fault begins while this write is inside its transaction.
    await data.executeSql("begin; select from wines for update");
    const interruptedWrite = getOutcome(client.wines.upsertRating(wine.id, { stars: 1 }));
    await expect.poll(() => data.executeSql(BLOCKED_QUERIES_SQL)).not.toEqual([]);

    await deployment.databaseProxy.setMode(mode);
    await data.executeSql("rollback");
    // More requests than the pool has connections.
    const outcomes = await countOutcomes([
      ...Array.from({ length: 5 }, sendRequests).flat(),
      client.auth.requestCode({ email: "anna@example.com" }),
    ]);

    expect(outcomes).toEqual({ service_unavailable: 16 });
    expect(await interruptedWrite).toBe("service_unavailable");
    expect((await fetch(`${backend.getUrl()}/health/live`)).status).toBe(204);

    await deployment.databaseProxy.setMode("forward");
    await expect.poll(() => countOutcomes(sendRequests())).toEqual({ ok: 3 });
    await expect
      .poll(() => getOutcome(client.wines.upsertRating(wine.id, { stars: 4 })))
      .toBe("ok");
    expect(await client.wines.getWine(wine.id)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
    const event = await client.operator.createEvent(venueId, buildEventFields());
    await expect.poll(() => deployment.relay.listNotifiedTokens(event.id)).toEqual(pushTokens);
  },
);

it.concurrent(
  "exits on SIGTERM while the database hangs",
  async ({ deployment, backend, expect }) => {
    await backend.createClient().service.checkHealth();
    await deployment.databaseProxy.setMode("hang");

    expect(await backend.sendSignal("SIGTERM")).toBe(0);
  },
);
