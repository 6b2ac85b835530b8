import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { expect, expectAccessiblePage, POSITION_PRESETS, test } from "./support/fixtures";
import { getButton } from "./support/locators";

const LOCATION_DENIED = { permissionAnswers: { location: "deny" } } as const;
/** The point that the gazetteer returns, from which the sample venues are measured. */
const OLOMOUC_CENTER = { lat: 49.59552, lng: 17.25175 };
const VENUE_AT_2_KM = /Hanácká sklenka.*2\.0\skm/;
const VENUE_AT_8_KM = /Vyhlídka Na Kopečku.*8\.0\skm/;

async function submitSearch(page: Page, text: string) {
  await page.getByRole("searchbox").click();
  await page.getByRole("searchbox").fill(text);
  await page.keyboard.press("Enter");
}

function getPin(page: Page, name: string | RegExp) {
  return page.getByRole("region", { name: "Map of venues" }).getByRole("button", { name });
}

async function selectRadius(page: Page, radiusKm: number) {
  await getButton(page, "Search radius").click();
  await page.getByRole("radio", { name: new RegExp(`^${radiusKm}\\skm`) }).click();
}

function collectNearbyQueries(page: Page) {
  const queries: string[] = [];
  page.on("request", (request) => {
    const { pathname, search } = new URL(request.url());
    if (pathname === "/venues") queries.push(search);
  });
  return queries;
}

test("acceptance check 1: a 5 km radius lists only the venue at 2 km", async ({ app, page }) => {
  const queries = collectNearbyQueries(page);
  const cards = page.getByTestId("venue-card");
  await app.openPath("/", { position: OLOMOUC_CENTER });

  await getPin(page, "Hanácká sklenka").click();
  await expect(cards).toHaveText([VENUE_AT_2_KM]);
  await expectAccessiblePage(page);

  await getButton(page, "List · 1").click();
  await expect(cards).toHaveText([VENUE_AT_2_KM]);
  await selectRadius(page, 10);
  await expect(cards).toHaveText([VENUE_AT_2_KM, VENUE_AT_8_KM]);
  await expectAccessiblePage(page);

  await test.step("a narrower radius needs no request, and an empty one offers the way back", async () => {
    await selectRadius(page, 1);
    await expect(page.getByText("No venues within 1 km")).toBeVisible();
    await expect(getButton(page, VENUE_AT_2_KM)).toBeVisible();
    await getButton(page, "Search within 5 km").click();
    await expect(cards).toHaveText([VENUE_AT_2_KM]);
    expect(queries).toEqual([
      "?lat=49.596&lng=17.252&radiusKm=5.1",
      "?lat=49.596&lng=17.252&radiusKm=10.1",
    ]);
  });
});

test("acceptance check 2: with location denied, a searched city centres the map", async ({
  app,
  page,
}) => {
  await app.openPath("/", LOCATION_DENIED);
  await expect(page.getByRole("searchbox")).toHaveValue("Prague");

  await submitSearch(page, "olomouc");
  await expect(getPin(page, "Hanácká sklenka")).toBeInViewport();
  await getButton(page, "List · 1").click();
  await expect(page.getByTestId("venue-card")).toHaveText([VENUE_AT_2_KM]);

  await test.step("a restart returns to that city and does not ask for location", async () => {
    await page.reload();
    await expect(page.getByRole("searchbox")).toHaveValue("Olomouc");
    await getButton(page, "My location").click();
    await getButton(page, "Settings").click();
    expect(await app.getCalls("openSettings")).toHaveLength(1);
    expect(await app.getCalls("requestPermission")).toEqual([]);
  });
});

test("acceptance check 10: a pending venue is found neither by area nor by name", async ({
  app,
  backend,
  page,
}) => {
  const { admin } = await backend.signIn("admin");
  const { items } = await admin.listVenues({ status: "pending" });
  expect(items.map(({ name }) => name)).toContain("U Sedmé kašny");
  await app.openPath("/", { position: OLOMOUC_CENTER });

  await selectRadius(page, 25);
  await getButton(page, "List · 2").click();
  await expect(page.getByTestId("venue-card")).toHaveText([VENUE_AT_2_KM, VENUE_AT_8_KM]);

  await submitSearch(page, "U Sedmé kašny");
  await expect(page.getByText("Place not found")).toBeVisible();
});

