import { randomUUID } from "node:crypto";
import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import { expect } from "vitest";
import { it } from "./support/fixtures";
import {
  buildEventFields,
  buildVenueScores,
  VENUE_FIELDS,
  WINE_FIELDS,
} from "./support/record-factories";
import { getOutcome } from "./support/results";
import { createTestBackend, type TestBackend } from "./support/test-backend";

const ROLES = [
  "guest",
  "member",
  "other venue's operator",
  "staff",
  "owner",
  "administrator",
] as const;
type Role = (typeof ROLES)[number];

/** Each access level admits this role and those after it in `ROLES`. */
const MINIMUM_ROLE_BY_LEVEL: Record<string, Role> = {
  public: "guest",
  personalized: "guest",
  member: "member",
  contributor: "member",
  operator: "other venue's operator",
  operatorOf: "staff",
  ownerOf: "owner",
  admin: "administrator",
};

const { app } = createTestBackend(createMemoryDataStore());

const declaredRoutes = app.openAPIRegistry.definitions.flatMap((definition) => {
  if (definition.type !== "route") return [];
  const { method, path, "x-access": access } = definition.route;
  const operatorLevel = access?.isOwnerRequired ? "ownerOf" : "operatorOf";
  return {
    name: `${method.toUpperCase()} ${path}`,
    method: method.toUpperCase(),
    path,
    level: access?.operatorOf ? operatorLevel : access,
    resource: access?.operatorOf as string | undefined,
  };
});

function listRouteNames(predicate: (route: (typeof declaredRoutes)[number]) => boolean) {
  return declaredRoutes
    .filter(predicate)
    .map(({ name }) => name)
    .sort();
}

/** Calls every route in `role`, and returns the error code of each 401 or 403 by route name. */
async function collectRefusals(backend: TestBackend, role: Role, suspended = false) {
  const [venue, otherVenue] = await Promise.all([backend.createVenue(), backend.createVenue()]);
  const author = await backend.createMember();
  const resources: Record<string, { id: string }> = {
    venue,
    wine: await backend.createWine(venue.id),
    event: await backend.createEvent(venue.id),
    rating: await author.venues.upsertRating(venue.id, buildVenueScores(4)),
    report: await author.reports.createReport({
      targetType: "venue",
      targetId: venue.id,
      reason: "wrong_hours",
    }),
  };
  const createCaller = {
    guest: () => backend.guest,
    member: () => backend.createMember({ suspended }),
    "other venue's operator": () => backend.createOperator(otherVenue.id, { suspended }),
    staff: () => backend.createOperator(venue.id, { suspended }, "staff"),
    owner: () => backend.createOperator(venue.id, { suspended }),
    administrator: () => backend.createMember({ isAdmin: true, suspended }),
  }[role];

  const reader = await createCaller();
  const refusals: Record<string, string> = {};
  for (const { name, method, path, resource = "venue" } of declaredRoutes) {
    const url = path.replace("{id}", resources[resource].id).replace(/{\w+}/g, randomUUID());
    // A write can end its caller's session or access.
    const caller = method === "GET" ? reader : await createCaller();
    const response = await caller.sendRequest(url, { method });
    expect(response.status, name).toBeLessThan(500);
    if ([401, 403].includes(response.status)) refusals[name] = (await response.json()).error.code;
  }
  return refusals;
}

