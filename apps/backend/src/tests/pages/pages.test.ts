import { MILLISECONDS_PER_DAY } from "@decivino/common";
import decodeQrCode from "jsqr";
import sharp from "sharp";
import { expect, vi } from "vitest";
import { it } from "../support/fixtures";

const BROWSER_HEADERS = { Accept: "text/html,application/xml;q=0.9,*/*;q=0.8" };

function findHeading(html: string) {
  return /<h1>(.*?)<\/h1>/.exec(html)?.[1];
}

it.for([
  ["cs-CZ,cs;q=0.9,en;q=0.8", "", "cs"],
  ["de, en;q=0.5, PL-pl;q=0.7", "", "pl"],
  ["cs;q=0, *", "", "en"],
  ["", "", "en"],
  ["cs", "?lang=pl", "pl"],
  ["cs", "?lang=de", "cs"],
])(
  "answers Accept-Language %j and the query %j in %s",
  async ([header, query, expectedLanguage], { backend }) => {
    const response = await backend
      .createClient({ "Accept-Language": header })
      .sendRequest(`/${query}`);

    expect(await response.text()).toContain(`<html lang="${expectedLanguage}">`);
    expect(response.headers.get("Vary")).toContain("Accept-Language");
    expect(response.headers.get("Set-Cookie")).toBeNull();
  },
);

it.for([
  ["approved", 200],
  ["pending", 404],
  ["hidden", 404],
] as const)(
  "answers every page of a venue that is %s with %i",
  async ([status, expectedStatus], { backend }) => {
    const venue = await backend.createVenue({ status });
    const wine = await backend.createWine(venue.id);
    const event = await backend.createEvent(venue.id);

    for (const path of [
      `/venue/${venue.id}`,
      `/venue/${venue.id}/menu`,
      `/venue/${venue.id}/embed`,
      `/venue/${venue.id}/table-card`,
      `/wine/${wine.id}`,
      `/event/${event.id}`,
      `/event/${event.id}/calendar.ics`,
    ]) {
      const response = await backend.createClient(BROWSER_HEADERS).sendRequest(path);

      expect(response.status, path).toBe(expectedStatus);
      expect((await response.text()).includes(venue.name), path).toBe(status === "approved");
    }
  },
);

it("leads from an inactive wine and an ended event to their venue", async ({ backend }) => {
  const { sendRequest } = backend.guest;
  const venue = await backend.createVenue();
  const [activeWine, inactiveWine] = await backend.createWines(venue.id, [{}, { active: false }]);
  const event = await backend.createEvent(venue.id);
  backend.clock.advanceTime(8 * MILLISECONDS_PER_DAY);

  const menu = await (await sendRequest(`/venue/${venue.id}/menu`)).text();

  expect(menu).toContain(activeWine.id);
  expect(menu).not.toContain(inactiveWine.id);
  for (const path of [`/wine/${inactiveWine.id}`, `/event/${event.id}`]) {
    const response = await sendRequest(path);
    const html = await response.text();

    expect(response.status, path).toBe(404);
    expect(html, path).toContain(`href="/venue/${venue.id}"`);
    expect(html, path).not.toContain(inactiveWine.name);
  }
});

it("answers a hidden venue's inactive wine and ended event like unknown ones", async ({
  backend,
}) => {
  const venue = await backend.createVenue({ status: "hidden" });
  const wine = await backend.createWine(venue.id, { active: false });
  const event = await backend.createEvent(venue.id);
  backend.clock.advanceTime(8 * MILLISECONDS_PER_DAY);
  const fetchPage = async (path: string) =>
    (await backend.createClient(BROWSER_HEADERS).sendRequest(path)).text();

  const expectedHtml = await fetchPage(`/wine/${venue.id}`);

  expect(await fetchPage(`/wine/${wine.id}`)).toBe(expectedHtml);
  expect(await fetchPage(`/event/${event.id}`)).toBe(expectedHtml);
});

it("allows framing of the embedded menu only", async ({ backend }) => {
  const { id } = await backend.createVenue();
  const paths = backend.app.routes
    .filter(({ method }) => method === "GET")
    .map(({ path }) => path.replace(/:\w+/g, id));
  const frameablePaths = [];

  for (const path of new Set(paths)) {
    const { headers } = await backend.createClient(BROWSER_HEADERS).sendRequest(path);
    if (!headers.get("Content-Security-Policy")?.includes("frame-ancestors 'none'"))
      frameablePaths.push(path);
  }

  expect(frameablePaths).toEqual([`/venue/${id}/embed`]);
});

