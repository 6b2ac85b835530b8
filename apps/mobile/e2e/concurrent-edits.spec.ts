import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/locators";
import { typeTime } from "./support/pickers";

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

test("the hours form keeps another operator's weekday and closure, and its input after a conflict", async ({
  app,
  backend,
  page,
}) => {
  const { id } = await backend.getVenueByName("Třetí deci");
  const { operator: otherOperator } = await backend.signIn("admin");
  const monday = { weekday: 1, opens: "16:00", closes: "23:00", closed: false };
  const tuesday = { ...monday, weekday: 2 };
  const closure = { startDate: "2090-01-01", endDate: "2090-01-02" };
  await otherOperator.updateVenue(id, { hours: [monday], closedDateRanges: [] });

  await app.openPath(`/operator/${id}/hours`, { login: "operator" });
  await getButton(page, /^Monday/).click();
  await typeTime(page.getByLabel("Opens"), "1730");
  await getButton(page, "Apply").click();
  await getButton(page, "Add a closure").click();
  await otherOperator.updateVenue(id, { hours: [monday, tuesday], closedDateRanges: [closure] });

  expect(await saveForm(page)).toMatchObject({
    hours: [{ ...monday, opens: "17:30" }, tuesday],
    closedDateRanges: [expect.anything(), closure],
  });

  await page.goto(`/operator/${id}/hours`);
  await getButton(page, /^Monday/).click();
  await typeTime(page.getByLabel("Opens"), "1800");
  await getButton(page, "Apply").click();
  await otherOperator.updateVenue(id, { hours: [monday], closedDateRanges: [closure] });
  expect(await saveForm(page)).toMatchObject({ error: { code: "edit_conflict" } });
  await expect(page.getByText("Someone else has just saved")).toContainText("Monday · 16:00–23:00");
  expect(await saveForm(page)).toMatchObject({
    hours: [{ ...monday, opens: "18:00" }],
    closedDateRanges: [closure],
  });
});

test("after a conflict, the wine form keeps its input and the other operator's pours", async ({
  app,
  backend,
  page,
}) => {
  const { id, wines } = await backend.getVenueByName("Třetí deci");
  const { operator: otherOperator } = await backend.signIn("admin");
  const wineId = wines[0]!.id;
  const bottle = { glassMl: 750, priceMinor: 90_000 };
  const carafe = { glassMl: 500, priceMinor: 60_000 };
  await otherOperator.updateWine(wineId, { glassMl: 100, extraPours: [bottle] });
  const priceInputs = page.getByLabel("Price");

  await app.openPath(`/operator/${id}/wines/${wineId}`, { login: "operator" });
  await priceInputs.nth(0).fill("75");
  await priceInputs.nth(1).fill("950");
  await otherOperator.updateWine(wineId, {
    glassMl: 200,
    priceMinor: 14_000,
    extraPours: [{ ...bottle, priceMinor: 92_000 }, carafe],
  });
  expect(await saveForm(page)).toMatchObject({ error: { code: "edit_conflict" } });
  await expect(page.getByText("Someone else has just saved")).toContainText(/200\sml · CZK\s140/);
  await expect(priceInputs.nth(2)).toHaveValue("600");

  expect(await saveForm(page)).toMatchObject({
    glassMl: 100,
    priceMinor: 7500,
    extraPours: [{ ...bottle, priceMinor: 95_000 }, carafe],
  });
});
