import { randomUUID } from "node:crypto";
import type { BackendClient } from "@decivino/common";
import { describe, expect } from "vitest";
import { it } from "./support/fixtures";
import { buildEventFields, VENUE_FIELDS, WINE_FIELDS } from "./support/record-factories";
import { countOutcomes } from "./support/results";

type CreateRecord = (
  client: BackendClient,
  venueId: string,
  id?: string,
) => Promise<{ id: string }>;

const CREATORS_BY_TABLE: Record<string, CreateRecord> = {
  wines: ({ operator }, venueId, id) => operator.createWine(venueId, { ...WINE_FIELDS, id }),
  events: ({ operator }, venueId, id) =>
    operator.createEvent(venueId, { ...buildEventFields(), id }),
  claims: ({ claims }, venueId, id) => claims.createClaim({ id, venueId, message: "I run it." }),
  reports: ({ reports }, targetId, id) =>
    reports.createReport({ id, targetType: "venue", targetId, reason: "wrong_hours" }),
};

describe.each(Object.entries(CREATORS_BY_TABLE))(
  "client-generated IDs of %s",
  (tableName, createRecord) => {
    it("creates one record for repeated and concurrent requests", async ({ backend, database }) => {
      const venue = await backend.createVenue();
      const client = await backend.createAdmin();
      const id = randomUUID();

      const concurrentResults = await Promise.all([
        createRecord(client, venue.id, id),
        createRecord(client, venue.id, id),
      ]);
      const repeatedResult = await createRecord(client, venue.id, id.toUpperCase());

      expect(concurrentResults).toEqual([repeatedResult, repeatedResult]);
      expect(await database.executeSql(`select id from ${tableName}`)).toEqual([{ id }]);
    });

    it("refuses an ID of another user, another parent or a server-generated record", async ({
      backend,
    }) => {
      const [venue, otherVenue] = await Promise.all([backend.createVenue(), backend.createVenue()]);
      const [client, otherClient] = await Promise.all([
        backend.createAdmin(),
        backend.createAdmin(),
      ]);
      const { id } = await createRecord(client, venue.id, randomUUID());
      const { id: serverGeneratedId } = await createRecord(otherClient, otherVenue.id);

      const outcomes = await countOutcomes([
        createRecord(otherClient, venue.id, id),
        createRecord(client, otherVenue.id, id),
        createRecord(client, otherVenue.id, serverGeneratedId),
      ]);

      expect(outcomes).toEqual({ id_conflict: 3 });
    });
  },
);

it("creates one venue for a repeated claim of a new venue", async ({ backend, database }) => {
  const { claims } = await backend.createMember();
  const input = { id: randomUUID(), venue: VENUE_FIELDS, message: "We use argon." };

  await claims.createClaim(input);
  const { venueId } = await claims.createClaim(input);

  expect(await database.executeSql("select id from venues")).toEqual([{ id: venueId }]);
});
