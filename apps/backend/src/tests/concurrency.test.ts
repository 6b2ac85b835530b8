import { expect } from "vitest";
import { lockRating } from "../controllers/rating-totals";
import { it } from "./support/fixtures";
import { buildVenueScores, VENUE_FIELDS } from "./support/record-factories";
import { collectPages, countOutcomes, getOutcome } from "./support/results";

function calculateMean(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function waitUntilBlocked(executeSql: (text: string) => Promise<unknown[]>) {
  const listBlockedQueries = () =>
    executeSql(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  return expect.poll(listBlockedQueries, { timeout: 15_000 }).toHaveLength(1);
}

it("keeps a wine's average exact under 200 concurrent writes with double submissions and account deletions", async ({
  backend,
}) => {
  const wine = await backend.createWine((await backend.createVenue()).id);
  const members = await backend.createMembers(100);

  const requests = members.flatMap(({ wines, account }, index) => {
    const writes = [index, index + 2].map((seed) =>
      wines.upsertRating(wine.id, { stars: (seed % 5) + 1 }),
    );
    if (index % 10 === 0) return [...writes, account.deleteAccount()];
    if (index % 10 === 1) return [...writes, Promise.any(writes).then(account.deleteAccount)];
    return writes;
  });
  const { ok, unauthenticated, ...otherOutcomes } = await countOutcomes(requests);

  expect(otherOutcomes).toEqual({});
  expect(ok + (unauthenticated ?? 0)).toBe(220);
  const ratings = await collectPages((cursor) =>
    backend.guest.wines.listRatings(wine.id, { cursor }),
  );
  expect(ratings).toHaveLength(80);
  expect(await backend.guest.wines.getWine(wine.id)).toMatchObject({
    ratingCount: 80,
    ratingAvg: calculateMean(ratings.map(({ stars }) => stars)),
  });
});

it("loses no update when ratings, deletions and an operator's edits overlap on one venue", async ({
  backend,
}) => {
  const { id } = await backend.createVenue();
  const wines = await backend.createWines(id, [{}, {}, {}]);
  const { operator } = await backend.createOperator(id);
  const deletedMembers = await backend.createMembers(6);
  const newMembers = await backend.createMembers(6);
  const rateEverything = (members: typeof newMembers, stars: number) =>
    members.flatMap((member) => [
      member.venues.upsertRating(id, buildVenueScores(stars)),
      ...wines.map((wine) => member.wines.upsertRating(wine.id, { stars })),
    ]);
  await Promise.all(rateEverything(deletedMembers, 1));

  await Promise.all([
    ...rateEverything(newMembers, 4),
    ...deletedMembers.map(({ account }) => account.deleteAccount()),
    ...wines.map((wine) => operator.updateWine(wine.id, { priceMinor: 12_000 })),
    ...wines.map((wine) => operator.updateWine(wine.id, { vintage: 2021 })),
    operator.updateVenue(id, { name: "Renamed" }),
  ]);

  expect(await backend.guest.venues.getVenue(id)).toMatchObject({
    name: "Renamed",
    ratingCount: 6,
    ratingAvg: buildVenueScores(4),
    wines: wines.map(() => ({ priceMinor: 12_000, vintage: 2021, ratingCount: 6, ratingAvg: 4 })),
  });
});

it("makes one decision when two administrators decide a claim at once", async ({ backend }) => {
  const member = await backend.createMember();
  const claim = await member.claims.createClaim({ venue: VENUE_FIELDS, message: "We use argon." });
  const [first, second] = await Promise.all([backend.createAdmin(), backend.createAdmin()]);

  const decisions = [
    first.admin.approveClaim(claim.id),
    second.admin.rejectClaim(claim.id, { reason: "No system" }),
  ];

  expect(await countOutcomes(decisions)).toEqual({ ok: 1, claim_already_decided: 1 });
  const decidedClaim = await Promise.any(decisions);
  expect((await member.claims.listClaims()).items).toEqual([decidedClaim]);
  expect((await member.account.getUser()).role).toBe(
    decidedClaim.status === "approved" ? "operator" : "member",
  );
  await backend.runDueJobs();
  expect(backend.mailSender.messages).toHaveLength(1);
});

it("defers the deletion of a reply's author until an edit of that rating commits", async ({
  backend,
  database,
}) => {
  const venue = await backend.createVenue();
  const { operator, account } = await backend.createOperator(venue.id);
  const { id } = await (
    await backend.createMember()
  ).venues.upsertRating(venue.id, buildVenueScores(4));
  await operator.upsertReply(id, { reply: "Thank you." });

  const { deletion } = await backend.dataStore.runTransaction(async (transaction) => {
    const { rating } = await lockRating(transaction, id);
    const deletion = account.deleteAccount();
    await waitUntilBlocked(database.executeSql);
    await transaction.ratings.saveRatings([rating]);
    return { deletion };
  });
  await deletion;

  expect(await backend.dataStore.ratings.findRating(id)).toMatchObject({
    operatorReply: "Thank you.",
    replyAuthorId: null,
  });
});

it("refuses a claim on a venue that is being deleted", async ({ backend, database }) => {
  const { id: venueId } = await backend.createVenue();
  const { claims } = await backend.createMember();

  const { outcome } = await backend.dataStore.runTransaction(async ({ venues }) => {
    await venues.lockVenues([venueId]);
    const outcome = getOutcome(claims.createClaim({ venueId, message: "We use argon." }));
    await waitUntilBlocked(database.executeSql);
    await venues.deleteVenue(venueId);
    return { outcome };
  });

  expect(await outcome).toBe("not_found");
});