test("offers a typo match, venues by name and recent searches", async ({ app, page }) => {
  const searchField = page.getByRole("searchbox");
  await app.openPath("/", LOCATION_DENIED);

  await submitSearch(page, "Olomuoc");
  await expect(page.getByText("Did you mean")).toBeVisible();
  await expectAccessiblePage(page);
  await expect(searchField).toHaveValue("Olomuoc");
  await getButton(page, /^Olomouc .*Czechia/)
    .first()
    .click();
  await expect(getPin(page, "Hanácká sklenka")).toBeVisible();

  await searchField.click();
  await searchField.fill("merunka a krida");
  await getButton(page, "Bar Meruňka a křída").click();
  await expect(page).toHaveURL(/\/venue\//);
  await getButton(page, "Back").click();

  await searchField.click();
  const recentSearches = getButton(page, /^Olomouc|^Bar Meruňka/);
  await expect(recentSearches).toHaveCount(2);
  await getButton(page, "Clear recent searches").click();
  await expect(recentSearches).toHaveCount(0);
});

test("Open now and Open at… filter by the venue's clock and count what they hide", async ({
  app,
  page,
}) => {
  const cards = page.getByTestId("venue-card");
  await page.clock.setSystemTime("2030-01-07T09:30:00+01:00");
  await app.openPath("/", { position: POSITION_PRESETS.Brno });
  await getButton(page, "List · 5").click();

  await page.getByRole("checkbox", { name: "Open now" }).click();
  await expect(cards).toHaveText([/Dvacet kohoutků.*Open until 20:00/]);
  await expect(page.getByText("Open now · 4 venues hidden")).toBeVisible();
  await page.clock.setSystemTime("2030-01-07T11:00:00+01:00");
  await expect(page.getByText("Open now · 3 venues hidden")).toBeVisible();

  await getButton(page, "Open at…").click();
  await page.getByRole("radio", { name: /Saturday,? 12 January/ }).click();
  await page.getByRole("radio", { name: "22:00" }).click();
  await getButton(page, "Half an hour later").click();
  await expectAccessiblePage(page);
  await getButton(page, "Show open venues").click();

  await expect(page.getByText(/12 Jan, 22:30 · 1 venue hidden/)).toBeVisible();
  await expect(cards).toHaveCount(4);
  await expect(cards.filter({ hasText: "Bar Meruňka" })).toContainText("Open until 04:00");

  await test.step("after midnight, today's hours continue Saturday's", async () => {
    await page.clock.setSystemTime("2030-01-13T01:00:00+01:00");
    await cards.filter({ hasText: "Bar Meruňka" }).click();
    await expect(page.getByText("Today: until 04:00", { exact: true })).toBeVisible();
  });
});

test("Open at… starts from the place's own date and offers no past time", async ({ app, page }) => {
  await page.clock.setSystemTime("2030-01-07T23:10:00Z");
  await app.openPath("/", { position: POSITION_PRESETS.Brno });
  await submitSearch(page, "Lisbon");
  await expect(page.getByTestId("venue-card").first()).toContainText("from Lisbon");

  await getButton(page, "Open at…").click();
  await page.getByRole("radio", { name: /Monday,? 7 January/ }).click();
  await expect(getButton(page, "Half an hour earlier")).toBeDisabled();
  await getButton(page, "Show open venues").click();
  await expect(page.getByText(/7 Jan, 23:30/).first()).toBeVisible();

  await page.clock.setSystemTime("2030-01-07T23:31:00Z");
  await expect(page.getByRole("checkbox", { name: "Open now" })).toBeChecked();
});

test("on a small phone the pins fit between the controls, and the cards follow them", async ({
  app,
  page,
}) => {
  const strip = page.getByTestId("venue-strip");
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openPath("/", { position: OLOMOUC_CENTER });
  await selectRadius(page, 10);

  await getPin(page, "Vyhlídka Na Kopečku").click();
  await expect(strip.getByText("Vyhlídka Na Kopečku")).toBeInViewport({ ratio: 1 });
  await strip.hover();
  await page.mouse.wheel(-300, 0);
  await expect(getPin(page, "Hanácká sklenka")).toHaveAttribute("aria-pressed", "true");

  await test.step("a wine region sets its radius, and no control covers a pin", async () => {
    await selectRadius(page, 1);
    await submitSearch(page, "na Pálavě");
    await expect(getButton(page, /^Search radius: 10/)).toBeVisible();
    await getPin(page, "Dvorek Pod Děvínem").click();
    await getPin(page, "Group of 3 venues").click();
  });
});

test("an operator's amenities reach the guests' filters", async ({ app, backend, page }) => {
  const { id, name } = await backend.getVenueByName("Hanácká sklenka");
  const selectAnswer = (amenity: string, answer: string) =>
    page
      .getByRole("radiogroup", { name: amenity })
      .getByRole("radio", { name: answer, exact: true })
      .click();
  await app.openPath(`/operator/${id}/profile`, { login: "admin", position: OLOMOUC_CENTER });
  await selectAnswer("Step-free entrance", "Yes");
  await selectAnswer("Dogs welcome", "No");
  await getButton(page, /^Save/).click();
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();

  await page.goto("/");
  await getButton(page, "Filters").click();
  await page.getByRole("checkbox", { name: "Step-free entrance" }).click();
  await expect(getButton(page, "Show 1 venue")).toBeVisible();
  await page.getByRole("checkbox", { name: "Dogs welcome" }).click();
  await getButton(page, "No venue matches").click();
  await expect(page.getByText("matches “Dogs welcome”")).toBeVisible();
  await getButton(page, "Remove this filter").click();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["Step-free entrance"]);

  await submitSearch(page, "sklenka");
  await expect(page.getByRole("heading", { name })).toBeVisible();
  await expect(page.getByText("No dogs")).toBeVisible();
});

