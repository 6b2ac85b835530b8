import { MILLISECONDS_PER_DAY } from "@decivino/common";
import { describe, expect } from "vitest";
import { assignTowns } from "../../controllers/directory.controller";
import type { VenueRecord } from "../../models/records";
import { it as postgresTest, STORES } from "../support/fixtures";
import { buildVenueRecord } from "../support/record-factories";
import type { TestBackend } from "../support/test-backend";

const ORIGIN = "https://decivino.example";
const BRNO = { lat: 49.1951, lng: 16.6068, country: "CZ" };
const OLOMOUC = { lat: 49.5938, lng: 17.2509, country: "CZ" };

async function createVenues({ dataStore }: TestBackend, overridesByVenue: Partial<VenueRecord>[]) {
  const venues = overridesByVenue.map((overrides) => buildVenueRecord(overrides));
  await dataStore.venues.saveVenues(venues);
  return venues;
}

async function fetchText({ guest }: TestBackend, path: string) {
  const response = await guest.sendRequest(path);
  expect(response.status, path).toBe(200);
  return response.text();
}

function listMatches(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), ([, match]) => match);
}

const listTownPaths = (html: string) => listMatches(html, /<a href="(\/town\/.*?)"/g);
const listRowTitles = (html: string) => listMatches(html, /<h3>(.*?)<\/h3>/g);
const listLocations = (xml: string) => listMatches(xml, /<loc>(.*?)<\/loc>/g);

