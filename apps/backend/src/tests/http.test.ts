import { gunzipSync } from "node:zlib";
import {
  nearbyVenuesSchema,
  venueDetailSchema,
  venueRatingPageSchema,
  wineSearchPageSchema,
} from "@decivino/validators";
import { expect, onTestFinished } from "vitest";
import { openPostgresDataStore } from "../data-store/postgres-data-store";
import { it } from "./support/fixtures";
import { buildVenueScores, PRAGUE } from "./support/record-factories";
import { getOutcome } from "./support/results";
import { createTestBackend } from "./support/test-backend";

const POSITION_QUERY = `lat=${PRAGUE.lat}&lng=${PRAGUE.lng}`;

it.for([
  ["/venues?lat=&lng=14", "lat"],
  [`/venues?${POSITION_QUERY}&radiusKm=500`, "radiusKm"],
  [`/venues?${POSITION_QUERY}&lat=51`, "lat"],
  ["/venues/search?q=%00", "q"],
  ["/venues/42", "id"],
  [`/wines?${POSITION_QUERY}&cursor=WyJhIl0`, "cursor"],
])("answers GET %s with a validation error on %s", async ([path, field], { backend }) => {
  const response = await backend.guest.sendRequest(path);

  expect(response.status).toBe(400);
  expect(await response.json()).toEqual({
    error: {
      code: "validation_failed",
      message: expect.stringContaining(field),
      fields: { [field]: expect.any(String) },
    },
  });
});

it.for([
  ["malformed JSON", 400, "validation_failed", "application/json", '{"email":'],
  ["a form body", 415, "unsupported_media_type", "application/x-www-form-urlencoded", "email=a"],
  ["malformed JSON of a subtype", 400, "validation_failed", "Application/LD+JSON; charset=x", "{"],
  ["two media types", 415, "unsupported_media_type", "application/json, text/plain", "{}"],
  ["a body over 64 KB", 413, "payload_too_large", "application/json", " ".repeat(65_537)],
] as const)("answers %s with %i %s", async ([, status, code, contentType, body], { backend }) => {
  const response = await backend.guest.sendRequest("/auth/request", {
    method: "POST",
    headers: { "Content-Type": contentType },
    body,
  });

  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});

it.for([
  ["colour=red&colour=white", 200],
  ["lat=51", 400],
] as const)("answers a repeated parameter in %s with %i", async ([query, status], { backend }) => {
  expect((await backend.guest.sendRequest(`/wines?lat=50&lng=14&${query}`)).status).toBe(status);
});

it("answers an unknown path in the error format, with the security headers", async ({
  backend,
}) => {
  const response = await backend.guest.sendRequest("/no/such/route");

  expect([response.status, (await response.json()).error.code]).toEqual([404, "not_found"]);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "cache-control": "no-store",
    "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
    "x-content-type-options": "nosniff",
  });
});

it("sends no property that the response's schema does not name", async ({ backend }) => {
  const { id } = await backend.createVenue();
  await backend.createWine(id);
  await backend.createEvent(id);
  await (await backend.createMember()).venues.upsertRating(id, buildVenueScores(4));

  for (const [path, schema] of [
    [`/venues?${POSITION_QUERY}`, nearbyVenuesSchema],
    [`/wines?${POSITION_QUERY}`, wineSearchPageSchema],
    [`/venues/${id}`, venueDetailSchema],
    [`/venues/${id}/ratings`, venueRatingPageSchema],
  ] as const) {
    const body = await (await backend.guest.sendRequest(path)).json();
    expect(body).toEqual(schema.parse(body));
  }
});

it("serves an OpenAPI 3.1 document, compressed only for a client that accepts gzip", async ({
  backend,
}) => {
  const requestDocument = (encodings: string) =>
    backend.createClient({ "Accept-Encoding": encodings }).sendRequest("/openapi.json");

  const plainText = await (await requestDocument("br, gzip;q=0")).text();
  const compressedResponse = await requestDocument("br, gzip;q=0.8");

  expect(JSON.parse(plainText)).toMatchObject({
    openapi: "3.1.0",
    paths: { "/claims": { post: { security: [{ session: [] }], responses: { 201: {} } } } },
  });
  expect(compressedResponse.headers.get("Content-Encoding")).toBe("gzip");
  expect(gunzipSync(await compressedResponse.arrayBuffer()).toString()).toBe(plainText);
});

it("geocodes a place and logs neither the search text nor the position", async ({ backend }) => {
  const [place] = await backend.guest.places.searchPlaces({ q: "brno", ...PRAGUE });

  expect(place).toMatchObject({
    name: "Brno",
    lat: expect.closeTo(49.195, 1),
    lng: expect.closeTo(16.607, 1),
  });
  expect(backend.logLines.map((line) => JSON.parse(line))).toMatchObject([
    { method: "GET", route: "/geocode", status: 200 },
  ]);
  expect(backend.logLines.join()).not.toMatch(/brno|50\.08/i);
});

it("answers 503 when a query times out or its connection is terminated, and then recovers", async ({
  backend,
  database,
}) => {
  const { id } = await backend.createVenue();
  const { databaseUrl, executeSql } = database;
  const dataStore = await openPostgresDataStore({
    databaseUrl,
    logger: backend.dependencies.logger,
    poolSize: 1,
    queryTimeoutMs: 1000,
  });
  onTestFinished(dataStore.close);
  const { operator, service } = await createTestBackend(dataStore).createOperator(id);
  const renameVenue = () => getOutcome(operator.updateVenue(id, { name: "Renamed" }));
  await executeSql("begin; select from venues for update");

  const timeoutOutcome = await renameVenue();
  const terminatedRequest = renameVenue();
  await expect
    .poll(
      () =>
        executeSql(
          "select pg_terminate_backend(pid) from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))",
        ),
      { timeout: 30_000 },
    )
    .not.toEqual([]);
  const terminationOutcome = await terminatedRequest;
  await executeSql("rollback");

  expect([timeoutOutcome, terminationOutcome]).toEqual([
    "service_unavailable",
    "service_unavailable",
  ]);
  expect(await renameVenue()).toBe("ok");
  expect(await service.checkHealth()).toEqual({ status: "ok" });
});
