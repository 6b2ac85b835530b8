import type { Locator, Page } from "@playwright/test";
import { writeFile } from "node:fs/promises";
import { expect, expectAccessiblePage, test } from "./support/fixtures";
import { createReview } from "./support/reviews";

function getCard(page: Page, text: string) {
  return page.getByRole("article").filter({ hasText: text });
}

async function selectMenuAction(card: Locator, name: string) {
  await card.getByRole("button", { name: "More actions" }).click();
  await card.page().getByRole("dialog").getByRole("button", { name }).click();
}

test("approving a claim confirms the preservation system, and a claim decided elsewhere is explained", async ({
  app,
  backend,
  page,
}) => {
  const { admin } = await backend.signIn("admin");
  const member = await backend.createMember();
  const { id: venueId } = await backend.getVenueByName("Hanácká sklenka");
  const contestedClaim = await member.claims.createClaim({ venueId, message: "I manage the bar." });
  const { pendingClaimCount } = await admin.getCounts();
  await app.openPath("/admin", { login: "admin" });
  await expect(
    page.getByRole("tab", { name: `Claims, ${pendingClaimCount} waiting` }),
  ).toBeVisible();
  await expectAccessiblePage(page);

  await page.getByRole("tab", { name: /^Venues, \d+ waiting/ }).click();
  await expect(getCard(page, "U Sedmé kašny")).toContainText("Claim waiting");
  await getCard(page, "U Sedmé kašny").getByRole("button", { name: "Go to claims" }).click();
  await getCard(page, "U Sedmé kašny").getByRole("button", { name: "Approve" }).click();
  await expect(page.getByText("Does it have a preservation system?")).toBeVisible();
  await page.getByRole("button", { name: "Yes, approve" }).click();
  await expect(
    page.getByRole("tab", { name: `Claims, ${pendingClaimCount - 1} waiting` }),
  ).toBeVisible();
  expect(await backend.getVenueByName("U Sedmé kašny")).toMatchObject({ country: "CZ" });

  await getCard(page, "I manage the bar.").getByRole("button", { name: "Approve" }).click();
  await admin.rejectClaim(contestedClaim.id, { reason: "Not verified." });
  await page.getByRole("button", { name: "Yes, approve" }).click();
  await expect(page.getByText("An administrator has already decided this claim.")).toBeVisible();
  await expect(getCard(page, "I manage the bar.")).toBeHidden();
  expect((await member.claims.listClaims()).items).toMatchObject([{ status: "rejected" }]);
});

test("an administrator works through imported venues singly and all at once", async ({
  app,
  backend,
  page,
}, testInfo) => {
  const filePath = testInfo.outputPath("venues.csv");
  const rows = Array.from(
    { length: 40 },
    (_, index) => `Import ${index + 10},Kozí ${index + 10},49.${index + 10},16.6,CZ`,
  );
  await writeFile(filePath, ["name,address,lat,lng,country", ...rows].join("\n"));
  await Promise.all([
    backend.runCli("import-venues", filePath),
    app.openPath("/admin", { login: "admin" }),
  ]);
  await page.getByRole("tab", { name: /^Venues, \d+ waiting/ }).click();
  await page.getByRole("searchbox").fill("import 1");
  await expect(page.getByRole("button", { name: "Approve all (10)" })).toBeVisible();
  await expectAccessiblePage(page);

  const firstCard = getCard(page, "Import 10");
  await page.route(
    `${backend.url}/admin/venues`,
    (route) =>
      route.fulfill({ status: 429, json: { error: { code: "rate_limited", message: "test" } } }),
    { times: 1 },
  );
  await firstCard.getByRole("button", { name: "Approve" }).click();
  await expect(page.getByText("Too many attempts.")).toBeVisible();

  await firstCard.getByRole("button", { name: "Approve" }).click();
  await expect(firstCard).toBeHidden();
  await page.getByRole("button", { name: "Undo" }).click();
  await firstCard.getByRole("button", { name: "Hide" }).click();
  await expect(page.getByText("Import 10 is now hidden.")).toBeVisible();

  await page.getByRole("searchbox").fill("import");
  await page.getByRole("button", { name: "Approve all (39)" }).click();
  await page.getByRole("button", { name: "Yes, approve" }).click();
  await expect(page.getByText("Venues approved: 39")).toBeVisible();
  await expect(page.getByText("No venues here")).toBeVisible();

  await page.getByRole("radio", { name: "Hidden" }).click();
  await firstCard.getByRole("button", { name: "Restore" }).click();
  await expect(page.getByText("Import 10 was never approved")).toBeVisible();
  await page.getByRole("radio", { name: "Waiting" }).click();
  await firstCard.getByRole("button", { name: "Approve" }).click();
  await expect(page.getByText("Import 10 is now listed.")).toBeVisible();
  expect(await backend.getVenueByName("Import 10")).toMatchObject({ address: "Kozí 10" });
  expect(await backend.getVenueByName("Import 49")).toMatchObject({ address: "Kozí 49" });
});

