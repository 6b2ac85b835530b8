import { groupItems } from "../../group-items";
import {
  createLocalizedName,
  listSpellings,
  localizeName,
  type Area,
  type LocalizedName,
} from "../gazetteer-index";
import { createPlaceKey } from "../place-key";
import { readDivisionNames } from "./geonames";
import type { SourcePlace } from "./source-place";
import { readRegionNames, type RegionNames } from "./supplement";

/** Country names that `Intl.DisplayNames` does not return. */
const ALIASES_BY_COUNTRY: Record<string, string[]> = {
  CZ: ["ČR", "CZE", "Česká republika", "Czech Republic", "Republika Czeska"],
  GB: ["UK", "Great Britain", "Velká Británie"],
  NL: ["Holland", "Holandsko", "Holandia"],
  US: ["USA"],
};

const MIN_QUALIFYING_TOWN_POPULATION = 3000;

function getCountryNames(country: string): RegionNames {
  const formatName = (language: string): string =>
    new Intl.DisplayNames([language, "en"], { type: "region" }).of(country) ?? country;
  const nativeLanguage = new Intl.Locale("und", { region: country }).maximize().language;
  return {
    name: createLocalizedName(formatName),
    aliases: [
      country,
      formatName(nativeLanguage),
      formatName("de"),
      ...(ALIASES_BY_COUNTRY[country] ?? []),
    ],
  };
}

function prependCounty(countyName: string, regionName: LocalizedName): LocalizedName {
  return createLocalizedName((language) => `${countyName}, ${localizeName(regionName, language)}`);
}

function getRegionNameKey({ regionCode, name }: SourcePlace): string {
  return `${regionCode}|${localizeName(name, "en")}`;
}

/**
 * A village is told from its namesakes by a town of its county: "Němčičky u Hustopečí". A name of
 * several words is excluded, because words such as "Nový" are also parts of village names.
 */
function isQualifyingTown({ country, name, population, parentCity }: SourcePlace): boolean {
  const isTown = population >= MIN_QUALIFYING_TOWN_POPULATION && !parentCity;
  return isTown && ["CZ", "PL"].includes(country) && !/[ -]/.test(localizeName(name, "en"));
}

/** Returns the distinct areas, and for each of `places` the index of its area. */
export function buildAreas(places: readonly SourcePlace[]): {
  areas: Area[];
  areaIndexes: Uint32Array;
} {
  const divisionNames = readDivisionNames();
  const regionNamesByCode = readRegionNames();
  const countries = new Set(places.map(({ country }) => country));
  const namesByCountry = new Map([...countries].map((code) => [code, getCountryNames(code)]));
  const namesakesByKey = groupItems(places, getRegionNameKey);
  const townsByCounty = groupItems(places, (place) =>
    isQualifyingTown(place) ? [place.countyCode] : [],
  );

  function createArea(place: SourcePlace, showsCounty: boolean): Area {
    const { country, regionCode, countyCode, parentCity } = place;
    const countryNames = namesByCountry.get(country);
    const region = regionNamesByCode.get(regionCode);
    const countyName = divisionNames.get(countyCode);
    let regionName = region?.name ?? divisionNames.get(regionCode) ?? null;
    if (showsCounty && countyName && regionName) regionName = prependCounty(countyName, regionName);

    const qualifierNames = [
      divisionNames.get(regionCode),
      countyName,
      ...[countryNames, region, parentCity, ...(townsByCounty.get(countyCode) ?? [])].flatMap(
        (parent) => (parent ? [...listSpellings(parent.name), ...parent.aliases] : []),
      ),
    ];
    const qualifierWords = new Set(createPlaceKey(qualifierNames.join(" ")).split(" "));
    return {
      country,
      countryName: countryNames?.name ?? country,
      regionName: parentCity?.name ?? regionName,
      qualifierText: ["", ...qualifierWords, ""].join(" "),
    };
  }

  const areas: Area[] = [];
  const areaIndexByKey = new Map<string, number>();
  const areaIndexes = Uint32Array.from(places, (place) => {
    const showsCounty = (namesakesByKey.get(getRegionNameKey(place))?.length ?? 0) > 1;
    const cityKey = place.parentCity && getRegionNameKey(place.parentCity);
    const areaKey = [place.countyCode, cityKey, showsCounty].join("|");
    const areaIndex = areaIndexByKey.get(areaKey) ?? areas.push(createArea(place, showsCounty)) - 1;
    areaIndexByKey.set(areaKey, areaIndex);
    return areaIndex;
  });
  return { areas, areaIndexes };
}
