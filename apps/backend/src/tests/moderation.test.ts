import { randomUUID } from "node:crypto";
import { MILLISECONDS_PER_DAY } from "@decivino/common";
import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import { buildVenueScores } from "./support/record-factories";
import { getOutcome, listIds } from "./support/results";
import type { TestBackend } from "./support/test-backend";

async function createAnsweredRating(backend: TestBackend) {
  const { id: venueId } = await backend.createVenue();
  const author = await backend.createMember({ displayName: "Karel" });
  const owner = await backend.createOperator(venueId);
  const { id: ratingId } = await author.venues.upsertRating(venueId, buildVenueScores(1));
  await owner.operator.upsertReply(ratingId, { reply: "Go away" });
  return {
    venueId,
    ratingId,
    author,
    owner,
    reader: await backend.createMember(),
    moderator: await backend.createAdmin(),
  };
}

describe.each(STORES)("moderation on $storeName", ({ it }) => {
  it("keeps a hidden rating out of the average after an edit or a new rating, until it is restored", async ({
    backend,
  }) => {
    const wine = await backend.createWine((await backend.createVenue()).id);
    const [author, otherMember] = await backend.createMembers(2);
    const { admin } = await backend.createAdmin();
    const visibleRating = await otherMember.wines.upsertRating(wine.id, { stars: 5 });
    const { id } = await author.wines.upsertRating(wine.id, { stars: 1 });
    const hiddenState = { hidden: true, hiddenReason: "Insults" };

    await admin.moderateRating(id, { hidden: true, reason: "Spam" });
    await admin.moderateRating(id, { hidden: true, reason: "Insults" });
    expect(await author.wines.upsertRating(wine.id, { stars: 3 })).toMatchObject(hiddenState);
    await author.wines.deleteRating(wine.id);
    const newRating = await author.wines.upsertRating(wine.id, { stars: 2 });

    expect((await author.account.listRatings()).items).toMatchObject([hiddenState]);
    expect((await admin.listRatings()).items).toMatchObject([
      { ...hiddenState, author: { email: author.email } },
      { hidden: false },
    ]);
    expect(listIds((await author.wines.listRatings(wine.id)).items)).toEqual([visibleRating.id]);
    expect(await author.wines.getWine(wine.id)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });

    expect(await admin.moderateRating(newRating.id, { hidden: false })).toMatchObject({
      hiddenReason: null,
    });
    expect(await author.wines.getWine(wine.id)).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
  });

  it("hides a reported rating from its reporter and shows the report only to administrators", async ({
    backend,
  }) => {
    const { venueId, ratingId, owner, reader, moderator } = await createAnsweredRating(backend);

    const report = await reader.reports.createReport({
      targetType: "rating",
      targetId: ratingId,
      reason: "spam",
    });

    expect((await reader.venues.listRatings(venueId)).items).toEqual([]);
    expect(listIds((await owner.venues.listRatings(venueId)).items)).toEqual([ratingId]);
    expect((await owner.operator.listReports(venueId)).items).toEqual([]);
    expect(await getOutcome(owner.operator.resolveReport(report.id))).toBe("not_found");
    expect((await moderator.admin.listReports()).items).toMatchObject([
      { ...report, rating: { authorName: "Karel" } },
    ]);

    await moderator.admin.moderateRating(ratingId, { hidden: true, reason: "Spam" });
    expect((await moderator.admin.listReports()).items).toEqual([]);
  });

  it("hides a reported reply from its reporter, and resolves the report when the reply is removed", async ({
    backend,
  }) => {
    const { venueId, ratingId, author, owner, reader, moderator } =
      await createAnsweredRating(backend);

    await reader.reports.createReport({
      targetType: "reply",
      targetId: ratingId,
      reason: "offensive",
    });

    expect((await reader.venues.listRatings(venueId)).items).toMatchObject([
      { operatorReply: null },
    ]);
    expect((await author.venues.listRatings(venueId)).items).toMatchObject([
      { operatorReply: "Go away" },
    ]);
    expect((await moderator.admin.listReports()).items).toMatchObject([
      { rating: { replyAuthor: { id: owner.userId } } },
    ]);

    await moderator.operator.deleteReply(ratingId);
    expect((await moderator.admin.listReports()).items).toEqual([]);
  });

  it("hides a blocked author's ratings from the blocking member until they unblock", async ({
    backend,
  }) => {
    const { venueId, ratingId, author, reader } = await createAnsweredRating(backend);

    await reader.blocks.blockUser(author.userId);
    await reader.blocks.blockUser(author.userId);
    expect((await reader.blocks.listUsers()).items).toMatchObject([
      { userId: author.userId, displayName: "Karel" },
    ]);
    expect((await reader.venues.listRatings(venueId)).items).toEqual([]);
    expect(listIds((await author.venues.listRatings(venueId)).items)).toEqual([ratingId]);

    await reader.blocks.unblockUser(author.userId);
    expect(listIds((await reader.venues.listRatings(venueId)).items)).toEqual([ratingId]);
    expect(await getOutcome(reader.blocks.blockUser(reader.userId))).toBe("validation_failed");
    expect(await getOutcome(reader.blocks.blockUser(randomUUID()))).toBe("not_found");
  });

  it("groups reports of wrong information, counts each member once and resolves a group together", async ({
    backend,
  }) => {
    const { venueId, author, owner, reader, moderator } = await createAnsweredRating(backend);
    const wine = await backend.createWine(venueId);
    const input = { targetType: "wine", targetId: wine.id, reason: "not_available" } as const;
    const hoursGroup = { reason: "wrong_hours", reportCount: 1, wineName: null };

    const report = await reader.reports.createReport(input);
    expect(await reader.reports.createReport({ ...input, id: randomUUID() })).toEqual(report);
    await author.reports.createReport(input);
    await author.reports.createReport({
      targetType: "venue",
      targetId: venueId,
      reason: "wrong_hours",
    });
    expect((await owner.operator.listReports(venueId)).items).toMatchObject([
      { ...report, reportCount: 2, wineName: wine.name, wineSummary: { vintage: wine.vintage } },
      hoursGroup,
    ]);
    expect(await moderator.admin.getCounts()).toMatchObject({ openReportCount: 2 });

    await owner.operator.resolveReport(report.id);
    const laterReport = await reader.reports.createReport(input);
    await moderator.admin.resolveReport(report.id);
    expect((await moderator.admin.listReports()).items).toMatchObject([
      hoursGroup,
      { ...laterReport, reportCount: 1 },
    ]);
  });

  it("keeps one open report per member, target and kind, and resolves them on suspension", async ({
    backend,
  }) => {
    const { venueId, author, owner, reader, moderator } = await createAnsweredRating(backend);
    const target = { targetType: "venue", targetId: venueId } as const;
    for (const reason of ["First", "spam", "Last"]) {
      const id = randomUUID();
      await reader.reports.createReport({ ...target, id, reason: "closed_permanently" });
      await reader.reports.createReport({ ...target, id, reason });
    }
    await author.reports.createReport({ ...target, reason: "closed_permanently" });

    expect((await moderator.admin.listReports()).items).toMatchObject([
      { reason: "Last", reporters: [{ email: reader.email }] },
      { reason: "closed_permanently", reporters: [{ id: reader.userId }, { id: author.userId }] },
    ]);
    const operatorResponse = await owner.sendRequest(`/operator/venues/${venueId}/reports`);
    expect(await operatorResponse.text()).not.toContain(reader.userId);

    await moderator.admin.setUserSuspended(reader.userId, { suspended: true });
    expect((await moderator.admin.listReports()).items).toMatchObject([
      { reportCount: 1, reporters: [{ id: author.userId }] },
    ]);
  });

  it("lists hidden ratings and suspended users apart from the others", async ({ backend }) => {
    const { venueId, ratingId, author, reader, moderator } = await createAnsweredRating(backend);
    await reader.venues.upsertRating(venueId, buildVenueScores(5));

    await moderator.admin.moderateRating(ratingId, { hidden: true, reason: "Spam" });
    await moderator.admin.setUserSuspended(author.userId, { suspended: true });

    expect(listIds((await moderator.admin.listRatings({ hidden: true })).items)).toEqual([
      ratingId,
    ]);
    expect((await moderator.admin.listSuspendedUsers()).items).toEqual([
      { id: author.userId, email: author.email, displayName: "Karel", suspended: true },
    ]);
  });

  it("counts a rating as recent for seven days", async ({ backend }) => {
    const { moderator } = await createAnsweredRating(backend);

    backend.clock.advanceTime(6.9 * MILLISECONDS_PER_DAY);
    expect(await moderator.admin.getCounts()).toMatchObject({ recentRatingCount: 1 });
    backend.clock.advanceTime(0.2 * MILLISECONDS_PER_DAY);
    expect(await moderator.admin.getCounts()).toMatchObject({ recentRatingCount: 0 });
  });

  it("stops a suspended user from posting and renaming until they are reinstated", async ({
    backend,
  }) => {
    const { venueId, author, moderator } = await createAnsweredRating(backend);
    const attemptWrites = () =>
      Promise.all(
        [
          author.venues.upsertRating(venueId, buildVenueScores(2)),
          author.account.updateUser({ displayName: "Karel II" }),
          author.account.updateUser({ language: "cs" }),
        ].map(getOutcome),
      );

    await moderator.admin.setUserSuspended(author.userId, { suspended: true });
    expect(await attemptWrites()).toEqual(["account_suspended", "account_suspended", "ok"]);

    await moderator.admin.setUserSuspended(author.userId, { suspended: false });
    expect(await attemptWrites()).toEqual(["ok", "ok", "ok"]);
    expect(
      await getOutcome(moderator.admin.setUserSuspended(moderator.userId, { suspended: true })),
    ).toBe("forbidden");
  });
});
