import { formatBranchLabel } from "@/lib/operator/branch-label";

it("adds as much of the address as tells branches apart", () => {
  const venues = [
    { id: "1", name: "U Sudu", address: "Dlouhá 1, Praha" },
    { id: "2", name: "Vinograf", address: "Míšeňská 8, Praha" },
    { id: "3", name: "Vinograf", address: "Rynek 1, Kraków" },
    { id: "4", name: "Vinograf", address: "Rynek 1, Wrocław" },
  ];

  expect(venues.map((venue) => formatBranchLabel(venue, venues))).toEqual([
    "U Sudu",
    "Vinograf · Míšeňská 8",
    "Vinograf · Rynek 1, Kraków",
    "Vinograf · Rynek 1, Wrocław",
  ]);
});
