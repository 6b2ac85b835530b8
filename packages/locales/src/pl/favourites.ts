export const favourites = {
  add: "Dodaj do ulubionych",
  remove: "Usuń z ulubionych",
  removeVenue: "Usuń lokal {{name}} z ulubionych",
  removeShort: "Usuń",
  removed: "Usunięto z ulubionych: {{name}}",
  additionFailed: "Nie udało się dodać lokalu {{name}} do ulubionych.",
  removalFailed: "Nie udało się usunąć lokalu {{name}} z ulubionych.",
  done: "Gotowe",
  empty: "Nie masz jeszcze ulubionych – dotknij serca przy lokalu.",
  emptyHint: "Ulubione lokale i ich karty win masz w telefonie nawet bez zasięgu.",
  findVenues: "Znajdź lokale",
} as const;