test("an administrator removes an operator and opens the venue in the console", async ({
  app,
  backend,
  page,
}) => {
  const operator = await backend.signIn("operator");
  const { email, displayName } = operator.session.user;
  const venue = await backend.getVenueByName("Třetí deci");
  await app.openPath("/admin", { login: "admin" });
  await page.getByRole("tab", { name: /^Venues, \d+ waiting/ }).click();
  await page.getByRole("searchbox").fill("treti");
  await page.getByRole("button", { name: "Look in all venues" }).click();

  const card = getCard(page, venue.name);
  await selectMenuAction(card, "Team");
  await page.getByRole("button", { name: `More actions for ${displayName}` }).click();
  await page.getByRole("button", { name: "Remove from the team" }).click();
  await page.getByRole("radio", { name: "You were added by mistake." }).click();
  await page.getByRole("button", { name: "Remove from the team" }).click();
  await expect(page.getByText("Removed from the team.")).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(card).not.toContainText(email);
  expect((await operator.account.getUser()).operatedVenueIds).not.toContain(venue.id);

  await selectMenuAction(card, "Open in the Operator Console");
  await expect(page.getByRole("heading", { name: "Operator Console" })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/operator/${venue.id}`));
});

test("an administrator acts on reported content, and can restore the rating and its author", async ({
  app,
  backend,
  page,
}) => {
  const { author, rating, venue } = await createReview(backend, "Buy watches here", "Go away");
  const reporter = await backend.createMember();
  await reporter.reports.createReport({
    targetType: "rating",
    targetId: rating.id,
    reason: "spam",
  });
  await reporter.reports.createReport({
    targetType: "reply",
    targetId: rating.id,
    reason: "offensive",
  });
  const { admin } = await backend.signIn("admin");
  for (const { id, targetId } of (await admin.listReports()).items)
    if (targetId !== rating.id) await admin.resolveReport(id);
  const getStoredRating = async () => (await author.venues.getOwnRating(venue.id)).rating;
  await app.openPath("/admin", { login: "admin" });
  await page.getByRole("tab", { name: "Reports, 2 open" }).click();

  const card = getCard(page, "Buy watches here");
  await page.getByRole("button", { name: "Remove reply" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(card).toHaveCount(1);
  await selectMenuAction(card, "Suspend author");
  await page.getByRole("button", { name: "Suspend", exact: true }).click();
  await expect(card).toContainText("Suspended");
  await expectAccessiblePage(page);
  await card.getByRole("button", { name: "Hide rating" }).click();
  await page.getByRole("radio", { name: "Spam or advertising" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Hide rating" }).click();
  await expect(page.getByText("No open reports")).toBeVisible();
  expect(await getStoredRating()).toMatchObject({
    hidden: true,
    hiddenReason: "Spam or advertising",
    operatorReply: null,
  });

  await page.getByRole("tab", { name: "Ratings" }).click();
  await page.getByRole("radio", { name: "Hidden" }).click();
  await expect(card).toContainText("Hidden: Spam or advertising");
  await expectAccessiblePage(page);
  await selectMenuAction(card, "Restore rating");
  await expect(card).toBeHidden();
  expect(await getStoredRating()).toMatchObject({ hidden: false });

  await page.getByRole("radio", { name: "Suspended" }).click();
  const userCard = getCard(page, author.session.user.email);
  await userCard.getByRole("button", { name: "Reinstate account" }).click();
  await expect(userCard).toBeHidden();
  expect(await author.account.getUser()).toMatchObject({ suspended: false });
});
