import type { Wine } from "@decivino/validators";
import type { LocalizedText } from "./localized-text";
import type { WineTag } from "./venues/venue-profile";
import { CENTRAL_AND_EASTERN_PRODUCERS } from "./wines/central-and-eastern-producers";
import { CZECH_PRODUCERS } from "./wines/czech-producers";
import { FRENCH_PRODUCERS } from "./wines/french-producers";
import { POLISH_PRODUCERS } from "./wines/polish-producers";
import { SOUTHERN_EUROPEAN_PRODUCERS } from "./wines/southern-european-producers";
import { WINE_STYLES } from "./wines/styles";

const MIN_PREMIUM_EUROS_PER_100_ML = 10;

export type CatalogWine = Pick<Wine, "name" | "producer" | "colour" | "sparkling"> & {
  ageYears: number | null;
  eurosPer100Ml: number;
  descriptionParts: LocalizedText[];
  tags: WineTag[];
};

export const WINE_CATALOG = [
  ...CZECH_PRODUCERS,
  ...POLISH_PRODUCERS,
  ...CENTRAL_AND_EASTERN_PRODUCERS,
  ...FRENCH_PRODUCERS,
  ...SOUTHERN_EUROPEAN_PRODUCERS,
].flatMap((producer) =>
  producer.wines.map(([name, styleName, ageYears, eurosPer100Ml]): CatalogWine => {
    const { colour, sparkling, tastingNote } = WINE_STYLES[styleName];
    const tags: WineTag[] = [producer.country, styleName, sparkling ? "sparkling" : colour];
    if (eurosPer100Ml >= MIN_PREMIUM_EUROS_PER_100_ML) tags.push("premium");
    return {
      name,
      producer: producer.name,
      colour,
      sparkling,
      ageYears,
      eurosPer100Ml,
      descriptionParts: [tastingNote, producer.originNote],
      tags,
    };
  }),
);
