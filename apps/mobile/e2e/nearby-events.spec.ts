import { MILLISECONDS_PER_MINUTE } from "@decivino/common";
import { expect, expectAccessiblePage, test } from "./support/fixtures";
import { getButton } from "./support/locators";

test("the Events tab follows a cancellation and the clock, also after a cold start offline", async ({
  app,
  backend,
  page,
}) => {
  const { id: venueId } = await backend.getVenueByName("Třetí deci");
  const { operator } = await backend.signIn("operator");
  const formatTime = (offsetMinutes: number) =>
    new Date(Date.now() + offsetMinutes * MILLISECONDS_PER_MINUTE).toISOString();
  const events = [];
  for (const index of [1, 2, 3, 4]) {
    events.push(
      await operator.createEvent(venueId, {
        title: `Flight ${index}`,
        description: `Wines of flight ${index}.`,
        startsAt: formatTime(10 * index),
        endsAt: formatTime(10 * index + 5),
      }),
    );
  }
  const cards = page.getByTestId("event-card").filter({ hasText: "Flight" });

  await app.openPath("/events");
  await expect(cards).toHaveText([/Flight 1Třetí deci/, /Flight 2/, /Flight 3/, /Flight 4/]);
  await expectAccessiblePage(page);
  await operator.cancelEvent(events[1].id);
  await page.reload();
  await expect(cards).toHaveCount(3);
  await expect
    .poll(() =>
      page.evaluate(() =>
        Object.values(localStorage)
          .join()
          .match(/of flight \d/g),
      ),
    )
    .toEqual(["of flight 1", "of flight 3", "of flight 4"]);

  await app.setNetworkMode("offline");
  await page.clock.setSystemTime(formatTime(32));
  await page.reload();
  await expect(cards).toHaveText([/Flight 3.*On now/s, /Flight 4/]);
  await getButton(page, "Flight 4").click();
  await expect(page.getByText("Wines of flight 4.")).toBeVisible();
});