test("searches the area under a panned map, and My location returns", async ({ app, page }) => {
  await app.openPath("/", { position: OLOMOUC_CENTER });
  await expect(getPin(page, "Hanácká sklenka")).toBeVisible();
  await expect(getButton(page, "Search this area")).toBeHidden();

  await page.mouse.move(340, 300);
  await page.mouse.down();
  await page.mouse.move(120, 440);
  await page.mouse.up();
  await getButton(page, "Search this area").click();
  await expect(getPin(page, "Vyhlídka Na Kopečku")).toBeInViewport();
  await expect(getPin(page, "Hanácká sklenka")).toHaveCount(0);

  await getButton(page, "My location").click();
  await expect(getPin(page, "Hanácká sklenka")).toBeInViewport();
});

test("starts from the cache and searches it offline, without a venue hidden since", async ({
  app,
  backend,
  page,
}) => {
  const cards = page.getByTestId("venue-card");
  await app.openPath("/", { position: OLOMOUC_CENTER });
  await selectRadius(page, 10);
  await getButton(page, "List · 2").click();
  await selectRadius(page, 5);

  const { admin } = await backend.signIn("admin");
  const { id } = await backend.getVenueByName("Hanácká sklenka");
  await admin.setVenueStatus(id, { status: "hidden" });
  await page.reload();
  await expect(page.getByText("No venues within 5 km")).toBeVisible();

  await app.updateDevice({ networkMode: "offline", position: { lat: 49.6335, lng: 17.29 } });
  await selectRadius(page, 25);
  await page.reload();
  await expect(cards).toHaveText([/Vyhlídka Na Kopečku.*4\.0\skm/]);

  await app.updateDevice({ networkMode: "hang", position: "hang" });
  await page.reload();
  await expect(cards).toHaveText([/Vyhlídka Na Kopečku.*4\.0\skm/]);
});

test("mounts few markers and rows for 500 venues, and says that more exist", async ({
  app,
  backend,
  page,
}) => {
  const position = OLOMOUC_CENTER;
  const [template] = (await backend.guest.venues.listNearest(position)).items;
  const items = Array.from({ length: 500 }, (_, index) => ({
    ...template,
    id: randomUUID(),
    name: `Venue ${index}`,
    ...(index === 0 && { activeWineCount: 0, ratingAvg: null, hours: [], nextEvents: [] }),
    lat: position.lat + 0.0015 * Math.sqrt(index) * Math.sin(index * 2.4),
    lng: position.lng + 0.0023 * Math.sqrt(index) * Math.cos(index * 2.4),
  }));
  await page.route("**/venues?*", (route) => route.fulfill({ json: { items, truncated: true } }));
  await app.openPath("/", { position });

  await expect(page.getByText("only the nearest are shown")).toBeVisible();
  const markers = getPin(page, /^Group of \d+ venues|^Venue \d+/);
  await expect(markers.first()).toBeVisible();
  expect(await markers.count()).toBeLessThanOrEqual(100);

  await getButton(page, "List · 500").click();
  await expect(page.getByText("Venue 0", { exact: true })).toBeInViewport();
  await expect(page.getByTestId("venue-card").first()).toHaveText(
    new RegExp(`^Venue 0${template.address}\\d+\\sm from you$`),
  );
  expect(await page.getByTestId("venue-card").count()).toBeLessThanOrEqual(40);

  await test.step("My location returns to the top of the list", async () => {
    await page.getByText("Venue 1", { exact: true }).hover();
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText("Venue 0", { exact: true })).not.toBeInViewport();
    await getButton(page, "My location").click();
    await expect(page.getByText("Venue 0", { exact: true })).toBeInViewport();
  });
});
