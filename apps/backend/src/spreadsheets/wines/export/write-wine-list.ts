import { formatAmount, formatWineCountry } from "@decivino/common";
import { SERVER_RESOURCES } from "@decivino/locales/server";
import type { Language, WineFields } from "@decivino/validators";
import Papa from "papaparse";
import { ESCAPED_TEXT_PATTERN } from "../../normalization/text";

/** Without it, Excel reads UTF-8 as the Windows code page. */
const BYTE_ORDER_MARK = "\ufeff";

/** `id` is set only for a wine that the other columns do not identify. */
type ExportedWine = WineFields & { id?: string };

/** Returns CSV with the titles, list separator and decimal separator of Excel in `language`. */
export function writeWineList(wines: readonly ExportedWine[], language: Language): string {
  const { spreadsheet, vocabulary } = SERVER_RESOURCES[language].translation;
  const { column } = spreadsheet;
  const pourCount = 1 + Math.max(0, ...wines.map(({ extraPours }) => extraPours.length));
  const pourIndexes = Array.from({ length: pourCount }, (_, index) => index);
  const hasIdColumn = wines.some(({ id }) => id);

  const titles = [
    column.name,
    column.producer,
    column.vintage,
    column.colour,
    column.sparkling,
    ...pourIndexes.flatMap((index) => {
      const suffix = index === 0 ? "" : ` ${index + 1}`;
      return [`${column.glass}${suffix} (ml)`, `${column.price}${suffix}`];
    }),
    column.currency,
    column.description,
    column.designation,
    column.sweetness,
    column.country,
    column.region,
    column.tags,
    ...(hasIdColumn ? [column.id] : []),
  ];
  const rows = wines.map((wine) => [
    wine.name,
    wine.producer,
    wine.vintage ?? vocabulary.nonVintage,
    vocabulary.colour[wine.colour],
    wine.sparkling ? spreadsheet.yes : spreadsheet.no,
    ...pourIndexes.flatMap((index) => {
      const pour = [wine, ...wine.extraPours][index];
      return pour ? [pour.glassMl, formatAmount(pour.priceMinor, language)] : ["", ""];
    }),
    wine.currency,
    wine.description,
    wine.designation,
    wine.sweetness && vocabulary.sweetness[wine.sweetness],
    wine.country && formatWineCountry(wine.country, language),
    wine.region,
    wine.tags.map((tag) => vocabulary.tag[tag]).join(", "),
    ...(hasIdColumn ? [wine.id ?? ""] : []),
  ]);

  const csv = Papa.unparse([titles, ...rows], {
    delimiter: language === "en" ? "," : ";",
    escapeFormulae: ESCAPED_TEXT_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
