import { getWeekdayIntervals } from "@decivino/common";
import path from "node:path";
import { expect, expectAccessiblePage, test } from "./support/fixtures";
import { getButton } from "./support/locators";
import { pickDate, typeTime } from "./support/pickers";

test("an operator switches venue and confirms its stale wine list with one tap", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName("Réva & sůl");
  await app.openPath("/profile", { login: "operator" });
  await getButton(page, "Operator Console").click();
  await page.getByRole("radio", { name: venue.name }).click();
  await expect(page.getByText("hasn’t been confirmed in the last 30 days")).toBeVisible();
  await expectAccessiblePage(page);

  await getButton(page, "Yes, it’s current").click();
  await expect(page.getByText("hasn’t been confirmed")).toBeHidden();
  const { wineListConfirmedAt } = await backend.guest.venues.getVenue(venue.id);
  expect(Date.parse(wineListConfirmedAt!)).toBeGreaterThan(Date.parse(venue.wineListConfirmedAt!));

  await page.reload();
  await getButton(page, "Share the menu").click();
  await getButton(page, /^Table card/).click();
  const venueUrl = `${backend.url}/venue/${venue.id}`;
  await expect
    .poll(() => app.getCalls("shareMessage"))
    .toMatchObject([{ url: `${venueUrl}/menu` }]);
  await expect
    .poll(() => app.getCalls("openUrl"))
    .toMatchObject([{ url: `${venueUrl}/table-card` }]);
});

test("an administrator completes another venue's profile from its checklist", async ({
  app,
  backend,
  page,
}) => {
  const { id } = await backend.getVenueByName("Vinotéka U Jeřábu");
  await app.openPath(`/operator/${id}`, { login: "admin" });
  await getButton(page, "Add a photo").click();

  await page.getByLabel("Phone").fill("602 123 456");
  await page.getByLabel("Website").fill("www.example.com");
  await app.pickFile(getButton(page, "Choose a photo"), path.join(__dirname, "../assets/icon.png"));
  await expect(getButton(page, "Delete photo")).toBeEnabled();
  await expectAccessiblePage(page);
  await getButton(page, "Save").click();

  await expect(page.getByText("Visible to guests")).toBeVisible();
  await expect(getButton(page, "Add a photo")).toBeHidden();
  expect(await backend.guest.venues.getVenue(id)).toMatchObject({
    phone: "+420602123456",
    website: "https://www.example.com",
    photoUrl: expect.any(String),
  });
});

test("an operator is refused the console of a venue that they do not run", async ({
  app,
  backend,
  page,
}) => {
  const { id } = await backend.getVenueByName("Hanácká sklenka");
  await app.openPath(`/operator/${id}`, { login: "operator" });

  await expect(page.getByText("You don’t have permission to do that.")).toBeVisible();
});

test("offline, the console disables its writes and loads what is missing on reconnection", async ({
  app,
  backend,
  page,
}) => {
  const { id } = await backend.getVenueByName("Třetí deci");
  await app.openPath(`/operator/${id}`, { login: "operator" });
  await getButton(page, /^Wine list/).click();

  await app.setNetworkMode("offline");
  await expect(getButton(page, "Import")).toBeDisabled();
  await expect(page.getByRole("switch").first()).toBeDisabled();
  await getButton(page, /^Back$/).click();
  await getButton(page, /^Feedback/).click();
  await expect(getButton(page, "Try again")).toBeVisible();

  await app.setNetworkMode("online");
  await expect(getButton(page, "All ratings (42)")).toBeVisible();
});

test("hours take a break, a copy and a closure, and an overnight overlap is explained", async ({
  app,
  backend,
  page,
}) => {
  const { id } = await backend.getVenueByName("Třetí deci");
  await page.clock.setSystemTime("2040-06-10T12:00:00Z");
  await app.openPath(`/operator/${id}`, { login: "operator" });
  await getButton(page, /^Opening hours/).click();

  await getButton(page, /^Saturday/).click();
  await typeTime(page.getByLabel("Opens"), "0.3");
  await getButton(page, "Apply").click();
  await expect(page.getByText("Enter a time")).toBeVisible();
  await typeTime(page.getByLabel("Opens"), "030");
  await getButton(page, "Apply").click();
  await getButton(page, "Save").click();
  await expect(getButton(page, /^Saturday/)).toContainText("Overlaps Friday 11:00–01:00.");
  await expect(page.getByText("Check the marked fields.")).toBeVisible();
  await expectAccessiblePage(page);

  await getButton(page, /^Friday/).click();
  await getButton(page, "Add more hours").click();
  await expect(page.getByText("Closes the next day.")).toBeVisible();
  await page.getByRole("checkbox", { name: "Saturday" }).click();
  await expectAccessiblePage(page);
  await getButton(page, "Apply").click();
  await getButton(page, "Add a closure").click();
  await pickDate(getButton(page, "First day"), "2040-06-20");
  await pickDate(getButton(page, "Last day"), "2040-06-22");
  await getButton(page, "Save").click();

  await expect(page.getByText("Visible to guests")).toBeVisible();
  const { hours, closedDateRanges } = await backend.guest.venues.getVenue(id);
  expect(getWeekdayIntervals(hours, 6)).toMatchObject([
    { opens: "11:00", closes: "14:00" },
    { opens: "16:00", closes: "01:00" },
  ]);
  expect(closedDateRanges).toEqual([{ startDate: "2040-06-20", endDate: "2040-06-22" }]);
});

test("feedback charts read out their figures, a reply is published and deleted, and a review is reported", async ({
  app,
  backend,
  page,
}) => {
  const { id } = await backend.getVenueByName("Třetí deci");
  const member = await backend.createMember();
  const rating = await member.venues.upsertRating(id, {
    wine: 1,
    service: 1,
    ambience: 2,
    value: 1,
    comment: "A long wait.",
  });
  const getReply = async () => (await backend.guest.venues.listRatings(id)).items[0]?.operatorReply;
  await app.openPath(`/operator/${id}/feedback`, { login: "operator" });

  await expect(page.getByRole("img", { name: "1 star: 1 rating" })).toBeVisible();
  const [previousButton, nextButton] = ["Previous month", "Next month"].map((name) =>
    getButton(page, name),
  );
  while (await nextButton.isEnabled()) await nextButton.click();
  for (let stepCount = 0; stepCount < 11; stepCount++) await previousButton.click();
  await expect(previousButton).toBeDisabled();
  await expectAccessiblePage(page);

  await getButton(page, "All ratings (43)").click();
  await getButton(page, /^Reply$/)
    .first()
    .click();
  await expect(page.getByLabel("Your reply")).toBeFocused();
  await page.getByLabel("Your reply").fill("Sorry, we were short of staff.");
  await getButton(page, "Publish reply").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("Sorry, we were short of staff.")).toBeVisible();
  expect(await getReply()).toBe("Sorry, we were short of staff.");

  await getButton(page, "Edit reply").first().click();
  await getButton(page, "Delete reply").click();
  await getButton(page, /^Delete$/).click();
  await expect.poll(getReply).toBeNull();

  await getButton(page, "Report this rating").first().click();
  await page.getByRole("radio", { name: "Spam or advertising" }).click();
  await getButton(page, "Send report").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  const { admin } = await backend.signIn("admin");
  expect((await admin.listReports()).items).toContainEqual(
    expect.objectContaining({ targetId: rating.id, reason: "spam" }),
  );
});
