import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";
import {
  buildEventFields,
  buildVenueRecord,
  getPointNorthOfPrague,
  PRAGUE,
} from "./support/record-factories";
import { listIds, listNames } from "./support/results";

describe.each(STORES)("venues on $storeName", ({ it }) => {
  it("lists the venues within the radius nearest first, with 5 km as the default", async ({
    backend,
  }) => {
    for (const distanceKm of [8, 2, 4.99, 5.01]) {
      await backend.createVenue({ name: `${distanceKm} km`, ...getPointNorthOfPrague(distanceKm) });
    }

    const defaultResponse = await backend.guest.sendRequest(
      `/venues?lat=${PRAGUE.lat}&lng=${PRAGUE.lng}`,
    );
    const widerResult = await backend.guest.venues.listNearby({ ...PRAGUE, radiusKm: 10 });

    expect(listNames((await defaultResponse.json()).items)).toEqual(["2 km", "4.99 km"]);
    expect(listNames(widerResult.items)).toEqual(["2 km", "4.99 km", "5.01 km", "8 km"]);
  });

  it("returns the nearest 500 venues and marks the list as truncated only beyond that", async ({
    backend,
  }) => {
    const venues = Array.from({ length: 501 }, (_, index) =>
      buildVenueRecord(getPointNorthOfPrague(index / 100)),
    );
    await backend.dataStore.venues.saveVenues(venues);

    const fullResult = await backend.guest.venues.listNearby({ ...PRAGUE, radiusKm: 4.995 });
    const truncatedResult = await backend.guest.venues.listNearby({ ...PRAGUE, radiusKm: 10 });

    expect(fullResult).toEqual({ items: truncatedResult.items, truncated: false });
    expect(truncatedResult.truncated).toBe(true);
    expect(listIds(truncatedResult.items)).toEqual(listIds(venues.slice(0, 500)));
  });

  it("lists the three nearest venues at any distance", async ({ backend }) => {
    for (const distanceKm of [3000, 70, 900, 400]) {
      await backend.createVenue({ name: `${distanceKm} km`, ...getPointNorthOfPrague(distanceKm) });
    }

    const { items } = await backend.guest.venues.listNearest(PRAGUE);

    expect(listNames(items)).toEqual(["70 km", "400 km", "900 km"]);
  });

  it.for([
    ["VINARNA", ["Vinárna U Žáby", "Malá vinárna"]],
    ["zaby vinar", ["Vinárna U Žáby"]],
    ["lodz", ["Łódź Winebar 21"]],
    ["21", ["Łódź Winebar 21"]],
    ["100%", ["100% víno"]],
    ["v_no", []],
    [" ", []],
  ] as const)("searches venue names for %j", async ([query, expectedNames], { backend }) => {
    const names = ["Malá vinárna", "Vinárna U Žáby", "Łódź Winebar 21", "100% víno", "1000 vín"];
    await backend.dataStore.venues.saveVenues(names.map((name) => buildVenueRecord({ name })));

    expect(listNames((await backend.guest.venues.searchByName({ q: query })).items)).toEqual(
      expectedNames,
    );
  });

  it("returns a venue with its hours, active wines and the events that have not ended", async ({
    backend,
  }) => {
    const hours = [{ weekday: 5, opens: "17:00", closes: "02:00", closed: false }];
    const { id } = await backend.createVenue({ hours, phone: "+420777123456" });
    const extraPours = [{ glassMl: 50, priceMinor: 5000 }];
    await backend.createWines(id, [{ name: "Pálava", extraPours }, { active: false }]);
    const cancelledEvent = await backend.createEvent(id, { status: "cancelled" });
    const runningEvent = await backend.createEvent(id, buildEventFields(-0.1));
    await backend.createEvent(id, buildEventFields(-1));

    const venue = await backend.guest.venues.getVenue(id);

    expect(venue).toMatchObject({
      hours,
      timeZone: "Europe/Prague",
      formattedPhone: "+420 777 123 456",
      activeWineCount: 1,
      wines: [{ name: "Pálava", extraPours, currency: "CZK", ratingAvg: null }],
      events: [runningEvent, cancelledEvent],
    });
  });

  it("returns a wine and an event with their venue", async ({ backend }) => {
    const { id, name, phone } = await backend.createVenue({ phone: "+420777123456" });
    const wine = await backend.createWine(id);
    const event = await backend.createEvent(id);

    expect(await backend.guest.wines.getWine(wine.id)).toMatchObject({
      name: wine.name,
      venue: { id, name },
    });
    expect(await backend.guest.events.getEvent(event.id)).toMatchObject({
      ...event,
      venue: { id, phone },
    });
  });
});
