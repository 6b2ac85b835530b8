import { expect, expectAccessiblePage, test } from "./support/fixtures";
import { createReview } from "./support/reviews";

const COMMENT = "Buy watches here";
const REPLY = "Go away";
const MENU_BUTTON = { name: "Report or block Rude Reviewer" };

test("a reported reply and a reported rating disappear without a refetch", async ({
  app,
  backend,
  page,
}) => {
  const { venue, rating } = await createReview(backend, COMMENT, REPLY);
  await app.openPath(`/venue/${venue.id}/ratings`, { login: await backend.createMember() });
  await expect(page.getByText(REPLY)).toBeVisible();
  await page.route(`${backend.url}/venues/*/ratings*`, (route) =>
    route.fulfill({ status: 429, json: { error: { code: "rate_limited", message: "test" } } }),
  );

  for (const [actionName, text] of [
    ["Report the venue’s reply", REPLY],
    ["Report this rating", COMMENT],
  ] as const) {
    await page.getByRole("button", MENU_BUTTON).click();
    await page.getByRole("button", { name: actionName }).click();
    await page.getByRole("radio", { name: "Offensive or hateful" }).click();
    await page.getByRole("button", { name: "Send report" }).click();
    await expect(page.getByText(text)).toBeHidden();
    await expect(page.getByRole("dialog")).toBeHidden();
  }

  const { items: reports } = await (await backend.signIn("admin")).admin.listReports();
  expect(reports.filter(({ targetId }) => targetId === rating.id)).toMatchObject([
    { targetType: "reply", reason: "offensive" },
    { targetType: "rating", reason: "offensive" },
  ]);
});

test("reporting and blocking together hides a wine's only rating, and says why", async ({
  app,
  backend,
  page,
}) => {
  const { wines } = await backend.getVenueByName("Třetí deci");
  const wine = wines.find(({ ratingCount }) => ratingCount === 0)!;
  await (await backend.createMember("Rude Reviewer")).wines.upsertRating(wine.id, { stars: 1 });
  const member = await backend.createMember();
  await app.openPath(`/wine/${wine.id}`, { login: member });

  await page.getByRole("button", MENU_BUTTON).click();
  await page.getByRole("button", { name: "Report this rating" }).click();
  await page.getByRole("radio", { name: "Off topic" }).click();
  await page.getByRole("switch", { name: "Also block this author" }).click();
  await page.getByRole("button", { name: "Report and block" }).click();

  await expect(page.getByText("Hidden for you")).toBeVisible();
  await expect(page.getByText("No ratings yet")).toBeHidden();
  expect(await member.account.exportData()).toMatchObject({
    reports: [{ reason: "off_topic" }],
    blocks: [{ displayName: "Rude Reviewer" }],
  });
});

test("a report leaves the queue when hiding its rating finds it deleted", async ({
  app,
  backend,
  page,
}) => {
  const { venue, author, rating } = await createReview(backend, COMMENT, REPLY);
  const { admin } = await backend.signIn("admin");
  for (const { id } of (await admin.listReports()).items) await admin.resolveReport(id);
  const { reports, session } = await backend.createMember();
  await reports.createReport({ targetType: "rating", targetId: rating.id, reason: "spam" });
  await app.openPath("/admin", { login: "admin" });
  await page.getByRole("tab", { name: "Reports, 1 open" }).click();
  await expect(page.getByText(`Reported by: ${session.user.email}`)).toBeVisible();
  await author.venues.deleteRating(venue.id);

  const sheet = page.getByRole("dialog");
  await page.getByRole("button", { name: "Hide rating" }).click();
  await sheet.getByRole("textbox").fill("Advertising");
  await sheet.getByRole("button", { name: "Hide rating" }).click();
  await expect(sheet.getByText("That is no longer available.")).toBeVisible();
  await sheet.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Discard" }).click();

  await expect(page.getByText(COMMENT)).toBeHidden();
  await expect(page.getByRole("tab", { name: "Reports, 0 open" })).toBeVisible();
});

test("a blocked author's ratings stay hidden until the member unblocks them", async ({
  app,
  backend,
  page,
}) => {
  const { venue } = await createReview(backend, COMMENT, REPLY);
  await app.openPath(`/venue/${venue.id}/ratings`, { login: await backend.createMember() });
  await page.getByRole("button", MENU_BUTTON).click();
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Block this author" }).click();
  await page.getByRole("button", { name: "Block", exact: true }).click();
  await expect(page.getByText(COMMENT)).toBeHidden();

  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Blocked authors" }).click();
  await page.getByRole("button", { name: "Unblock Rude Reviewer" }).click();
  await expect(page.getByText("You haven’t blocked anyone")).toBeVisible();
  await page.getByRole("tab", { name: "Venues" }).click();
  await expect(page.getByText(COMMENT)).toBeVisible();
});

test("a report of a wine or a venue reaches the administrator, and the operator resolves it", async ({
  app,
  backend,
  page,
  secondApp,
}) => {
  const venue = await backend.getVenueByName("Réva & sůl");
  const wine = venue.wines[0]!;
  const { admin } = await backend.signIn("admin");
  for (const { id } of (await admin.listReports()).items) await admin.resolveReport(id);

  await app.openPath(`/wine/${wine.id}`, { login: "member" });
  await page.getByRole("button", { name: /not available/i }).click();
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Send report" }).click();
  await page.getByRole("button", { name: venue.name }).click();
  await page.getByRole("button", { name: "Report a problem" }).click();
  await page.getByRole("radio", { name: "Closed for good" }).click();
  await page.getByRole("button", { name: "Send report" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();

  const adminPage = secondApp.page;
  await secondApp.openPath("/admin", { login: "admin" });
  await adminPage.getByRole("tab", { name: "Reports, 2 open" }).click();
  const wineCard = adminPage.getByRole("article").filter({ hasText: "Wine not available" });
  await expect(wineCard).toContainText(wine.name);

  await app.openPath(`/operator/${venue.id}/reports`, { login: "operator" });
  await page.getByRole("button", { name: "Take off the list" }).click();
  await expect(page.getByText("Wine not available")).toBeHidden();

  await adminPage.getByRole("tab", { name: "Reports" }).click();
  await expect(wineCard).toBeHidden();
  await adminPage.getByRole("button", { name: "Hide venue" }).click();
  await adminPage.getByRole("button", { name: "Hide", exact: true }).click();
  await expect(adminPage.getByRole("tab", { name: "Reports, 0 open" })).toBeVisible();
  await expect(backend.guest.venues.getVenue(venue.id)).rejects.toMatchObject({ status: 404 });
});

test("a double tap on Approve leaves the card that moves under the finger", async ({
  app,
  backend,
  page,
}) => {
  const { admin } = await backend.signIn("admin");
  const position = { address: "Kozí 3, Brno", lat: 49.2, lng: 16.6, country: "CZ" };
  for (const name of ["Twin A", "Twin B"])
    await admin.createVenue({ ...position, name, status: "pending" });
  await app.openPath("/admin", { login: "admin" });
  await page.getByRole("tab", { name: /^Venues, \d+ waiting/ }).click();
  await page.getByRole("searchbox").fill("twin");
  await expect(page.getByRole("article")).toHaveCount(2);

  await page.getByRole("button", { name: "Approve", exact: true }).first().click();
  await expect(page.getByRole("article")).toHaveCount(1);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await page.getByRole("button", { name: "Undo" }).click();
  await expect(page.getByRole("article")).toHaveCount(2);
  await expect
    .poll(() => admin.listVenues({ q: "twin" }))
    .toMatchObject({ items: [{ status: "pending" }, { status: "pending" }] });
});
