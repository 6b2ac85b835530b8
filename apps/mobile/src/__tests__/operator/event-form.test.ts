import type { VenueEvent } from "@decivino/validators";
import {
  changePeriodEnd,
  createEventFormSchema,
  createEventFormValues,
  isRescheduled,
  movePeriod,
  convertToEventFormValues,
} from "@/lib/operator/event-form";

const TIME_ZONE = "Europe/Prague";
const NOW = new Date("2030-01-10T23:30:00Z");

/** Starts at an instant with seconds, and ends at the second 02:30 of the night when daylight saving ends. */
const EVENT: VenueEvent = {
  id: "1",
  venueId: "2",
  title: "Harvest night",
  description: "",
  startsAt: "2030-10-26T18:00:30.000Z",
  endsAt: "2030-10-27T01:30:00.000Z",
  status: "scheduled",
};

function createPeriod(start: string, end: string) {
  const parseReading = (text: string) => ({ date: text.slice(0, 10), time: text.slice(11) });
  return { startsAt: parseReading(start), endsAt: parseReading(end) };
}

function parseForm(start: string, end: string, title = "Tasting") {
  return createEventFormSchema(TIME_ZONE, NOW).safeParse({
    title,
    description: "",
    ...createPeriod(start, end),
  });
}

describe("createEventFormSchema", () => {
  it("resolves each time with the venue's UTC offset at that time", () => {
    expect(parseForm("2030-03-30 20:00", "2030-03-31 04:00").data).toMatchObject({
      startsAt: "2030-03-30T19:00:00.000Z",
      endsAt: "2030-03-31T02:00:00.000Z",
    });
  });

  it.each([
    ["2030-02-01 18:00", "2030-02-01 18:00", "endsAt", "end_before_start"],
    ["2030-01-10 18:00", "2030-01-11 00:30", "endsAt", "past_time"],
    ["2030-03-31 02:30", "2030-03-31 05:00", "startsAt", "skipped_time"],
    ["2030-02-01 18:00", "2030-02-01 21:7", "endsAt", "invalid_time"],
  ])("rejects %s to %s on %s as %s", (start, end, name, reason) => {
    expect(parseForm(start, end).error?.issues).toMatchObject([
      { path: [name], params: { reason } },
    ]);
  });

  it("requires a title", () => {
    expect(parseForm("2030-02-01 18:00", "2030-02-01 21:00", " ").error?.issues).toMatchObject([
      { path: ["title"] },
    ]);
  });

  it("keeps the stored instants when only the text changes", () => {
    const values = { ...convertToEventFormValues(EVENT, TIME_ZONE), title: "Renamed" };

    expect(isRescheduled(values, EVENT, TIME_ZONE)).toBe(false);
    expect(createEventFormSchema(TIME_ZONE, NOW, EVENT).parse(values)).toMatchObject({
      startsAt: EVENT.startsAt,
      endsAt: EVENT.endsAt,
    });
  });
});

describe("movePeriod", () => {
  it("keeps the duration across midnight", () => {
    const expectedPeriod = createPeriod("2030-02-28 22:30", "2030-03-01 01:30");

    expect(
      movePeriod(createPeriod("2030-02-01 18:00", "2030-02-01 21:00"), expectedPeriod.startsAt),
    ).toEqual(expectedPeriod);
  });

  it("keeps an end that was moved before the previous start", () => {
    const expectedPeriod = createPeriod("2030-02-01 11:00", "2030-02-01 14:00");

    expect(
      movePeriod(createPeriod("2030-02-01 18:00", "2030-02-01 14:00"), expectedPeriod.startsAt),
    ).toEqual(expectedPeriod);
  });
});

describe("createEventFormValues", () => {
  it("starts on the day after the venue's current date", () => {
    expect(createEventFormValues(TIME_ZONE, NOW)).toMatchObject(
      createPeriod("2030-01-12 18:00", "2030-01-12 21:00"),
    );
  });

  it.each([
    [NOW, "2030-11-02 20:00", "2030-11-03 02:30"],
    [new Date("2031-01-04T12:00:00Z"), "2031-01-11 20:00", "2031-01-12 02:30"],
  ])("at %s, copies a template's text, weekday and wall-clock times", (now, start, end) => {
    expect(createEventFormValues(TIME_ZONE, now, EVENT)).toMatchObject({
      title: "Harvest night",
      ...createPeriod(start, end),
    });
  });
});

describe("changePeriodEnd", () => {
  it.each([
    ["2030-02-01 21:00", "01:00", "2030-02-02"],
    ["2030-02-02 02:00", "23:00", "2030-02-01"],
    ["2030-02-01 21:00", "17:00", "2030-02-01"],
    ["2030-02-02 21:00", "15:00", "2030-02-02"],
    ["2030-02-03 21:00", "01:00", "2030-02-03"],
  ])("dates an end of %s retyped as %s on %s", (end, time, expectedDate) => {
    const initialPeriod = createPeriod("2030-02-01 18:00", end);
    const firstDigitEnd = { ...initialPeriod.endsAt, time: `0${time[0]}:00` };
    const period = changePeriodEnd(initialPeriod, firstDigitEnd);

    expect(changePeriodEnd(period, { ...period.endsAt, time }).endsAt.date).toBe(expectedDate);
  });
});
