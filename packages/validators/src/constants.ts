export const LANGUAGES = ["cs", "pl", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

export const CURRENCIES = ["CZK", "EUR", "PLN"] as const;
export type Currency = (typeof CURRENCIES)[number];

/** In the order of a wine list's sections. */
export const WINE_COLOURS = ["white", "rosé", "orange", "red"] as const;
export type WineColour = (typeof WINE_COLOURS)[number];

export const RATING_CRITERIA = ["wine", "service", "ambience", "value"] as const;
export type RatingCriterion = (typeof RATING_CRITERIA)[number];

export const VENUE_STATUSES = ["pending", "approved", "hidden"] as const;
export type VenueStatus = (typeof VENUE_STATUSES)[number];
