type Branch = { id: string; name: string; address: string };

function getStreet({ address }: Branch): string {
  return address.replace(/,.*/, "");
}

/** Adds as much of the address as distinguishes `venue` from the `venues` with the same name. */
export function formatBranchLabel(venue: Branch, venues: Branch[]): string {
  const sameNameVenues = venues.filter(
    ({ id, name }) => id !== venue.id && name.toLowerCase() === venue.name.toLowerCase(),
  );
  if (sameNameVenues.length === 0) return venue.name;
  const isStreetShared = sameNameVenues.some((other) => getStreet(other) === getStreet(venue));
  return `${venue.name} · ${isStreetShared ? venue.address : getStreet(venue)}`;
}
