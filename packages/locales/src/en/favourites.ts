export const favourites = {
  add: "Add to favourites",
  remove: "Remove from favourites",
  removeVenue: "Remove {{name}} from favourites",
  removeShort: "Remove",
  removed: "Removed from favourites: {{name}}",
  additionFailed: "Couldn’t add {{name}} to favourites.",
  removalFailed: "Couldn’t remove {{name}} from favourites.",
  done: "Done",
  empty: "No favourites yet – tap the heart on a venue.",
  emptyHint: "Favourites and their wine lists stay on your phone, even with no signal.",
  findVenues: "Find venues",
} as const;
