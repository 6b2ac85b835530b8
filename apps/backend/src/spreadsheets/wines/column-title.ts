import {
  createKeywordMap,
  MAX_LABEL_LENGTH,
  normalizeColumnTitle,
  normalizePhrase,
  splitWords,
} from "../normalization/keywords";
import { findCurrencyText } from "../normalization/price";
import {
  convertToMl,
  findVolumeText,
  isBottleVolume,
  normalizeVolumeText,
  VOLUME_UNIT_BY_KEYWORD,
  type VolumeUnit,
} from "../normalization/volume";

/** A column of notes is not a description, because its text may not be meant for guests. */
const TITLES_BY_ROLE = {
  name: `name, wine name, name of wine, nazev, nazev vina, jmeno, jmeno vina, nazwa, nazwa wina,
    product name, item name, nazev polozky, nazev produktu, nazev zbozi, nazwa produktu, nazwa towaru`,
  wine: "wine, wines, vino, vina, wino, wina",
  product: "product, item, label, title, produkt, polozka, zbozi, pozycja, towar, etykieta",
  grape: "grape, grapes, variety, grape variety, varietal, odruda, szczep, odmiana",
  producer: `producer, winery, winemaker, estate, domaine, maker, vinarstvi, vinar, vyrobce,
    producent, winnica, winiarnia, winiarz, wytworca, producer name, nazev vinarstvi, nazwa producenta`,
  vintage: "vintage, year, vintage year, rocnik, roc, rok, rok sklizne, rocznik, rok zbioru",
  colour: "colour, color, wine colour, wine color, barva, barva vina, kolor, kolor wina, barwa",
  category: `type, wine type, style, category, kind, section, druh, druh vina, typ, typ vina, styl,
    kategorie, skupina, rodzaj, rodzaj wina, typ wina, kategoria`,
  sparkling: `sparkling, sparkling wine, is sparkling, bubbles, fizz, sumive, sumive vino, perlive,
    sekt, bublinky, musujace, wino musujace, babelki`,
  quantity: "quantity, amount, mnozstvi, ilosc",
  currency: "currency, mena, waluta",
  description: `description, tasting notes, tasting note, popis, popis vina, popisek,
    charakteristika, degustacni poznamky, opis, opis wina, charakterystyka, nuty smakowe`,
  active: "active, available, aktivni, v nabidce, dostupne, aktywne, aktywny, dostepne, w ofercie",
  id: "decivino id, id decivino",
};
const ROLE_BY_TITLE = createKeywordMap(TITLES_BY_ROLE);

/** Any other word, such as `cost`, `nákupní` or `netto`, means that guests do not pay this price. */
const MEANING_BY_POUR_WORD = createKeywordMap({
  price: "price, prices, cena, ceny",
  volume: "volume, size, measure, objem, mira, velikost, pojemnosc, objetosc, wielkosc, miara",
  glass: `glass, gls, btg, pour, serving, sklenka, sklenku, sklenky, sklence, sklenicka, sklenicku,
    sklenicky, sklenicce, sklenice, sklenici, sklo, rozlev, rozlevane, porce, porci, kieliszek,
    kieliszka, kieliszki, lampka, lampke, lampki, porcja, porcje, porcji`,
  carafe: "carafe, karafa, karafu, dzban, dzbanek, karafka, karafke, karafki",
  bottle: "bottle, btl, lahev, lahve, lahvi, butelka, butelke, butelki, but",
  filler: `per, by, the, of, in, a, wine, selling, sale, retail, incl, inc, vat, small, medium, large,
    standard, extra, taster, taste, tasting, za, na, po, v, w, s, z, vina, wina, prodejni, vc, vcetne,
    dph, mala, velka, degustace, degustacni, brutto, sprzedazy, maly, duzy, degustacja`,
});

export type ColumnRole =
  | keyof typeof TITLES_BY_ROLE
  | "price"
  | "volume"
  /** A bare `Glass`: a price or a volume, depending on the other columns. */
  | "glass"
  | "bottle";

export type ColumnMapping = {
  role: ColumnRole;
  /** The title names a glass, so a large volume in this column is not a bottle. */
  isGlass?: boolean;
  /** The pour that a price column is for. */
  volumeMl?: number;
  unit?: VolumeUnit;
  currencyText?: string;
  /** The sizes of a column that has several prices in each cell: `0,1 l / 0,75 l`. */
  sizes?: ColumnMapping[];
};

export function isContainerWord(word: string): boolean {
  const meaning = MEANING_BY_POUR_WORD.get(normalizePhrase(word));
  return meaning === "glass" || meaning === "carafe" || meaning === "bottle";
}

