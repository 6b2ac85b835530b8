import type { VenueEvent } from "@decivino/validators";
import ICAL from "ical.js";
import { expect } from "vitest";
import type { VenueRecord } from "../../models/records";
import { it } from "../support/fixtures";
import { buildEventFields } from "../support/record-factories";
import type { TestBackend } from "../support/test-backend";

async function downloadCalendar(
  backend: TestBackend,
  eventFields: Partial<VenueEvent>,
  venueFields?: Partial<VenueRecord>,
) {
  const venue = await backend.createVenue(venueFields);
  const { id } = await backend.createEvent(venue.id, eventFields);
  const response = await backend.guest.sendRequest(`/event/${id}/calendar.ics`);
  const entries = ICAL.Component.fromString(await response.text())
    .getAllSubcomponents()
    .map((component) =>
      Object.fromEntries(
        component
          .getAllProperties()
          .map((property) => [property.name, String(property.getFirstValue())]),
      ),
    );
  return { id, entries, headers: Object.fromEntries(response.headers) };
}

it("keeps the instants of an event that spans the end of daylight saving", async ({ backend }) => {
  const { id, entries } = await downloadCalendar(backend, {
    startsAt: new Date("2099-10-24T20:00+02:00").toISOString(),
    endsAt: new Date("2099-10-25T03:30+01:00").toISOString(),
  });

  expect(entries).toMatchObject([
    {
      uid: id,
      dtstart: "2099-10-24T18:00:00Z",
      dtend: "2099-10-25T02:30:00Z",
      status: "CONFIRMED",
      url: `https://decivino.example/event/${id}`,
    },
  ]);
});

it("increases the sequence number with each change to an event", async ({ backend }) => {
  const venue = await backend.createVenue();
  const { operator } = await backend.createOperator(venue.id);
  const { id } = await operator.createEvent(venue.id, buildEventFields());
  async function getSequenceNumber() {
    const response = await backend.guest.sendRequest(`/event/${id}/calendar.ics`);
    const [entry] = ICAL.Component.fromString(await response.text()).getAllSubcomponents();
    return entry?.getFirstPropertyValue("sequence");
  }

  expect(await getSequenceNumber()).toBe(0);
  await operator.updateEvent(id, buildEventFields(9));
  expect(await getSequenceNumber()).toBe(1);
  await operator.cancelEvent(id);
  expect(await getSequenceNumber()).toBe(2);
});

it("marks a cancelled event as cancelled", async ({ backend }) => {
  const { entries } = await downloadCalendar(backend, { status: "cancelled", description: "" });

  expect(entries).toMatchObject([{ status: "CANCELLED" }]);
});

it("keeps iCalendar syntax in users' text as text, and out of the headers", async ({ backend }) => {
  const text = `<b>"A";B,C:\\n</b> ${"ř🍷".repeat(30)}`;
  const description = `${text}\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Second`;

  const { entries, headers } = await downloadCalendar(
    backend,
    { title: text, description },
    { name: text, address: text },
  );

  expect(entries).toMatchObject([{ summary: text, description, location: `${text}, ${text}` }]);
  expect(headers).toMatchObject({
    "content-type": "text/calendar; charset=utf-8",
    "content-disposition": 'attachment; filename="decivino.ics"',
  });
});

it("ends the last line with CRLF", async ({ backend }) => {
  const { id } = await backend.createEvent((await backend.createVenue()).id);

  const response = await backend.guest.sendRequest(`/event/${id}/calendar.ics`);

  expect(await response.text()).toMatch(/\r\nEND:VCALENDAR\r\n$/);
});
