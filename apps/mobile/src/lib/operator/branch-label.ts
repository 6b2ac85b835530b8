type Branch = { id: string; name: string; address: string };

function getStreet({ address }: Branch): string {
  return address.replace(/,.*/, "");
}

/** Adds as much of the address as tells `venue` from its namesakes among `venues`. */
export function formatBranchLabel(venue: Branch, venues: Branch[]): string {
  const namesakes = venues.filter(
    ({ id, name }) => id !== venue.id && name.toLowerCase() === venue.name.toLowerCase(),
  );
  if (namesakes.length === 0) return venue.name;
  const isStreetShared = namesakes.some((namesake) => getStreet(namesake) === getStreet(venue));
  return `${venue.name} · ${isStreetShared ? venue.address : getStreet(venue)}`;
}
