import { wineFieldsSchema } from "@decivino/validators";
import { findCountry } from "../normalization/country";
import { createKeywordSet, normalizePhrase, splitWords } from "../normalization/keywords";
import { findHeadingStyle } from "../normalization/wine-style";

const SUBHEADINGS = createKeywordSet(`
  morava, moravia, morawy, cechy, bohemia, mikulovsko, znojemsko, slovacko, velkopavlovicko,
  malopolska, dolny slask, lubuskie, bordeaux, burgundy, burgundsko, burgundia, loire, rhone, alsace,
  mosel, wachau, rioja, tuscany, toskansko, toskania, piedmont, piemont, new world, old world,
  novy svet, nowy swiat, svet, zahranici, dry, off dry, semi dry, suche, sucha, polosuche, polosucha,
  polosladke, polosladka, wytrawne, polwytrawne, polslodkie`);

/** A subheading such as `Light & crisp` consists only of these. */
const TASTE_WORDS = createKeywordSet(`
  and, light, crisp, fresh, zesty, aromatic, fruity, juicy, soft, smooth, elegant, medium, full,
  bodied, rich, big, bold, spicy, oaked, dry, a, lehka, lehke, svezi, aromaticka, aromaticke, ovocna,
  ovocne, plna, plne, i, lekkie, swieze, rzeskie, aromatyczne, owocowe, pelne`);
/** Omits `château` and `domaine`, with which the names of wines also begin. */
const PRODUCER_WORDS = createKeywordSet("winery, vinarstvi, winnica, weingut");
const HEADING_WORDS = createKeywordSet(`
  wines, vina, wina, dessert, sweet, fortified, specials, dezertni, sladke, nabidka, doporucujeme,
  deserowe, slodkie, wzmacniane, oferta, polecamy`);

const NOTE_WORDS = createKeywordSet(`
  prices, vat, allergens, contain, updated, ceny, dph, alergeny, obsahuji, platnost, aktualizovano,
  zawieraja, aktualizacja`);

export function isSubheading(text: string): boolean {
  const words = splitWords(text);
  if (words.length > 0 && words.every((word) => TASTE_WORDS.has(word))) return true;
  return text
    .split(/[-–,/(]/, 2)
    .some((part) => findCountry(part) ?? SUBHEADINGS.has(normalizePhrase(part)));
}

function hasAnyWord(text: string, words: ReadonlySet<string>): boolean {
  return splitWords(text).some((word) => words.has(word));
}

export function isNote(text: string): boolean {
  return /^[*(]|[.!]$|^[^\p{L}\d]+$/u.test(text) || hasAnyWord(text, NOTE_WORDS);
}

export function hasTasteWord(text: string): boolean {
  return hasAnyWord(text, TASTE_WORDS);
}

export function hasHeadingWord(text: string): boolean {
  return hasAnyWord(text, HEADING_WORDS);
}

export function findProducerName(text: string): string | undefined {
  if (!hasAnyWord(text, PRODUCER_WORDS) || hasHeadingWord(text)) return undefined;
  return wineFieldsSchema.shape.producer.safeParse(text.replace(/:$/, "")).data;
}

export function isKnownHeading(text: string): boolean {
  return findHeadingStyle(text) !== undefined || isSubheading(text);
}
