import { describe, expect, it } from "vitest";
import type { z } from "zod";
import {
  countCharacters,
  createEventSchema,
  createWineSchema,
  displayNameSchema,
  LIMITS,
  radiusQuerySchema,
  updateVenueSchema,
  updateWineSchema,
  upsertWineRatingSchema,
  verifyCodeSchema,
} from "..";

/** Returns "path: reason" for each issue, where the reason of a built-in issue is its code. */
function listIssues(schema: z.ZodType, input: unknown) {
  return (schema.safeParse(input).error?.issues ?? []).map(
    (issue) =>
      `${issue.path.join(".")}: ${issue.code === "custom" ? issue.params?.reason : issue.code}`,
  );
}

describe("text input", () => {
  it("removes zero-width spaces and direction controls before checking the length", () => {
    expect(displayNameSchema.parse("\u202eJana\u202c")).toBe("Jana");
    expect(listIssues(displayNameSchema, "\u200b")).toEqual([": too_small"]);
  });

  it("composes accents and collapses white space in a single line", () => {
    expect(displayNameSchema.parse(" Jir\u030ci\u0301\r\n\u00a0Novák ")).toBe("Jiří Novák");
  });

  it.each(["a\u0000b", "a\ud800b"])("rejects %j, which cannot be stored", (note) => {
    expect(listIssues(upsertWineRatingSchema, { stars: 3, note })).toEqual([
      "note: invalid_characters",
    ]);
  });

  it.each(["a", "🍷", "e\u0301"])(
    "counts %j as one character, like the form's counter",
    (character) => {
      const note = character.repeat(LIMITS.wineNoteLength);

      expect(countCharacters(note)).toBe(LIMITS.wineNoteLength);
      expect(listIssues(upsertWineRatingSchema, { stars: 3, note })).toEqual([]);
      expect(listIssues(upsertWineRatingSchema, { stars: 3, note: note + character })).toEqual([
        "note: too_big",
      ]);
    },
  );

  it.each([undefined, null, " \n "])("converts the optional text %j to null", (note) => {
    expect(upsertWineRatingSchema.parse({ stars: 3, note })).toEqual({ stars: 3, note: null });
  });
});

describe("sign-in input", () => {
  it("accepts an address and a code as they are pasted", () => {
    expect(verifyCodeSchema.parse({ email: " Eva@Example.COM ", code: "012 345\n" })).toEqual({
      email: "eva@example.com",
      code: "012345",
    });
  });

  it("names each invalid field", () => {
    expect(listIssues(verifyCodeSchema, { email: "eva@", code: "12345" })).toEqual([
      "email: invalid_format",
      "code: invalid_format",
    ]);
  });
});

describe("radius query", () => {
  it("parses numbers and defaults the radius", () => {
    expect(radiusQuerySchema.parse({ lat: "0", lng: "-9.14" })).toEqual({
      lat: 0,
      lng: -9.14,
      radiusKm: 5,
    });
  });

  it.each([
    [{ lat: "" }, "lat: invalid_type"],
    [{ lat: "NaN" }, "lat: invalid_type"],
    [{ lng: "180.1" }, "lng: too_big"],
    [{ radiusKm: "0" }, "radiusKm: too_small"],
    [{ radiusKm: "50.1" }, "radiusKm: too_big"],
  ])("rejects %j", (overrides, expectedIssue) => {
    expect(listIssues(radiusQuerySchema, { lat: "50", lng: "14", ...overrides })).toEqual([
      expectedIssue,
    ]);
  });
});

describe("venue input", () => {
  it.each([
    ["example.com/menu?day=1", "https://example.com/menu?day=1"],
    ["Http://example.com", "http://example.com"],
    ["example.com:8443", "https://example.com:8443"],
    ["vinárna.example", "https://vinárna.example"],
    [" ", null],
  ])("normalizes the website %j", (website, expectedWebsite) => {
    expect(updateVenueSchema.parse({ website })).toEqual({ website: expectedWebsite });
  });

  it.each(["javascript:alert(1)", "ftp://example.com", "info@example.com", "wine bar", "example"])(
    "rejects the website %j",
    (website) => {
      expect(listIssues(updateVenueSchema, { website })).toEqual(["website: invalid_website"]);
    },
  );

  it.each([
    [{ weekday: 0, opens: "02:00", closes: "04:00" }, []],
    [{ weekday: 0, opens: "01:00", closes: "04:00", closed: true }, []],
    [{ weekday: 0, opens: "01:59", closes: "04:00" }, ["hours.1: intervals_overlap"]],
    [{ weekday: 6, opens: "12:00", closes: "12:00" }, ["hours.0: intervals_overlap"]],
    [{ weekday: 3, opens: "12:00", closes: "24:00" }, ["hours.1.closes: invalid_format"]],
  ])("checks %j beside Saturday 18:00-02:00", (interval, expectedIssues) => {
    const hours = [{ weekday: 6, opens: "18:00", closes: "02:00" }, interval];

    expect(listIssues(updateVenueSchema, { hours })).toEqual(expectedIssues);
  });

  it.each([
    ["2027-02-10", []],
    ["2027-02-09", ["closedDateRanges.0.endDate: end_before_start"]],
    ["2027-02-29", ["closedDateRanges.0.endDate: invalid_format"]],
    ["2100-01-01", ["closedDateRanges.0.endDate: date_out_of_range"]],
  ])("checks a closure from 2027-02-10 to %s", (endDate, expectedIssues) => {
    const closedDateRanges = [{ startDate: "2027-02-10", endDate }];

    expect(listIssues(updateVenueSchema, { closedDateRanges })).toEqual(expectedIssues);
  });
});

describe("wine input", () => {
  const wine = { name: "Pálava", colour: "white", glassMl: 150, priceMinor: 9500 };

  it("applies defaults on creation but not on update", () => {
    expect(createWineSchema.parse(wine)).toEqual({
      ...wine,
      producer: "",
      vintage: null,
      sparkling: false,
      sweetness: null,
      designation: "",
      country: null,
      region: "",
      tags: [],
      extraPours: [],
      description: "",
      active: true,
    });
    expect(updateWineSchema.parse({ priceMinor: 100 })).toEqual({ priceMinor: 100 });
  });

  it.each([
    [{ name: "  " }, "name: too_small"],
    [{ priceMinor: 12.5 }, "priceMinor: invalid_type"],
    [{ vintage: 21 }, "vintage: too_small"],
    [{ extraPours: [{ glassMl: 150, priceMinor: 100 }] }, "extraPours: duplicate_pour"],
  ])("rejects %j", (overrides, expectedIssue) => {
    expect(listIssues(createWineSchema, { ...wine, ...overrides })).toEqual([expectedIssue]);
  });
});

describe("event input", () => {
  const event = { title: "Tasting", startsAt: "2027-06-01T19:00:00+02:00" };

  it("converts the times to UTC before comparing them", () => {
    expect(createEventSchema.parse({ ...event, endsAt: "2027-06-01T18:00:00Z" })).toMatchObject({
      startsAt: "2027-06-01T17:00:00.000Z",
      endsAt: "2027-06-01T18:00:00.000Z",
    });
  });

  it.each([
    ["2027-06-01T17:00:00Z", "endsAt: end_before_start"],
    ["2027-06-01T22:00:00", "endsAt: invalid_format"],
    ["tomorrow", "endsAt: invalid_format"],
    ["9999-06-01T22:00:00Z", "endsAt: date_out_of_range"],
  ])("rejects the end %j", (endsAt, expectedIssue) => {
    expect(listIssues(createEventSchema, { ...event, endsAt })[0]).toBe(expectedIssue);
  });
});