function findVolumeUnit(words: string[]): VolumeUnit | undefined {
  return words.flatMap((word) => VOLUME_UNIT_BY_KEYWORD.get(word) ?? [])[0];
}

/** `1/8 l (125 ml)` names one size twice. */
function omitRepeatedVolume(text: string, volumeMl: number | undefined): string {
  const volumeText = findVolumeText(text);
  return volumeText && convertToMl(volumeText) === volumeMl ? text.replace(volumeText, " ") : text;
}

function classifyPourTitle(title: string): ColumnMapping | undefined {
  const currencyText = findCurrencyText(title);
  const volumeText = findVolumeText(title) ?? /\b0[.,]\d+|\b\d{2,3}\b/.exec(title)?.[0];
  const volumeMl = volumeText ? convertToMl(volumeText) : undefined;
  if (typeof volumeMl === "string") return undefined;

  const label = title.replace(volumeText ?? "", " ").replace(currencyText ?? "", " ");
  const words = splitWords(omitRepeatedVolume(label, volumeMl));
  // `95 Kč` is a price, not the title of a 95 ml pour.
  if (currencyText && volumeText && !findVolumeText(title) && words.length === 0) return undefined;
  const unit = findVolumeUnit(words);
  const meanings = new Set(
    words
      .filter((word) => !VOLUME_UNIT_BY_KEYWORD.has(word) && !/^\d$/.test(word))
      .map((word) => MEANING_BY_POUR_WORD.get(word)),
  );
  if (meanings.has(undefined)) return undefined;
  if (meanings.has("bottle") || isBottleVolume(volumeMl ?? 0)) return { role: "bottle" };

  const isGlass = meanings.has("glass");
  if (!volumeMl && meanings.has("carafe")) return undefined;
  if (volumeMl || currencyText || meanings.has("price")) {
    if (!volumeMl && unit === "l") return { role: "bottle" };
    // Czech lists give prices per decilitre as `Kč/dcl`.
    return {
      role: "price",
      isGlass,
      currencyText,
      volumeMl: volumeMl ?? (unit === "dl" ? 100 : undefined),
    };
  }
  if (unit || meanings.has("volume")) return { role: "volume", isGlass, unit };
  return isGlass ? { role: "glass", isGlass } : undefined;
}

/** Classifies each size in text such as `100/150 ml` or `Glass / Bottle`, in a title or a cell. */
export function classifyCombinedSizes(
  text: string,
  defaultUnit?: VolumeUnit,
): ColumnMapping[] | undefined {
  if (!text.includes("/") || text.length > MAX_LABEL_LENGTH) return undefined;
  const normalizedText = normalizeVolumeText(text, defaultUnit);
  if (!normalizedText.includes("/")) return undefined;
  const unit = findVolumeText(normalizedText)?.replace(/^[\d., ]+/, "") ?? defaultUnit ?? "";
  const parts = normalizedText.split(/ ?\/ ?/).map((part) => part.replace(/\d$/, `$& ${unit}`));
  const sizes = parts.flatMap((part) => classifyPourTitle(part) ?? []);
  if (sizes.length < parts.length || sizes[0]?.role === "bottle") return undefined;

  const pours = sizes.filter(({ role }) => role !== "bottle");
  const volumes = new Set(pours.map(({ volumeMl }) => volumeMl));
  // A size without a volume is a pour only as in `Glass / Bottle`; `Glass / 150 ml` is one title.
  if (volumes.has(undefined)) return pours.length === 1 && pours[0]?.isGlass ? sizes : undefined;
  // `1 dcl / 100 ml` names one size twice.
  return volumes.size < pours.length ? sizes.slice(0, 1) : sizes;
}

export function classifyWineColumnTitle(title: string): ColumnMapping | undefined {
  if (title === "" || title.length > MAX_LABEL_LENGTH) return undefined;
  const normalizedTitle = normalizeVolumeText(title.replace(/(?<=\p{Ll}{2})(?=\p{Lu})|_/gu, " "));
  const role = ROLE_BY_TITLE.get(normalizeColumnTitle(normalizedTitle));
  if (role === "quantity") return { role, unit: findVolumeUnit(splitWords(normalizedTitle)) };
  if (role) return { role };

  const sizes = classifyCombinedSizes(normalizedTitle);
  if (!sizes) return classifyPourTitle(normalizedTitle);
  return { ...sizes[0], role: "price", currencyText: findCurrencyText(normalizedTitle), sizes };
}
