import { SELECT_NEARBY_VENUE_IDS } from "./catalog.statements";

/** What a search's statement depends on, besides its order. */
export type SearchShape = {
  /** The number of substrings in each condition. */
  substringCounts: number[];
  hasPriceFilter: boolean;
};

/** `withNearby` defines the venues that can have a match, and `matchWine` joins their wines. */
type SearchClauses = { withNearby: string; matchWine: string };

/** The venues of `withNearby`, which a statement finds once however often it reads them. */
export const NEARBY_VENUES = "(select * from nearby order by distance) nearby";

/**
 * Takes the IDs of the open venues as $4, which filters nothing when null. From `firstParameter` it
 * takes the currency and the maximum price, if `hasPriceFilter`, and then the venue mask, the wine
 * mask and the text of each substring. The clauses read only indexed columns, and `coalesce` keeps
 * the plan independent of the values.
 */
export function createSearchClauses(
  { substringCounts, hasPriceFilter }: SearchShape,
  firstParameter: number,
  venueCondition = "true",
): SearchClauses {
  let parameterIndex = firstParameter;
  const takeParameter = (): string => `$${parameterIndex++}`;
  const matchMask = (column: string, mask: string): string => `"${column}" & ${mask} = ${mask}`;
  const joinConditions = (conditions: string[]): string =>
    `coalesce((${conditions.join(") and (")}), true)`;

  const venueConditions = [venueCondition, "$4::uuid[] is null or id in (select unnest($4))"];
  const wineConditions = [
    hasPriceFilter
      ? `currency = ${takeParameter()} and "minPriceMinor" <= ${takeParameter()}`
      : "true",
  ];
  for (const length of substringCounts) {
    const tests = Array.from({ length }, () => ({
      venue: matchMask("venueMask", takeParameter()),
      wine: `${matchMask("searchMask", takeParameter())} and strpos("searchText", ${takeParameter()}) > 0`,
    }));
    venueConditions.push(tests.map(({ venue }) => venue).join(" or "));
    wineConditions.push(tests.map(({ wine }) => wine).join(" or "));
  }
  return {
    withNearby: `with nearby as (
      select id, distance from (${SELECT_NEARBY_VENUE_IDS}) nearby
      where ${joinConditions(venueConditions)})`,
    matchWine: `"venueId" = nearby.id and active and ${joinConditions(wineConditions)}`,
  };
}
