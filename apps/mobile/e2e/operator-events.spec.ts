import { expect, expectAccessiblePage, test } from "./support/fixtures";
import { getButton } from "./support/locators";
import { pickDate, typeTime } from "./support/pickers";

test("acceptance check 7: a subscriber's notification opens the event that the operator published", async ({
  app,
  backend,
  page,
  secondApp,
}) => {
  const { id } = await backend.getVenueByName("Třetí deci");
  const member = await backend.createMember();
  const memberPage = secondApp.page;
  await secondApp.openPath(`/venue/${id}`, { login: member });
  await getButton(memberPage, "Subscribe to events").click();
  await expect
    .poll(() => secondApp.getCalls("registerPushToken"))
    .toMatchObject([{ language: "en" }]);
  await expect.poll(member.subscriptions.listVenues).toMatchObject({ items: [{ id }] });

  await app.openPath(`/operator/${id}/events`, { login: "operator" });
  await getButton(page, "New event").click();
  await page.getByLabel("Event title").fill("Furmint evening");
  await expect(
    page.getByText("Subscribers get a notification as soon as you publish."),
  ).toBeVisible();
  await getButton(page, "Publish and notify").click();
  await expect(getButton(page, "Furmint evening")).toBeVisible();
  await expectAccessiblePage(page);

  const notification = await backend.getLatestNotification(member);
  expect(notification).toMatchObject({ title: "New event: Furmint evening" });
  await secondApp.tapNotification(notification);
  await expect(memberPage.getByRole("heading", { name: "Furmint evening" })).toBeVisible();
  await expect(getButton(memberPage, "Add to calendar")).toBeVisible();
});

test.describe("on a phone in another time zone", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("an event is published, moved and cancelled in the venue's time", async ({
    app,
    backend,
    page,
  }) => {
    const { id } = await backend.getVenueByName("Třetí deci");
    const member = await backend.signIn("member");
    const getEvent = async () => (await backend.guest.venues.getVenue(id)).events.at(-1);
    const getNotificationTitle = async () => (await backend.getLatestNotification(member)).title;
    await page.clock.setSystemTime("2040-06-10T02:00:00Z");
    await app.openPath(`/operator/${id}/events`, { login: "operator" });

    await getButton(page, "New event").click();
    await page.getByLabel("Event title").fill("Midsummer");
    await pickDate(getButton(page, "Start date"), "2040-06-21");
    await typeTime(page.getByLabel("Start time"), "19.30");
    await expect(page.getByLabel("End time")).toHaveValue("22:30");
    await typeTime(page.getByLabel("End time"), "17");
    await getButton(page, "Publish and notify").click();
    await expect(page.getByText("The end must be after the start.")).toBeVisible();
    await expect(page.getByText("Times are local to the venue")).toBeVisible();
    await expectAccessiblePage(page);
    await typeTime(page.getByLabel("End time"), "1");
    await getButton(page, "Publish and notify").click();
    await expect(getButton(page, "Midsummer")).toContainText(/21 Jun, 19:30.*22 Jun, 01:00/);
    expect(await getEvent()).toMatchObject({
      startsAt: "2040-06-21T17:30:00.000Z",
      endsAt: "2040-06-21T23:00:00.000Z",
    });

    await getButton(page, "Midsummer").click();
    await pickDate(getButton(page, "Start date"), "2040-06-23");
    await getButton(page, "Save and notify").click();
    await expect.poll(getNotificationTitle).toBe("New time: Midsummer");
    expect(await getEvent()).toMatchObject({ endsAt: "2040-06-23T23:00:00.000Z" });

    await getButton(page, "Midsummer").click();
    await getButton(page, "Cancel event").click();
    await getButton(page, "Cancel and notify").click();
    await expect.poll(getNotificationTitle).toBe("Cancelled: Midsummer");
    await getButton(page, "Copy or repeat").click();
    await expect(page.getByLabel("Event title")).toHaveValue("Midsummer");
    await getButton(page, "Doesn’t repeat").click();
    await page.getByRole("radio", { name: "Weekly, 3 times" }).click();
    await getButton(page, "Publish and notify").click();
    await expect.poll(getNotificationTitle).toBe("New weekly event: Midsummer");
    expect(await getEvent()).toMatchObject({ startsAt: "2040-07-14T17:30:00.000Z" });
  });
});
