import { createWineSchema, VENUE_STATUSES } from "@decivino/validators";
import { createWineRecord } from "../../models/wine.model";
import { buildVenueRecord, buildVenueScores, WINE_FIELDS } from "./record-factories";

const ID = "00000000-0000-4000-8000-000000000000";
const TIMESTAMP = "2030-01-01T12:00:00.000Z";
const RATING_COUNTS = [...Array(21).keys()];

/** Fixed records that exercise every rule of the derived data. Give a new field a value here. */
export function buildDerivationSamples(wineNames: string[]) {
  const minimalVenue = buildVenueRecord({ id: ID, updatedAt: TIMESTAMP });
  const completeVenue = buildVenueRecord({
    id: ID,
    name: "Vinárna „U Łosia“ & Böhm’s Wein-Bar",
    description: "Sklep z roku 1890.",
    phone: "+420200000110",
    website: "https://venue.example",
    hours: [{ weekday: 5, opens: "17:00", closes: "02:00", closed: false }],
    closedDateRanges: [{ startDate: "2099-01-01", endDate: "2099-01-02" }],
    amenities: { dogs: true, stepFree: false },
    nextEvents: [{ id: ID, title: "Košt", startsAt: TIMESTAMP, endsAt: TIMESTAMP }],
    photoId: ID,
    activeWineCount: 12,
    wineListConfirmedAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  });
  const minimalWine = createWineRecord(
    minimalVenue,
    createWineSchema.parse({ ...WINE_FIELDS, id: ID }),
  );
  const completeWine = {
    ...minimalWine,
    name: "Cuvée d’Œuvre No. 1",
    producer: "Weingut Groß & Söhne",
    vintage: 2021,
    sparkling: true,
    sweetness: "medium_dry",
    designation: "pozdní sběr",
    country: "CZ",
    region: "Mikulovská",
    tags: ["natural", "organic"],
    extraPours: [
      { glassMl: 50, priceMinor: 6000 },
      { glassMl: 200, priceMinor: 17_000 },
    ],
    description: "60 % Chardonnay, 40 % Merlot.",
  };
  return {
    venues: [
      ...VENUE_STATUSES.map((status) => ({ ...minimalVenue, status })),
      ...RATING_COUNTS.map((count) => ({
        ...completeVenue,
        ratingTotals: {
          ...completeVenue.ratingTotals,
          count,
          sums: buildVenueScores(3 * count + 1),
        },
      })),
    ],
    wines: [
      ...wineNames.flatMap((name) =>
        ["white", "red"].map((colour) => ({ ...minimalWine, name, colour })),
      ),
      ...RATING_COUNTS.slice(1).map((ratingCount) => ({
        ...completeWine,
        ratingCount,
        ratingSum: 4 * ratingCount,
        ratingAvg: 4,
      })),
    ],
  };
}
