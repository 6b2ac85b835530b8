import {
  createListSchema,
  eventWithVenueSchema,
  ratingDetailPageSchema,
  ratingDetailSchema,
  serviceInfoSchema,
  subscriptionListSchema,
  venueDetailSchema,
  venueEventSchema,
  venueListSchema,
  venueRatingPageSchema,
  wineRatingPageSchema,
  wineWithVenueSchema,
} from "@decivino/validators";
import { partialMatchKey, type QueryKey } from "@tanstack/react-query";
import { z } from "zod";

/** Queries under this prefix run only while signed in, and are cleared when the user changes. */
export const ACCOUNT_KEY_PREFIX = ["account"] as const;

/** The public ratings lists of every wine and venue. */
export const RATINGS_KEY_PREFIX = ["ratings"] as const;

function createInfiniteDataSchema(pageSchema: z.ZodType): z.ZodType {
  return z.object({ pages: z.array(pageSchema), pageParams: z.array(z.string().nullable()) });
}

/** Releases 1.0 and 1.1 stored the user's ratings as pages. */
const pagedOwnRatingsSchema = z
  .object({ pages: z.array(ratingDetailPageSchema) })
  .transform(({ pages }) => ({ items: pages.flatMap(({ items }) => items) }));

/** The queries that survive a restart. A stored entry is dropped unless it matches its schema. */
export const PERSISTED_QUERIES = {
  venueCatalog: { keyPrefix: ["venueCatalog"], schema: venueListSchema },
  eventCatalog: { keyPrefix: ["eventCatalog"], schema: createListSchema(venueEventSchema) },
  venue: { keyPrefix: ["venue"], schema: venueDetailSchema },
  wine: { keyPrefix: ["wine"], schema: wineWithVenueSchema },
  event: { keyPrefix: ["event"], schema: eventWithVenueSchema },
  venueRatings: {
    keyPrefix: [...RATINGS_KEY_PREFIX, "venue"],
    schema: createInfiniteDataSchema(venueRatingPageSchema),
  },
  wineRatings: {
    keyPrefix: [...RATINGS_KEY_PREFIX, "wine"],
    schema: createInfiniteDataSchema(wineRatingPageSchema),
  },
  serviceInfo: { keyPrefix: ["serviceInfo"], schema: serviceInfoSchema },
  favourites: { keyPrefix: [...ACCOUNT_KEY_PREFIX, "favourites"], schema: venueListSchema },
  subscriptions: {
    keyPrefix: [...ACCOUNT_KEY_PREFIX, "subscriptions"],
    schema: subscriptionListSchema,
  },
  ownRatings: {
    keyPrefix: [...ACCOUNT_KEY_PREFIX, "ratings"],
    schema: createListSchema(ratingDetailSchema).or(pagedOwnRatingsSchema),
  },
} as const;

export function findPersistedSchema(queryKey: QueryKey): z.ZodType | undefined {
  return Object.values(PERSISTED_QUERIES).find(({ keyPrefix }) =>
    partialMatchKey(queryKey, keyPrefix),
  )?.schema;
}
