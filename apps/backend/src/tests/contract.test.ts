import { API } from "@decivino/common";
import { expect } from "vitest";
import { listOperations } from "./bad-input/openapi-document";
import { it } from "./support/fixtures";
import { buildVenueScores, VENUE_FIELDS, WINE_FIELDS } from "./support/record-factories";
import type { TestBackend } from "./support/test-backend";

it("serves every endpoint that the client declares", async () => {
  const declaredRoutes = Object.values(API)
    .flatMap((resource) => Object.values(resource))
    .map(({ method, path }) => `${method.toUpperCase()} ${path}`);

  expect((await listOperations()).map(({ method, path }) => `${method} ${path}`)).toEqual(
    expect.arrayContaining(declaredRoutes),
  );
});

// These requests are valid, but the app's own client never sends them or ignores their status.

async function sendJson(client: TestBackend["guest"], method: string, path: string, body: object) {
  const headers = { "Content-Type": "application/json" };
  return (await client.sendRequest(path, { method, headers, body: JSON.stringify(body) })).status;
}

it("answers a first rating with 201 and its replacement with 200", async ({ backend }) => {
  const { id, venueId } = await backend.createWine((await backend.createVenue()).id);
  const member = await backend.createMember();

  for (const expectedStatus of [201, 200]) {
    expect(await sendJson(member, "PUT", `/wines/${id}/rating`, { stars: 4 })).toBe(expectedStatus);
    expect(await sendJson(member, "PUT", `/venues/${venueId}/rating`, buildVenueScores(4))).toBe(
      expectedStatus,
    );
  }
});

it("reads null as an absent optional value", async ({ backend }) => {
  const { id } = await backend.createVenue();
  const client = await backend.createOperator(id);
  const claim = { id: null, venueId: null, venue: VENUE_FIELDS, message: "Argon dispenser" };
  const wine = { ...WINE_FIELDS, id: null, currency: null };

  expect([
    await sendJson(client, "POST", "/auth/request", { email: client.email, language: null }),
    await sendJson(client, "POST", "/claims", claim),
    await sendJson(client, "POST", `/operator/venues/${id}/wines`, wine),
  ]).toEqual([204, 201, 201]);
});

it("reads an import flag without a value as true", async ({ backend }) => {
  const { id } = await backend.createVenue();
  const { operator, sendRequest } = await backend.createOperator(id);

  const response = await sendRequest(`/operator/venues/${id}/wines/import?dryRun`, {
    method: "POST",
    body: "Name;Colour;100 ml\nPálava;white;95",
  });

  expect(await response.json()).toMatchObject({ created: [{ name: "Pálava" }] });
  expect((await operator.getVenue(id)).wines).toEqual([]);
});

it("reads a venue import's flag without a value as true", async ({ backend }) => {
  const { sendRequest } = await backend.createAdmin();

  const response = await sendRequest("/admin/venues/import?dryRun", {
    method: "POST",
    body: "name;street;town\nU Lisu;Kozí 3;Brno",
  });

  expect(await response.json()).toMatchObject({ rows: [{ name: "U Lisu" }], isWritten: false });
});

it("accepts a report's reason in the reporter's own words", async ({ backend }) => {
  const { id } = await backend.createVenue();
  const { operator } = await backend.createOperator(id);
  const { reports } = await backend.createMember();

  await reports.createReport({ targetType: "venue", targetId: id, reason: "It has moved." });

  expect((await operator.listReports(id)).items).toMatchObject([{ reason: "It has moved." }]);
});

it("sends fields with every error", async ({ backend }) => {
  expect(await (await backend.guest.sendRequest("/me")).json()).toEqual({
    error: { code: "unauthenticated", message: "a valid bearer token is required", fields: {} },
  });
});
