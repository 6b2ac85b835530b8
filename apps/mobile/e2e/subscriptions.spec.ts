import { expect, expectAccessiblePage, test } from "./support/fixtures";

test("the first subscription requests permission, registers the device and lists the events", async ({
  app,
  backend,
  page,
}) => {
  const member = await backend.createMember();
  const venue = await backend.getVenueByName("Hanácká sklenka");
  await app.openPath(`/venue/${venue.id}`, { login: member });
  const subscribeButton = page.getByRole("button", { name: "Subscribe to events" });
  await expect(subscribeButton).toBeVisible();
  expect(await app.getCalls("requestPermission")).toEqual([]);

  await subscribeButton.click();
  await expect.poll(() => app.getCalls("registerPushToken")).toHaveLength(1);
  expect(await app.getCalls("requestPermission")).toMatchObject([{ permission: "notifications" }]);

  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Subscriptions" }).click();
  await expect(page.getByRole("button", { name: venue.events[0].title })).toBeVisible();
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: `Unsubscribe from ${venue.name}` }).click();
  await expect(page.getByText("No subscriptions yet")).toBeVisible();
  await expect.poll(member.subscriptions.listVenues).toEqual({ items: [] });
});

test("a denied permission leads to the notification settings", async ({ app, backend, page }) => {
  const member = await backend.createMember();
  const venue = await backend.getVenueByName("Hanácká sklenka");
  await app.openPath(`/venue/${venue.id}`, {
    login: member,
    permissionAnswers: { notifications: "deny" },
  });

  await page.getByRole("button", { name: "Subscribe to events" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Open phone settings" }).click();
  expect(await app.getCalls("openSettings")).toHaveLength(1);
  await expectAccessiblePage(page);

  await page.getByRole("switch", { name: "Venue events" }).click();
  await expect.poll(member.account.getUser).toMatchObject({ notificationsEnabled: false });
});

test("a tapped notification opens its event with a way back, from a cold start and while running", async ({
  app,
  backend,
  page,
}) => {
  const [event] = (await backend.getVenueByName("Hanácká sklenka")).events;
  const eventHeading = page.getByRole("heading", { name: event.title });

  await app.openPath("/", { tappedEventId: event.id });
  await expect(eventHeading).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("searchbox")).toBeVisible();

  await page.getByRole("tab", { name: "Profile" }).click();
  await app.tapNotification({ eventId: event.id });
  await expect(eventHeading).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
});
