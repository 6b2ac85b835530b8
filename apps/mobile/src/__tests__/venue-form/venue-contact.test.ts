import { formatCoordinates, parseCoordinates } from "@/lib/venue-form/coordinates-text";
import { createVenueContactValues, venueContactSchema } from "@/lib/venue-form/venue-contact";

const VALUES = {
  ...createVenueContactValues(),
  name: " U Lisu ",
  address: "Kozí 3, Brno",
  website: "ulisu.example",
  place: { lat: 49.195, lng: 16.607, country: "CZ" },
  coordinates: "49.1961, 16.6102",
};

function listIssues(values) {
  return venueContactSchema
    .safeParse(values)
    .error.issues.map(({ path, params, code }) => [path.join("."), params?.reason ?? code]);
}

it.each([
  "50.0857, 14.421",
  "50.0857,14.421",
  " (50.0857, 14.421) ",
  "50,0857 14,421",
  "50,0857,14,421",
  "50,0857; 14,421",
  "50.0857n, 14.421e",
  "50,0857° N, 14,421° E",
])("reads the coordinates %j", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 50.0857, lng: 14.421 });
});

it.each(["-33.45, -70.66", "−33.45 −70.66", "33.45° S, 70.66° W"])(
  "reads %j as south and west",
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -33.45, lng: -70.66 });
  },
);

it.each(["", "50.0857", "50,14", "91.5, 14.4", "14.4E, 50.1N", "-33.45S, 70.66W", "Brno"])(
  "rejects the coordinates %j",
  (text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  },
);

it("reads back formatted whole degrees", () => {
  expect(parseCoordinates(formatCoordinates({ lat: 50, lng: 0 }))).toEqual({ lat: 50, lng: 0 });
});

it("takes the position from the pin and the country from the place", () => {
  expect(venueContactSchema.parse(VALUES)).toEqual({
    name: "U Lisu",
    address: "Kozí 3, Brno",
    phone: null,
    website: "https://ulisu.example",
    lat: 49.1961,
    lng: 16.6102,
    country: "CZ",
  });
});

it("rejects a pin whose latitude and longitude are swapped", () => {
  expect(listIssues({ ...VALUES, coordinates: "16.6102, 49.1961" })).toEqual([
    ["coordinates", "pin_too_far"],
  ]);
});

it("reports every required field of a blank form", () => {
  expect(listIssues(createVenueContactValues())).toEqual([
    ["name", "too_small"],
    ["address", "too_small"],
    ["place", "place_required"],
    ["coordinates", "invalid_coordinates"],
  ]);
});