describe.each(STORES)("on $storeName", ({ it }) => {
  it("lists towns by venue count, and follows a venue that moves or is hidden", async ({
    backend,
  }) => {
    const [venue] = await createVenues(backend, [BRNO, OLOMOUC, OLOMOUC]);
    const listHomeTowns = async () => listTownPaths(await fetchText(backend, "/"));

    expect(await listHomeTowns()).toEqual(["/town/cz/olomouc", "/town/cz/brno"]);

    await backend.dataStore.venues.saveVenues([{ ...venue, status: "hidden" }]);
    expect(await listHomeTowns()).toEqual(["/town/cz/olomouc"]);
    expect((await backend.guest.sendRequest("/town/cz/brno")).status).toBe(404);

    await backend.dataStore.venues.saveVenues([{ ...venue, ...OLOMOUC }]);
    expect(await fetchText(backend, "/towns")).toMatch(/<b>Olomouc<\/b><[^>]+>3 venues</);
  });

  it("follows a venue whose new address names another town", async ({ backend }) => {
    const [venue] = await createVenues(backend, [{ lat: 50.15, lng: 14.39, address: "Hlavní 1" }]);
    expect(listTownPaths(await fetchText(backend, "/"))).toEqual(["/town/cz/roztoky"]);

    await backend.dataStore.venues.saveVenues([{ ...venue, address: "Hlavní 1, Praha 6" }]);
    expect(listTownPaths(await fetchText(backend, "/"))).toEqual(["/town/cz/praha"]);
  });

  it("lists a town's venues and their scheduled events until these end", async ({ backend }) => {
    const [venue, , otherTownVenue] = await createVenues(backend, [
      { ...BRNO, name: "Šalina" },
      { ...BRNO, name: "Réva" },
      OLOMOUC,
    ]);
    await backend.createEvent(venue.id, { title: "Tasting" });
    await backend.createEvent(venue.id, { status: "cancelled" });
    await backend.createEvent(otherTownVenue.id);
    const listTownRows = async () => listRowTitles(await fetchText(backend, "/town/cz/brno"));

    expect(await listTownRows()).toEqual(["Réva", "Šalina", "Tasting"]);

    backend.clock.advanceTime(8 * MILLISECONDS_PER_DAY);
    expect(await listTownRows()).toEqual(["Réva", "Šalina"]);
  });

  it.for(["pending", "hidden"] as const)(
    "shows nothing of a venue that has become %s",
    async (status, { backend }) => {
      const [, ...unlistedVenues] = await createVenues(backend, [
        BRNO,
        { ...BRNO, name: "Unlisted bar" },
        { ...OLOMOUC, name: "Unlisted bar" },
      ]);
      await backend.createEvent(unlistedVenues[0].id, { title: "Unlisted tasting" });
      await assignTowns(backend.dependencies);
      await backend.dataStore.venues.saveVenues(
        unlistedVenues.map((venue) => ({ ...venue, status })),
      );

      for (const path of [
        "/",
        "/towns",
        "/town/cz/brno",
        "/search?q=Brno",
        "/search?q=bar",
        "/sitemap.xml",
      ]) {
        const text = await fetchText(backend, path);
        for (const value of ["Unlisted", "cz/olomouc", "2 venues", unlistedVenues[0].id])
          expect(text, path).not.toContain(value);
      }
    },
  );

  it("pages a town, and keeps the page in the canonical and language links", async ({
    backend,
  }) => {
    await createVenues(
      backend,
      Array.from({ length: 31 }, (_, index) => ({ ...BRNO, name: `Bar ${index + 10}` })),
    );
    const pageUrl = `${ORIGIN}/town/cz/brno?page=2`;

    const html = await fetchText(backend, "/town/cz/brno?utm_source=mail&page=2&lang=cs");

    expect(listRowTitles(html)).toEqual(["Bar 40"]);
    expect(listMatches(html, /rel="canonical" href="(.*?)"/g)).toEqual([`${pageUrl}&amp;lang=cs`]);
    expect(html).toContain(`hreflang="pl" href="${pageUrl}&amp;lang=pl"`);
    expect(html).toContain(`hreflang="x-default" href="${pageUrl}"`);
    expect(await fetchText(backend, "/town/cz/brno")).toContain('href="/town/cz/brno?page=2"');
    expect((await backend.guest.sendRequest("/town/cz/brno?page=3")).status).toBe(404);
  });

  it("finds venues by place and by name, and keeps the query as text", async ({ backend }) => {
    await createVenues(backend, [
      { ...BRNO, name: "Šalina" },
      { ...OLOMOUC, name: "Tvarůžky bar" },
    ]);
    const fetchResults = (q: string) => fetchText(backend, `/search?${new URLSearchParams({ q })}`);

    expect(listRowTitles(await fetchResults("Olomouc"))).toEqual(["Tvarůžky bar", "Šalina"]);
    expect(listRowTitles(await fetchResults("tvaruzky bar"))[0]).toBe("Tvarůžky bar");
    expect(await fetchResults("Olomouc")).toContain('href="/town/cz/olomouc"');
    expect(await fetchResults("Ostrava")).not.toContain('href="/town/');
    expect(await fetchResults("qqqqxxxx")).toContain("Place not found");
    expect(await fetchResults('"><script>')).not.toContain("<script>");
    expect(listRowTitles(await fetchResults(" "))).toEqual([]);
  });
});

postgresTest("splits a large sitemap, and lists each URL once", async ({ backend }) => {
  const venues = await createVenues(backend, [...Array(2001).fill(BRNO), OLOMOUC]);
  while (await assignTowns(backend.dependencies));
  const [indexUrl] = listMatches(await fetchText(backend, "/robots.txt"), /Sitemap: (.*)/g);

  const fileUrls = listLocations(await fetchText(backend, indexUrl));
  const files = await Promise.all(fileUrls.map((url) => fetchText(backend, url)));

  expect(fileUrls).toHaveLength(2);
  expect(
    files
      .flatMap(listLocations)
      .filter((url) => /\/(town|venue)\//.test(url))
      .sort(),
  ).toEqual(
    [
      `${ORIGIN}/town/cz/brno`,
      `${ORIGIN}/town/cz/olomouc`,
      ...venues.flatMap(({ id }) => [`${ORIGIN}/venue/${id}`, `${ORIGIN}/venue/${id}/menu`]),
    ].sort(),
  );
  expect((await backend.guest.sendRequest("/sitemap.xml?page=3")).status).toBe(404);
});
