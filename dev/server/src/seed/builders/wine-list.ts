import type { VenueRecord, WineRecord } from "@decivino/backend/models/records";
import { createWineRecord } from "@decivino/backend/models/wine.model";
import { getDefaultCurrency } from "@decivino/common";
import { createWineSchema, WINE_COLOURS, type Currency, type Pour } from "@decivino/validators";
import type { CityProfile, VenueProfile, WineTag } from "../content/venues/venue-profile";
import { WINE_CATALOG, type CatalogWine } from "../content/wine-catalog";
import { createRandomSource } from "../random-source";
import { createSampleId } from "./identifiers";

export type TaggedWine = { wine: WineRecord; tags: WineTag[] };

const PRICE_SCALES: Record<Currency, { minorPerEuro: number; stepMinor: number }> = {
  CZK: { minorPerEuro: 2500, stepMinor: 500 },
  EUR: { minorPerEuro: 100, stepMinor: 50 },
  PLN: { minorPerEuro: 430, stepMinor: 100 },
};
const SMALL_POUR_ML = 50;
const SMALL_POUR_TAGS: WineTag[] = ["nobleSweet", "iceWine", "tawny"];
const REQUIRED_TAGS: WineTag[] = [...WINE_COLOURS, "sparkling"];
const RARELY_EXPORTED_TAGS: WineTag[] = ["CZ", "PL"];
const INACTIVE_WINE_COUNT = 2;

/** Shared among the wines with the tag, so that a narrow focus shows as much as a broad one. */
const FOCUS_TAG_WEIGHT = 1000;

function countWinesWithTag(tag: WineTag): number {
  return WINE_CATALOG.filter(({ tags }) => tags.includes(tag)).length;
}

function getSelectionWeight(tags: WineTag[], country: WineTag, focus: WineTag[]): number {
  const focusWeight = focus
    .filter((tag) => tags.includes(tag))
    .reduce((weight, tag) => weight + FOCUS_TAG_WEIGHT / countWinesWithTag(tag), 1);
  if (tags.includes(country)) return focusWeight * 3;
  return focusWeight * (RARELY_EXPORTED_TAGS.some((tag) => tags.includes(tag)) ? 0.05 : 1);
}

/** Returns the catalogue in weighted random order, starting with one wine of each required tag. */
function rankCatalog(city: CityProfile, profile: VenueProfile): CatalogWine[] {
  const random = createRandomSource(`${profile.name}/wines`);
  const rankedWines = random.shuffleItems(WINE_CATALOG, ({ tags }) =>
    getSelectionWeight(tags, city.country, profile.wineList.focus),
  );
  const requiredWines = REQUIRED_TAGS.flatMap(
    (tag) => rankedWines.find(({ tags }) => tags.includes(tag)) ?? [],
  );
  return [...new Set([...requiredWines, ...rankedWines])];
}

function buildPours(
  { eurosPer100Ml, tags }: CatalogWine,
  { country, glassMl }: CityProfile,
  { wineList }: VenueProfile,
): Pour & { extraPours: Pour[] } {
  const { minorPerEuro, stepMinor } = PRICE_SCALES[getDefaultCurrency(country)];
  const minorPerMl = (eurosPer100Ml * minorPerEuro * wineList.priceFactor) / 100;
  const buildPour = (volumeMl: number, markup = 1): Pour => ({
    glassMl: volumeMl,
    priceMinor: Math.round((minorPerMl * volumeMl * markup) / stepMinor) * stepMinor,
  });

  if (SMALL_POUR_TAGS.some((tag) => tags.includes(tag))) {
    return { ...buildPour(SMALL_POUR_ML), extraPours: [] };
  }
  const offersAllPours = wineList.focus.includes("premium");
  return {
    ...buildPour(glassMl),
    extraPours: [
      ...(offersAllPours || tags.includes("premium") ? [buildPour(SMALL_POUR_ML, 1.1)] : []),
      ...(offersAllPours && !tags.includes("premium") ? [buildPour(2 * glassMl, 0.95)] : []),
    ],
  };
}

export function buildWineList(
  venue: VenueRecord,
  city: CityProfile,
  profile: VenueProfile,
  now: Date,
): TaggedWine[] {
  const { wineCount } = profile.wineList;
  return rankCatalog(city, profile)
    .slice(0, wineCount + INACTIVE_WINE_COUNT)
    .map((catalogWine, index) => {
      const { label, fields, ageYears, descriptionParts, tags } = catalogWine;
      const input = createWineSchema.parse({
        id: createSampleId(venue.id, fields.producer, label),
        ...fields,
        vintage: ageYears === null ? null : now.getUTCFullYear() - ageYears,
        description: descriptionParts.map((part) => part[city.language]).join(" "),
        active: index < wineCount,
        ...buildPours(catalogWine, city, profile),
      });
      return { wine: createWineRecord(venue, input), tags };
    });
}
