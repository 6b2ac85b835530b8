import { randomUUID } from "node:crypto";
import type { BackendClient } from "@decivino/common";
import { describe, expect } from "vitest";
import { it, STORES } from "./support/fixtures";
import { buildEventFields, VENUE_FIELDS, WINE_FIELDS } from "./support/record-factories";
import { countOutcomes, getOutcome } from "./support/results";
import { createSubscribedVenue, deliverPushTitles } from "./support/subscribed-venue";

const EVENT_FIELDS = buildEventFields();

type CreateRecord = (
  client: BackendClient,
  venueId: string,
  id?: string,
) => Promise<{ id: string }>;

const CREATORS_BY_TABLE: Record<string, CreateRecord> = {
  wines: ({ operator }, venueId, id) => operator.createWine(venueId, { ...WINE_FIELDS, id }),
  events: ({ operator }, venueId, id) => operator.createEvent(venueId, { ...EVENT_FIELDS, id }),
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

describe.each(STORES)("a repeated ID with different content on $storeName", ({ it }) => {
  it("corrects a wine and keeps its ratings", async ({ backend }) => {
    const { venueId, operator, subscriber } = await createSubscribedVenue(backend);
    const input = { ...WINE_FIELDS, id: randomUUID() };
    await operator.createWine(venueId, { ...input, priceMinor: 900 });
    await subscriber.wines.upsertRating(input.id, { stars: 4 });

    const wine = await operator.createWine(venueId, { ...input, priceMinor: 9000 });

    expect(wine).toMatchObject({ priceMinor: 9000, currency: "CZK", ratingAvg: 4 });
    expect((await backend.guest.venues.getVenue(venueId)).wines).toEqual([wine]);
  });

  it("keeps a later edit when the last content is repeated", async ({ backend }) => {
    const { venueId, operator } = await createSubscribedVenue(backend);
    const input = { ...WINE_FIELDS, id: randomUUID() };
    await operator.createWine(venueId, { ...input, priceMinor: 900 });
    await operator.createWine(venueId, input);
    await operator.updateWine(input.id, { name: "Pálava" });

    expect(await operator.createWine(venueId, input)).toMatchObject({ name: "Pálava" });
  });

  it("corrects an event and announces only a changed time", async ({ backend }) => {
    const { venueId, operator } = await createSubscribedVenue(backend);
    const id = randomUUID();
    const correctedFields = { ...buildEventFields(8), title: "Mosel evening" };

    for (const fields of [EVENT_FIELDS, { ...EVENT_FIELDS, title: "Mosel" }, correctedFields]) {
      await operator.createEvent(venueId, { ...fields, id });
      await backend.runDueJobs();
    }

    expect(await backend.guest.events.getEvent(id)).toMatchObject(correctedFields);
    expect(await deliverPushTitles(backend)).toEqual([
      "New event: Riesling evening",
      "New time: Mosel evening",
    ]);
  });

  it("corrects a claim and its new venue until the claim is decided", async ({ backend }) => {
    const { claims } = await backend.createMember();
    const { admin } = await backend.createAdmin();
    const input = { id: randomUUID(), venue: VENUE_FIELDS, message: "We use argon." };
    const { venueId } = await claims.createClaim({
      id: input.id,
      venue: { ...VENUE_FIELDS, name: "U Sud", website: "https://sud.example" },
      message: "We use",
    });

    await claims.createClaim(input);

    expect((await admin.listClaims()).items).toMatchObject([
      {
        message: "We use argon.",
        submittedVenue: { name: "U Sudu", website: null },
        venue: { id: venueId, name: "U Sudu", website: null },
      },
    ]);
    await admin.approveClaim(input.id);
    expect(await getOutcome(claims.createClaim(input))).toBe("ok");
    expect(await getOutcome(claims.createClaim({ ...input, message: "Nitrogen." }))).toBe(
      "claim_already_decided",
    );
  });
});
