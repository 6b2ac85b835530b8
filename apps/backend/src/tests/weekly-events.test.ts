import { randomUUID } from "node:crypto";
import { formatEventPeriod } from "@decivino/common";
import { LIMITS } from "@decivino/validators";
import { describe, expect } from "vitest";
import { addWeeks } from "../models/event.model";
import { it, STORES } from "./support/fixtures";
import { buildEventFields } from "./support/record-factories";
import { getOutcome, listInvalidFields } from "./support/results";
import { createSubscribedVenue, deliverPushTitles } from "./support/subscribed-venue";

// Prague's clocks change on 29 March and 25 October 2099, at 01:00 UTC.
it.for([
  ["an evening into summer time", "03-25T18:00", "03-25T21:00", "04-01T17:00", "04-01T20:00"],
  ["an evening into winter time", "10-21T17:00", "10-21T20:00", "10-28T18:00", "10-28T21:00"],
  ["a night across the change", "10-17T18:00", "10-18T02:00", "10-24T18:00", "10-25T03:00"],
  ["a skipped time to the change", "03-22T01:10", "03-22T01:50", "03-29T01:00", "03-29T01:40"],
])("moves %s", ([, ...times]) => {
  const [startsAt, endsAt, ...expected] = times.map((time) => `2099-${time}:00.000Z`);

  expect(Object.values(addWeeks({ startsAt, endsAt }, 1, "Europe/Prague"))).toEqual(expected);
});

describe.each(STORES)("weekly events on $storeName", ({ it }) => {
  const series = {
    id: randomUUID(),
    title: "Tasting",
    startsAt: "2099-03-25T18:00:00Z",
    endsAt: "2099-03-25T21:00:00Z",
    weekCount: 12,
  };

  it("creates twelve ordinary events and one notification, also for a repeated request", async ({
    backend,
  }) => {
    const { venueId, operator } = await createSubscribedVenue(backend);

    await Promise.all([0, 1].map(() => operator.createEvent(venueId, series)));
    const { events, timeZone } = await backend.guest.venues.getVenue(venueId);
    await operator.cancelEvent(events[1].id);

    expect(events).toHaveLength(12);
    expect(formatEventPeriod(events[11], timeZone, "dayMonth", "en")).toBe("10 Jun, 19:00–22:00");
    expect(await deliverPushTitles(backend)).toEqual([
      "New weekly event: Tasting",
      "Cancelled: Tasting",
    ]);
    expect(
      await listInvalidFields(operator.createEvent(venueId, { ...series, weekCount: 13 })),
    ).toEqual(["weekCount"]);
  });

  it("applies a correction after a lost response to the whole series", async ({ backend }) => {
    const { venueId, operator } = await createSubscribedVenue(backend);
    const results = [];

    for (const [title, weekCount] of [
      ["A", 2],
      ["B", 3],
      ["C", 2],
    ] as const) {
      await operator.createEvent(venueId, { ...series, title, weekCount });
      const { events } = await backend.guest.venues.getVenue(venueId);
      results.push(events.flatMap((event) => (event.status === "scheduled" ? event.title : [])));
    }

    expect(results.map((titles) => titles.join(""))).toEqual(["AA", "BBB", "CC"]);
    expect(await deliverPushTitles(backend)).toEqual(["New weekly event: C"]);
  });
});

it("refuses a whole series that would exceed the limit of upcoming events", async ({ backend }) => {
  const { venueId, operator } = await createSubscribedVenue(backend);
  const publishSeries = (weekCount: number) =>
    getOutcome(operator.createEvent(venueId, { ...buildEventFields(), weekCount }));
  for (let index = 2; index < LIMITS.upcomingEventsPerVenue; index++) {
    await backend.createEvent(venueId);
  }

  expect([await publishSeries(3), await publishSeries(2)]).toEqual(["event_limit_reached", "ok"]);
});
