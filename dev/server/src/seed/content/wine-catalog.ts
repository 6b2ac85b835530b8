import { findWineTerms } from "@decivino/common";
import type { WineFields, WineSweetness } from "@decivino/validators";
import type { LocalizedText } from "./localized-text";
import type { WineTag } from "./venues/venue-profile";
import { CENTRAL_AND_EASTERN_PRODUCERS } from "./wines/central-and-eastern-producers";
import { CZECH_PRODUCERS } from "./wines/czech-producers";
import { FRENCH_PRODUCERS } from "./wines/french-producers";
import { POLISH_PRODUCERS } from "./wines/polish-producers";
import { SOUTHERN_EUROPEAN_PRODUCERS } from "./wines/southern-european-producers";
import { WINE_STYLES, type WineStyleName } from "./wines/styles";

const MIN_PREMIUM_EUROS_PER_100_ML = 10;

/** The other styles are dry. */
const SWEETNESS_BY_STYLE: Partial<Record<WineStyleName, WineSweetness>> = {
  offDryRiesling: "medium_dry",
  fruityRose: "medium_dry",
  solaris: "medium_dry",
  traminer: "medium_sweet",
  nobleSweet: "sweet",
  iceWine: "sweet",
  tawny: "sweet",
};

export type CatalogWine = {
  /** The name with the designation. */
  label: string;
  fields: Pick<
    WineFields,
    | "name"
    | "designation"
    | "producer"
    | "colour"
    | "sparkling"
    | "sweetness"
    | "country"
    | "region"
    | "tags"
  >;
  ageYears: number | null;
  eurosPer100Ml: number;
  descriptionParts: LocalizedText[];
  tags: WineTag[];
};

function splitLabel(label: string): Pick<WineFields, "name" | "designation"> {
  const match = findWineTerms(label).at(-1);
  const start =
    match?.term.kind === "designation" && match.end === label.length ? match.start : label.length;
  return { name: label.slice(0, start).replace(/,? $/, ""), designation: label.slice(start) };
}

export const WINE_CATALOG = [
  ...CZECH_PRODUCERS,
  ...POLISH_PRODUCERS,
  ...CENTRAL_AND_EASTERN_PRODUCERS,
  ...FRENCH_PRODUCERS,
  ...SOUTHERN_EUROPEAN_PRODUCERS,
].flatMap((producer) =>
  producer.wines.map(([label, styleName, ageYears, eurosPer100Ml, details]): CatalogWine => {
    const { colour, sparkling, tastingNote } = WINE_STYLES[styleName];
    const blend = details?.blend;
    const tags: WineTag[] = [producer.country, styleName, sparkling ? "sparkling" : colour];
    if (eurosPer100Ml >= MIN_PREMIUM_EUROS_PER_100_ML) tags.push("premium");
    return {
      label,
      fields: {
        ...splitLabel(label),
        producer: producer.name,
        colour,
        sparkling,
        sweetness: SWEETNESS_BY_STYLE[styleName] ?? "dry",
        country: producer.country,
        region: producer.region,
        tags: details?.tags ?? producer.tags ?? [],
      },
      ageYears,
      eurosPer100Ml,
      descriptionParts: [
        tastingNote,
        producer.originNote,
        ...(blend ? [{ en: blend, cs: blend, pl: blend }] : []),
      ],
      tags,
    };
  }),
);
