import { expect, expectAccessiblePage, test } from "./support/fixtures";
import type { TestBackend } from "./support/test-backend";

const YEAR = new Date().getFullYear() + 1;
const PERIOD = { startsAt: `${YEAR}-07-10T17:00:00.000Z`, endsAt: `${YEAR}-07-10T19:30:00.000Z` };

async function publishEvent(backend: TestBackend) {
  const venue = await backend.getVenueByName("Třetí deci");
  const { operator } = await backend.signIn("operator");
  const event = await operator.createEvent(venue.id, { title: "Summer tasting", ...PERIOD });
  return { venue, operator, event };
}

test("acceptance check 6: Add to calendar writes the event once, and again after it moves", async ({
  app,
  backend,
  page,
}) => {
  const { venue, operator, event } = await publishEvent(backend);
  const addButton = page.getByRole("button", { name: "Add to calendar" });
  await app.openPath(`/event/${event.id}`, { permissionStatuses: { calendar: "undetermined" } });
  await expect(page.getByText(`10 July ${YEAR}, 19:00–21:30`)).toBeVisible();
  await expectAccessiblePage(page);

  await addButton.click();
  await expect(page.getByText("The event is in your calendar.")).toBeVisible();
  await page.getByRole("button", { name: "Added to calendar" }).click();
  await page
    .getByRole("dialog", { name: "Add it again?" })
    .getByRole("button", { name: "Cancel" })
    .click();

  expect(await app.getCalls("addCalendarEntry")).toMatchObject([
    {
      ...PERIOD,
      title: "Summer tasting",
      timeZone: "Europe/Prague",
      location: `Třetí deci, ${venue.address}`,
      url: `${backend.url}/event/${event.id}`,
    },
  ]);

  const startsAt = `${YEAR}-07-10T18:00:00.000Z`;
  await operator.updateEvent(event.id, { startsAt });
  await page.reload();
  await expect(page.getByText("The time has changed.")).toBeVisible();
  await addButton.click();

  await expect.poll(() => app.getCalls("addCalendarEntry")).toMatchObject([PERIOD, { startsAt }]);
});

test.describe("in another time zone", () => {
  test.use({ timezoneId: "America/New_York" });

  test("an event shows the venue's time, calls, shares, and offers Settings for a denied calendar", async ({
    app,
    backend,
    page,
  }) => {
    const { venue, event } = await publishEvent(backend);
    await app.openPath(`/event/${event.id}`, { permissionStatuses: { calendar: "denied" } });

    for (const name of ["Call to reserve", "Share and Like", "Add to calendar", "Settings"])
      await page.getByRole("button", { name }).click();

    await expect(page.getByText("19:00–21:30")).toBeVisible();
    await expect(page.getByText("Venue’s local time", { exact: true })).toBeVisible();
    expect(await app.getCalls("openDialer")).toMatchObject([{ phoneNumber: venue.phone }]);
    expect(await app.getCalls("shareMessage")).toMatchObject([
      {
        subject: "Summer tasting",
        text: expect.stringContaining("19:00–21:30"),
        url: `${backend.url}/event/${event.id}`,
      },
    ]);
    expect(await app.getCalls("openSettings")).toHaveLength(1);
    expect(await app.getCalls("addCalendarEntry")).toEqual([]);
  });
});

test("a cached event opens offline and vanishes when it ends", async ({ app, backend, page }) => {
  const { venue } = await publishEvent(backend);
  const row = page.getByRole("button", { name: "Summer tasting" });
  await app.openPath(`/venue/${venue.id}/events`);
  await expect(row).toBeVisible();
  await expectAccessiblePage(page);
  await app.setNetworkMode("offline");
  await row.click();
  await expect(page.getByRole("heading", { name: "Summer tasting" })).toBeVisible();

  await page.clock.setSystemTime(PERIOD.endsAt);
  await page.getByRole("button", { name: "See upcoming events" }).click();

  await expect(page.getByRole("heading", { name: "No upcoming events" })).toBeVisible();
});