it("declares an access level for every route that the app serves", () => {
  const servedRouteNames = app.routes
    .filter(({ method, path }) => method !== "ALL" || !path.endsWith("*"))
    .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, "{$1}")}`);

  expect([...new Set(servedRouteNames)].sort()).toEqual(
    listRouteNames(({ level }) => level in MINIMUM_ROLE_BY_LEVEL),
  );
});

it("opens only the listed routes to guests", () => {
  expect(listRouteNames(({ level }) => MINIMUM_ROLE_BY_LEVEL[level] === "guest")).toEqual([
    "GET /",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /account-deletion",
    "GET /event/{id}",
    "GET /event/{id}/calendar.ics",
    "GET /events",
    "GET /events/{id}",
    "GET /fonts/{fileName}",
    "GET /geocode",
    "GET /health",
    "GET /health/live",
    "GET /icon.svg",
    "GET /legal/{document}",
    "GET /openapi.json",
    "GET /photos/{id}/{size}",
    "GET /preview.png",
    "GET /robots.txt",
    "GET /search",
    "GET /service-info",
    "GET /sitemap.xml",
    "GET /town/{country}/{slug}",
    "GET /towns",
    "GET /unsubscribe/{token}",
    "GET /venue/{id}",
    "GET /venue/{id}/embed",
    "GET /venue/{id}/menu",
    "GET /venue/{id}/table-card",
    "GET /venues",
    "GET /venues/nearest",
    "GET /venues/search",
    "GET /venues/{id}",
    "GET /venues/{id}/ratings",
    "GET /wine/{id}",
    "GET /wines",
    "GET /wines/by-venue",
    "GET /wines/{id}",
    "GET /wines/{id}/offers",
    "GET /wines/{id}/ratings",
    "POST /account-deletion",
    "POST /auth/request",
    "POST /auth/revoke",
    "POST /auth/verify",
    "POST /unsubscribe/{token}",
  ]);
});

it.for([
  ["admin", /^\/admin\//],
  ["operatorOf or ownerOf", /^\/operator\/.*{id}/],
  ["ownerOf", /^\/operator\/.*\/(invitations|team\/)/],
] as const)(
  "declares %s access on exactly the paths that match %s",
  ([expectedLevels, pathPattern]) => {
    expect(listRouteNames(({ level }) => expectedLevels.split(" or ").includes(level))).toEqual(
      listRouteNames(({ path }) => pathPattern.test(path)),
    );
  },
);

it.for(ROLES)(
  "enforces each route's declared access level for the role %s",
  async (role, { backend }) => {
    const refusedRouteNames = listRouteNames(
      ({ level }) => ROLES.indexOf(role) < ROLES.indexOf(MINIMUM_ROLE_BY_LEVEL[level]),
    );
    const expectedCode = role === "guest" ? "unauthenticated" : "forbidden";

    expect(await collectRefusals(backend, role)).toEqual(
      Object.fromEntries(refusedRouteNames.map((name) => [name, expectedCode])),
    );
  },
);

it("allows a suspended user every read, and only the writes that others do not see", async ({
  backend,
}) => {
  const refusals = await collectRefusals(backend, "administrator", true);

  expect(new Set(Object.values(refusals))).toEqual(new Set(["account_suspended"]));
  expect(listRouteNames(({ name, method }) => method === "GET" && name in refusals)).toEqual([]);
  expect(
    listRouteNames(
      ({ name, method, level }) => method !== "GET" && level !== "public" && !(name in refusals),
    ),
  ).toEqual([
    "DELETE /blocks/{userId}",
    "DELETE /claims/{id}",
    "DELETE /favourites/{venueId}",
    "DELETE /me",
    "DELETE /me/teams/{venueId}",
    "DELETE /subscriptions/{venueId}",
    "DELETE /venues/{id}/rating",
    "DELETE /wines/{id}/rating",
    "PATCH /me",
    "POST /auth/sign-out",
    "POST /me/invitations/{id}/decline",
    "PUT /blocks/{userId}",
    "PUT /favourites/{venueId}",
    "PUT /me/push-token",
    "PUT /subscriptions/{venueId}",
  ]);
});

it("serves a personalized list to a caller whose token is no longer valid", async ({ backend }) => {
  const venue = await backend.createVenue();
  const client = backend.createClient({ Authorization: "Bearer revoked" });

  expect(await getOutcome(client.venues.listRatings(venue.id))).toBe("ok");
  expect(await getOutcome(client.account.getUser())).toBe("unauthenticated");
});

it("ignores privileged fields in request bodies outside the administrator routes", async ({
  backend,
}) => {
  const [venue, otherVenue] = await Promise.all([backend.createVenue(), backend.createVenue()]);
  const { account, claims, operator, venues } = await backend.createOperator(venue.id);
  const privileged = {
    role: "admin",
    isAdmin: true,
    suspended: true,
    status: "hidden",
    hidden: true,
    ratingAvg: 5,
    ratingCount: 99,
    operatorReply: "Agreed",
  };
  const reparented = { ...privileged, venueId: otherVenue.id };
  const unrated = { ratingAvg: null, ratingCount: 0 };

  await account.updateUser(privileged);
  await operator.updateVenue(venue.id, { ...privileged, id: otherVenue.id });
  const wine = await operator.createWine(venue.id, { ...WINE_FIELDS, ...reparented });
  await operator.updateWine(wine.id, reparented);
  const event = await operator.createEvent(venue.id, { ...buildEventFields(), ...reparented });
  await operator.updateEvent(event.id, { ...reparented, status: "cancelled" });
  const rating = await venues.upsertRating(otherVenue.id, {
    ...buildVenueScores(1),
    ...privileged,
  });
  const claim = await claims.createClaim({
    venue: { ...VENUE_FIELDS, status: "approved" },
    message: "Mine",
    status: "approved",
  });

  expect(await account.getUser()).toMatchObject({ role: "operator", suspended: false });
  expect(await operator.getVenue(venue.id)).toMatchObject({
    ...unrated,
    status: "approved",
    wines: [unrated],
    events: [{ status: "scheduled" }],
  });
  expect(rating).toMatchObject({ hidden: false, operatorReply: null });
  expect(claim.status).toBe("pending");
  expect(await getOutcome(venues.getVenue(claim.venueId))).toBe("not_found");
});
