import { addDays, formatLocalDate, getLocalDateTime } from "@decivino/common";
import { expect, expectAccessiblePage, POSITION_PRESETS, test } from "./support/fixtures";

test("acceptance check 8: Call opens the dialer, and is absent without a phone number", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName("Třetí deci");
  const callButton = page.getByRole("button", { name: "Call", exact: true });
  await app.openPath(`/venue/${venue.id}`);

  await callButton.click();

  expect(await app.getCalls("openDialer")).toMatchObject([{ phoneNumber: "+420200000110" }]);
  await expectAccessiblePage(page);

  await page.goto(`/venue/${(await backend.getVenueByName("Na Úponku")).id}`);
  await expect(page.getByRole("heading", { name: "Wine list" })).toBeVisible();
  await expect(callButton).toBeHidden();
});

test("acceptance check 9: Navigate opens the maps app, and the other links open their targets", async ({
  app,
  backend,
  page,
}) => {
  const { id, name, address, lat, lng } = await backend.getVenueByName("Třetí deci");
  await app.openPath(`/venue/${id}`);

  for (const buttonName of ["Navigate", "treti-deci.example", "Share", "Kept fresh"])
    await page.getByRole("button", { name: buttonName, exact: true }).click();

  expect(await app.getCalls("openDirections")).toMatchObject([{ name, lat, lng }]);
  expect(await app.getCalls("openUrl")).toMatchObject([{ url: "https://treti-deci.example" }]);
  expect(await app.getCalls("shareMessage")).toMatchObject([
    {
      text: `I recommend Třetí deci (${address}) for good wine by the glass.`,
      url: `${backend.url}/venue/${id}`,
    },
  ]);
  await expect(page.getByRole("heading", { name: "About the System" })).toBeVisible();
  await expectAccessiblePage(page);
});

test("today's hours follow a closure and expand to the week", async ({ app, backend, page }) => {
  const { id, timeZone } = await backend.getVenueByName("Třetí deci");
  const { date } = getLocalDateTime(new Date(), timeZone);
  const laterDate = addDays(date, 30);
  const { operator } = await backend.signIn("operator");
  await operator.updateVenue(id, {
    hours: [
      { weekday: 1, opens: "17:00", closes: "02:00" },
      { weekday: 1, opens: "11:00", closes: "14:00" },
      { weekday: 0, opens: "00:00", closes: "00:00" },
    ],
    closedDateRanges: [
      { startDate: date, endDate: addDays(date, 1) },
      { startDate: laterDate, endDate: laterDate },
    ],
  });
  await app.openPath(`/venue/${id}`);

  await page.getByRole("button", { name: "Today: closed" }).click();

  await expect(page.getByTestId("weekday-hours")).toContainText([
    "Monday11:00–14:00 17:00–02:00",
    "Tuesdayclosed",
    "Sundayopen 24 hours",
  ]);
  await expect(
    page.getByText(`Closed on ${formatLocalDate(laterDate, "dayMonthYear", "en")}`),
  ).toBeVisible();
});

test("Venue Detail shows its header before the backend answers", async ({ app, page }) => {
  await app.openPath("/", { position: POSITION_PRESETS.Olomouc });
  await page.getByRole("button", { name: "List · 1" }).click();
  await app.setNetworkMode("hang");

  await page.getByTestId("venue-card").click();

  await expect(page.getByRole("heading", { name: "Hanácká sklenka" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Navigate" })).toBeEnabled();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
});

test("a venue's averages and claim form show before the backend answers", async ({
  app,
  backend,
  page,
}) => {
  const login = await backend.createMember();
  await app.openPath("/", { login, position: POSITION_PRESETS.Olomouc });
  await page.getByRole("button", { name: "List · 1" }).click();
  await app.setNetworkMode("hang");
  const serviceAverage = page.getByRole("img", { name: /^Service: / });

  await page.getByTestId("venue-card").click();
  await expect(serviceAverage).toBeVisible();

  await page.getByRole("button", { name: "All ratings (8)" }).click();
  await expect(page).toHaveURL(/\/ratings$/);
  await expect(serviceAverage).toBeVisible();

  await page.goBack();
  await page.getByRole("button", { name: "I run this venue" }).click();
  await expect(page.getByLabel("Equipment and your role")).toBeEditable();
});

test("the wine list filters, and opens and shares a wine while offline", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName("Třetí deci");
  const wine = venue.wines.find(({ name }) => name === "Svatovavřinecké rosé")!;
  const rows = page.getByTestId("wine-row").filter({ visible: true });
  await app.openPath(`/venue/${venue.id}/wines`);
  await expect(page.getByText(/^Confirmed by the venue on \d/)).toBeVisible();
  await app.setNetworkMode("offline");

  await page.getByRole("checkbox", { name: "Sparkling" }).click();
  await page.getByRole("checkbox", { name: "White" }).click();
  await expect(rows).toHaveText(Array(4).fill(/White · Sparkling/));
  await expectAccessiblePage(page);
  await page.getByRole("checkbox", { name: "White" }).click();
  await page.getByRole("checkbox", { name: "Orange" }).click();
  await page.getByRole("button", { name: "Show all wines" }).click();
  await page.getByRole("searchbox", { name: "Search this list" }).fill("ROSE svatovavrinecke");
  await rows.click();
  await page.getByRole("button", { name: "Share tip" }).click();

  await expect(page.getByText(wine.description)).toBeVisible();
  await expect(page.getByRole("button", { name: "Rate now" })).toBeDisabled();
  await expect(page.getByText("You can rate again when you’re back online.")).toBeVisible();
  expect(await app.getCalls("shareMessage")).toMatchObject([
    { text: expect.stringContaining(wine.name), url: `${backend.url}/wine/${wine.id}` },
  ]);
});

test("a wine deactivated since the list loaded is reported as gone and leaves the list", async ({
  app,
  backend,
  page,
}) => {
  const venue = await backend.getVenueByName("Třetí deci");
  const wine = venue.wines.find(({ name }) => name === "Champagne Brut Tradition")!;
  const row = page.getByRole("button", { name: wine.name });
  const { operator } = await backend.signIn("operator");
  await app.openPath(`/venue/${venue.id}/wines`);
  await expect(row).toBeVisible();
  await operator.updateWine(wine.id, { active: false });

  await row.click();
  await page.getByRole("button", { name: "Keep browsing" }).click();

  await expect(page.getByRole("heading", { name: "White wines" })).toBeVisible();
  await expect(row).toBeHidden();
});

test("a list of 2,000 wines mounts at most 40 rows", async ({ app, backend, page }) => {
  const venue = await backend.getVenueByName("Třetí deci");
  const wines = Array.from({ length: 2000 }, (_, index) => ({
    ...venue.wines[0],
    id: crypto.randomUUID(),
    name: `Cuvée ${index}`,
  }));
  await page.route(`${backend.url}/venues/${venue.id}`, (route) =>
    route.fulfill({ json: { ...venue, wines } }),
  );

  await app.openPath(`/venue/${venue.id}/wines`);

  await expect(page.getByText("2000 wines", { exact: true })).toBeVisible();
  await expect(page.getByTestId("wine-row").nth(8)).toBeAttached();
  expect(await page.getByTestId("wine-row").count()).toBeLessThanOrEqual(40);
});
