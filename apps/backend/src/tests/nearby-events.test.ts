import { MILLISECONDS_PER_DAY } from "@decivino/common";
import { describe, expect } from "vitest";
import { refreshNextEvents } from "../controllers/next-events";
import { PAGE_SIZE } from "../repositories/pagination";
import { STORES } from "./support/fixtures";
import { buildEventFields, getPointNorthOfPrague, PRAGUE } from "./support/record-factories";
import { collectPages, listIds } from "./support/results";

describe.each(STORES)("event lists on $storeName", ({ it }) => {
  it("pages the radius's scheduled events by start time, including one in progress", async ({
    backend,
  }) => {
    const nearVenue = await backend.createVenue();
    const edgeVenue = await backend.createVenue(getPointNorthOfPrague(4.9));
    for (const overrides of [
      getPointNorthOfPrague(5.1),
      { status: "hidden" },
      { status: "pending" },
    ] as const) {
      await backend.createEvent((await backend.createVenue(overrides)).id);
    }
    await backend.createEvent(nearVenue.id, { status: "cancelled" });
    await backend.createEvent(nearVenue.id, buildEventFields(-1));
    const lastEvent = await backend.createEvent(nearVenue.id, buildEventFields(3));
    const currentEvent = await backend.createEvent(edgeVenue.id, buildEventFields(-0.1));
    const fields = buildEventFields(2);
    const simultaneousEvents = await Promise.all(
      Array.from({ length: PAGE_SIZE + 2 }, () => backend.createEvent(nearVenue.id, fields)),
    );

    const events = await collectPages((cursor) =>
      backend.guest.events.listNearby({ ...PRAGUE, radiusKm: 5, cursor }),
    );

    expect(listIds(events)).toEqual([
      currentEvent.id,
      ...listIds(simultaneousEvents).sort(),
      lastEvent.id,
    ]);
    expect(events[0]).toMatchObject({ ...currentEvent, venue: { id: edgeVenue.id } });
  });

  it("keeps a venue's next events current through changes and as time passes", async ({
    backend,
  }) => {
    const { id: venueId } = await backend.createVenue();
    const { operator } = await backend.createOperator(venueId);
    const listTitles = async () =>
      (await backend.guest.venues.listNearby(PRAGUE)).items[0].nextEvents.map(({ title }) => title);
    const events = [];
    for (const [index, title] of [..."ABCD"].entries()) {
      events.push(await operator.createEvent(venueId, { ...buildEventFields(index + 2), title }));
    }
    expect(await listTitles()).toEqual(["A", "B"]);

    await operator.cancelEvent(events[0].id);
    await operator.updateEvent(events[3].id, { ...buildEventFields(1), title: "Moved" });
    await operator.updateVenue(venueId, { name: "Renamed" });
    expect(await listTitles()).toEqual(["Moved", "B"]);

    for (const expectedTitles of [["B", "C"], ["C"], []]) {
      backend.clock.advanceTime(2 * MILLISECONDS_PER_DAY);
      await refreshNextEvents(backend.dependencies);
      expect(await listTitles()).toEqual(expectedTitles);
    }
  });

  it("gives an operator one page of past events with the venue, and the rest on request", async ({
    backend,
  }) => {
    const { id: venueId } = await backend.createVenue();
    const { operator } = await backend.createOperator(venueId);
    const upcomingEvent = await backend.createEvent(venueId);
    const pastEvents = await Promise.all(
      Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
        backend.createEvent(venueId, buildEventFields(-1 - index)),
      ),
    );

    expect((await operator.getVenue(venueId)).events).toEqual([
      ...pastEvents.slice(0, PAGE_SIZE).reverse(),
      upcomingEvent,
    ]);
    expect(await collectPages((cursor) => operator.listPastEvents(venueId, { cursor }))).toEqual(
      pastEvents,
    );
    expect(await operator.getEvent(pastEvents[PAGE_SIZE].id)).toEqual(pastEvents[PAGE_SIZE]);
  });
});