it.for([
  ["/unknown", 404],
  ["/venue/3f2a9c", 400],
] as const)(
  "answers %s with a translated page for a browser and JSON for the app",
  async ([path, expectedStatus], { backend }) => {
    const pageResponse = await backend
      .createClient({ ...BROWSER_HEADERS, "Accept-Language": "pl" })
      .sendRequest(path);
    const jsonResponse = await backend.createClient({ Accept: "*/*" }).sendRequest(path);

    expect([pageResponse.status, jsonResponse.status]).toEqual([expectedStatus, expectedStatus]);
    expect(findHeading(await pageResponse.text())).toBe("Już niedostępne");
    expect(jsonResponse.headers.get("Content-Type")).toBe("application/json");
  },
);

it("keeps the cause of a failure out of the error page", async ({ backend }) => {
  const venue = await backend.createVenue();
  vi.spyOn(backend.dataStore.catalog, "findVenueDetail").mockRejectedValueOnce(
    new Error("disk is full"),
  );

  const response = await backend.createClient(BROWSER_HEADERS).sendRequest(`/venue/${venue.id}`);
  const html = await response.text();

  expect(response.status).toBe(500);
  expect(html).toContain("Something went wrong on our side.");
  expect(html).not.toContain("disk is full");
});

it("encodes the menu's URL, without a language, in the table card's QR code", async ({
  backend,
}) => {
  const venue = await backend.createVenue();
  const response = await backend.guest.sendRequest(`/venue/${venue.id}/table-card?lang=cs`);
  const [, svg] = /class="qr-code".*?(<svg.*?<\/svg>)/s.exec(await response.text())!;

  const pixels = await sharp(Buffer.from(svg)).resize(400).ensureAlpha().raw().toBuffer();

  expect(decodeQrCode(new Uint8ClampedArray(pixels), 400, 400)?.data).toBe(
    `https://decivino.example/venue/${venue.id}/menu`,
  );
});

it("gives a venue without a photo a link preview image", async ({ backend }) => {
  const { sendRequest } = backend.guest;
  const html = await (await sendRequest(`/venue/${(await backend.createVenue()).id}`)).text();
  const [, imageUrl] = /property="og:image" content="(https:.*?)"/.exec(html)!;

  const image = await (await sendRequest(imageUrl)).arrayBuffer();

  expect(await sharp(image).metadata()).toMatchObject({ format: "png", width: 1200, height: 630 });
});

it("serves the fonts that the stylesheet names, and no other file", async ({ backend }) => {
  const { sendRequest } = backend.guest;
  const fontPaths = (await (await sendRequest("/")).text()).match(/\/fonts\/[^)]+/g)!;

  expect(fontPaths).toHaveLength(6);
  for (const path of fontPaths) expect(await (await sendRequest(path)).text()).toMatch(/^wOF2/);
  expect((await sendRequest("/fonts/..%2Fpackage.json")).status).toBe(404);
});

it("opens the menu with sparkling wines, and shows each wine's attributes", async ({ backend }) => {
  const venue = await backend.createVenue();
  const [wine] = await backend.createWines(venue.id, [
    {
      name: "Pálava",
      colour: "white",
      designation: "pozdní sběr",
      sweetness: "medium_dry",
      region: "Mosel",
      country: "DE",
      tags: ["organic"],
    },
    { colour: "rosé", sparkling: true },
  ]);
  const fetchPage = async (path: string) => (await backend.guest.sendRequest(path)).text();

  const menu = await fetchPage(`/venue/${venue.id}/menu`);

  expect(menu.match(/(?<=class="menu-section" id=")[^"]+/g)).toEqual(["sparkling", "white"]);
  expect(menu).toContain("All wines contain sulphites.");
  for (const html of [menu, await fetchPage(`/wine/${wine.id}`)]) {
    for (const text of ["Pálava pozdní sběr", "Mosel, Germany", "Medium dry", "Organic"])
      expect(html).toContain(text);
  }
});

it("states a venue's known amenities, and omits unknown ones", async ({ backend }) => {
  const venue = await backend.createVenue({ amenities: { dogs: false, outdoorSeating: true } });

  const html = await (await backend.guest.sendRequest(`/venue/${venue.id}`)).text();

  expect(html.match(/(?<=<li class="tag[^>]*>)[^<]+/g)).toEqual(["Outdoor seating", "No dogs"]);
});
