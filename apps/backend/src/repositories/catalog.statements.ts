import { EARTH_RADIUS_KM } from "@decivino/common";
import { LIMITS, venueEventSchema } from "@decivino/validators";

// Kysely cannot name a statement, so the prepared ones are plain SQL. Only constants are
// interpolated; request values are parameters.

export type Statement = { name?: string; text: string };

// $1 is lat, $2 is lng and $3 is radiusKm. Distances are chord lengths on the unit sphere.
const CENTER = "(select to_unit_vector($1, $2))";
const DISTANCE = `("unitVector" <-> ${CENTER})`;
const MAX_DISTANCE = `(select 2 * sin($3::float8 / ${2 * EARTH_RADIUS_KM}))`;

/** Reads only an index, which returns the nearest venue first, so a limit stops the scan. */
export const SELECT_NEARBY_VENUE_IDS = `
  select id, "venueMask", "minPricePerMl", ${DISTANCE} as distance from venues
  where status = 'approved'
    and "unitVector" <@ cube_enlarge(${CENTER}, ${MAX_DISTANCE}, 3)
    and ${DISTANCE} <= ${MAX_DISTANCE}
  order by distance`;

export const NEARBY_VENUES_STATEMENT: Statement = {
  name: "nearby_venues",
  text: `
    select (select "summaryJson" from "venueSummaries" where id = nearby.id)
    from (${SELECT_NEARBY_VENUE_IDS} fetch first ${LIMITS.nearbyVenueCount + 1} rows with ties) nearby
    order by distance, id
    limit ${LIMITS.nearbyVenueCount + 1}`,
};

const EVENT_COLUMNS = Object.keys(venueEventSchema.shape).map((name) => `"${name}"`);

/** $1 is the venue ID and $2 is the current time. */
export const VENUE_DETAIL_STATEMENT: Statement = {
  name: "venue_detail",
  text: `
    select "profileProperties",
      array_to_string(array(
        select '{' || "listingProperties" || '}' from wines
        where "venueId" = $1 and active
        order by name, id
      ), ',') as "winesJson",
      to_json(array(
        select event from (select ${EVENT_COLUMNS.join()} from events) event
        where "venueId" = $1 and "endsAt" > $2
        order by "startsAt", id
      )) as events
    from venues
    where id = $1 and status = 'approved'`,
};
