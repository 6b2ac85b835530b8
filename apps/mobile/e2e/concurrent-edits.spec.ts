import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/locators";

async function saveForm(page: Page) {
  const response = page.waitForResponse((response) => response.request().method() === "PATCH");
  await getButton(page, "Save").click();
  return (await response).json();
}

test("each console form keeps what another operator changed in its other fields", async ({
  app,
  backend,
  page,
}) => {
  const { id, wines, events } = await backend.getVenueByName("Třetí deci");
  const { operator: otherOperator } = await backend.signIn("admin");
  const wineId = wines[0]!.id;
  await otherOperator.updateWine(wineId, { extraPours: [{ glassMl: 750, priceMinor: 90_000 }] });

  await app.openPath(`/operator/${id}/wines/${wineId}`, { login: "operator" });
  await page.getByLabel("Price").nth(1).fill("950");
  await otherOperator.updateWine(wineId, { priceMinor: 12_300 });
  expect(await saveForm(page)).toMatchObject({
    priceMinor: 12_300,
    extraPours: [{ priceMinor: 95_000 }],
  });

  await page.goto(`/operator/${id}/profile`);
  await page.getByLabel("Phone").fill("602 123 456");
  await otherOperator.updateVenue(id, { name: "Čtvrté deci", description: "New terrace" });
  expect(await saveForm(page)).toMatchObject({
    phone: "+420602123456",
    name: "Čtvrté deci",
    description: "New terrace",
  });

  const event = events.findLast(({ status }) => status === "scheduled")!;
  const endsAt = new Date(Date.parse(event.endsAt) + 3_600_000).toISOString();
  await page.goto(`/operator/${id}/events/${event.id}`);
  await page.getByLabel("Event title").fill("Furmint evening");
  await otherOperator.updateEvent(event.id, { endsAt });
  expect(await saveForm(page)).toMatchObject({ title: "Furmint evening", endsAt });

  const hours = [{ weekday: 1, opens: "10:00", closes: "12:00", closed: false }];
  await page.goto(`/operator/${id}/hours`);
  await getButton(page, "Add a closure").click();
  await otherOperator.updateVenue(id, { hours });
  expect(await saveForm(page)).toMatchObject({ hours, closedDateRanges: [expect.anything()] });
});
