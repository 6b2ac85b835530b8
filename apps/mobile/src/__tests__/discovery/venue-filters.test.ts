import { addMinutes } from "@/lib/discovery/open-filter";
import { applyVenueFilters } from "@/lib/discovery/venue-filters";
import { createVenue } from "./venue-fixtures";

const NOW = new Date("2027-01-09T17:30:00Z");
const hours = [{ weekday: 6, opens: "18:00", closes: "01:00", closed: false }];
const closedDateRanges = [{ startDate: "2027-01-09", endDate: "2027-01-09" }];
const venues = [
  createVenue(1, { name: "Prague", hours, amenities: { dogs: false, food: true } }),
  createVenue(2, { name: "Lisbon", hours, timeZone: "Europe/Lisbon", amenities: { dogs: true } }),
  createVenue(3, { name: "Holiday", hours, closedDateRanges }),
  createVenue(4, { name: "Unknown hours" }),
].map((item) => ({ item, distanceKm: 0 }));

it.each([
  ["now", ["Prague"]],
  [{ date: "2027-01-09", time: "18:00" }, ["Prague", "Lisbon"]],
  [{ date: "2027-01-10", time: "00:30" }, ["Prague", "Lisbon"]],
  [{ date: "2027-01-10", time: "01:00" }, []],
  [{ date: "2027-01-16", time: "20:00" }, ["Prague", "Lisbon", "Holiday"]],
])("keeps the venues that are open at %j in their own time zone", (openFilter, expectedNames) => {
  const openVenues = applyVenueFilters(venues, [openFilter], NOW).venues;

  expect(openVenues.map(({ item }) => item.name)).toEqual(expectedNames);
});

it.each([
  [["dogs"], ["Lisbon"], []],
  [["now", "food"], ["Prague"], []],
  [["now", "stepFree"], [], ["stepFree"]],
  [["now", "wineList", "dogs"], [], ["now", "dogs"]],
])(
  "applies the filters %j and names those that leave nothing",
  (filters, names, blockingFilters) => {
    expect(applyVenueFilters(venues, filters, NOW)).toMatchObject({
      venues: names.map((name) => ({ item: { name } })),
      blockingFilters,
    });
  },
);

it("changes the date when a step crosses midnight", () => {
  expect(addMinutes({ date: "2027-12-31", time: "23:30" }, 30)).toEqual({
    date: "2028-01-01",
    time: "00:00",
  });
});
