import { calculateDistanceKm } from "@decivino/common";
import { expect, expectAccessiblePage, POSITION_PRESETS, test } from "./support/fixtures";

test("a member lists a venue with a map pin, corrects it after a rejection and opens the console", async ({
  app,
  backend,
  page,
}) => {
  const admin = await backend.signIn("admin");
  await app.openPath("/claims", { login: await backend.createMember() });
  await page.getByRole("button", { name: "List your venue" }).click();
  const submitButton = page.getByRole("button", { name: "Send request" });
  await page.getByLabel("Venue name").fill("U Starého lisu");
  await page.getByLabel("Address").fill("Kozí 3, Olomouc");
  await page.getByLabel("Phone").fill("585 22");
  await page.getByLabel("Equipment and your role").fill("Owner; an argon dispenser.");
  await submitButton.click();
  await expect(page.getByText("Choose the town from the suggestions.")).toBeVisible();

  await page.getByRole("button", { name: "Find the town or district" }).click();
  await page.getByRole("searchbox").fill("olomouc");
  await page
    .getByRole("button", { name: /^Olomouc/ })
    .first()
    .click();
  await page.getByLabel("Map for placing the pin").click({ position: { x: 150, y: 150 } });
  await expect(page.getByLabel("Venue entrance")).toBeVisible();
  await submitButton.click();
  await expect(page.getByText("Check the number.")).toBeInViewport();
  await expectAccessiblePage(page);

  await page.getByLabel("Phone").fill("585 222 333");
  await submitButton.click();
  await expect(page.getByText("In review")).toBeVisible();
  await expectAccessiblePage(page);
  const getLatestClaim = async () => (await admin.admin.listClaims()).items.at(-1)!;

  const rejectedClaim = await getLatestClaim();
  await admin.admin.rejectClaim(rejectedClaim.id, { reason: "Wrong house number." });
  await page.reload();
  const resubmitButton = page.getByRole("button", { name: "Edit and send again" });
  await resubmitButton.click();
  await page.getByLabel("Venue name").fill("Vinárna U Starého lisu");
  await page.getByLabel("Address").fill("Kozí 5, Olomouc");
  await submitButton.click();
  await expect(page.getByText("In review")).toBeVisible();
  await expect(resubmitButton).toBeHidden();
  const claim = await getLatestClaim();
  expect(claim.message).toBe("Owner; an argon dispenser.");
  expect(claim.venue).toMatchObject({
    name: "Vinárna U Starého lisu",
    address: "Kozí 5, Olomouc",
    country: "CZ",
    phone: "+420585222333",
  });
  expect((await admin.admin.listVenues({ q: "Starého lisu" })).items).toMatchObject([
    { id: rejectedClaim.venueId, status: "pending" },
  ]);
  expect(calculateDistanceKm(claim.venue, POSITION_PRESETS.Olomouc)).toBeLessThan(1.5);

  await page.getByRole("button", { name: "Back" }).click();
  await admin.admin.approveClaim(claim.id);
  await page.getByRole("button", { name: "My venue requests" }).click();
  await page.getByRole("button", { name: "Open the Operator Console" }).click();
  await expect(page.getByRole("heading", { name: "Operator Console" })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/operator/${claim.venueId}`));
});

test("a member claims a listed venue and reads why the claim was rejected", async ({
  app,
  backend,
  page,
  secondApp,
}) => {
  const venue = await backend.getVenueByName("Hanácká sklenka");
  await app.openPath(`/venue/${venue.id}`, { login: await backend.createMember() });
  await page.getByRole("button", { name: "I run this venue" }).click();
  await page.getByLabel("Equipment and your role").fill("I manage the bar.");
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Send request" }).click();
  await page.getByRole("button", { name: "I run this venue" }).click();
  await expect(page.getByText("In review")).toBeVisible();

  const adminPage = secondApp.page;
  await secondApp.openPath("/admin", { login: "admin" });
  const claimCard = adminPage.getByRole("article").filter({ hasText: "I manage the bar." });
  await claimCard.getByRole("button", { name: "Reject" }).click();
  await adminPage.getByRole("button", { name: "Reject claim" }).click();
  await expect(adminPage.getByText("Fill in this field.")).toBeVisible();
  await expectAccessiblePage(adminPage);
  await adminPage.getByRole("textbox", { name: "Reason" }).fill("The owner doesn't know you.");
  await adminPage.getByRole("button", { name: "Reject claim" }).click();
  await expect(claimCard).toBeHidden();

  await page.goto("/claims");
  await expect(page.getByText("Not approved")).toBeVisible();
  await expect(page.getByText("Reason: The owner doesn't know you.")).toBeVisible();
  await page.getByRole("button", { name: "Edit and send again" }).click();
  await expect(page.getByLabel("Equipment and your role")).toHaveValue("I manage the bar.");
});
