export const favourites = {
  add: "Přidat do oblíbených",
  remove: "Odebrat z oblíbených",
  removeVenue: "Odebrat podnik {{name}} z oblíbených",
  removeShort: "Odebrat",
  removed: "Odebráno z oblíbených: {{name}}",
  additionFailed: "Podnik {{name}} se nepodařilo přidat do oblíbených.",
  removalFailed: "Podnik {{name}} se nepodařilo odebrat z oblíbených.",
  done: "Hotovo",
  empty: "Zatím žádné oblíbené – klepněte u podniku na srdíčko.",
  emptyHint: "Oblíbené podniky a jejich vinné lístky máte v telefonu i bez signálu.",
  findVenues: "Najít podniky",
} as const;
