import type { Currency } from "@decivino/validators";
import { getSingleValue, type SheetRow } from "../extraction/sheet";
import type { ImportReport } from "../import-report";
import { findCurrencyText, parseCurrency } from "../normalization/price";
import {
  findVolumeText,
  isBottleVolume,
  normalizeVolumeText,
  parseVolume,
} from "../normalization/volume";
import type { ListedPour } from "./row-pours";

const MAX_NOTE_LENGTH = 200;
/** Each captures the words after its preposition. `125 ml on request` matches neither. */
const VOLUME_NOTE_PATTERN = /\b(?:cen[ay]|prices?)\b[^,.;]*? (?:za|per) ((?:[a-z]+ )?\d.*)/;
const CURRENCY_NOTE_PATTERN = /\b(?:cen[ay]|prices?)\b[^,.;]*? (?:v|w|in) (\S+)/;

type PriceDefaults = { glassMl?: number; currency?: Currency };

function listNoteValues<Value>(
  rows: SheetRow[],
  report: ImportReport,
  parseNote: (normalizedText: string) => Value | undefined,
): Value[] {
  const values = rows.flatMap((row) => {
    const title = getSingleValue(row.cells);
    if (!title || title.length > MAX_NOTE_LENGTH) return [];
    const column = { index: row.cells.indexOf(title), title };
    return report.parseCell(row, column, (text) => parseNote(normalizeVolumeText(text))) ?? [];
  });
  return [...new Set(values)];
}

/** Reads notes such as `Ceny za 1 dcl` and `All prices in EUR`. Notes that disagree give nothing. */
export function findPriceDefaults(rows: SheetRow[], report: ImportReport): PriceDefaults {
  const volumes = listNoteValues(rows, report, (note) => {
    const volumeText = findVolumeText(VOLUME_NOTE_PATTERN.exec(note)?.[1] ?? "");
    return volumeText ? parseVolume(volumeText) : undefined;
  });
  const currencies = listNoteValues(rows, report, (note) => {
    const currencyText = findCurrencyText(CURRENCY_NOTE_PATTERN.exec(note)?.[1] ?? "");
    return currencyText ? parseCurrency(currencyText) : undefined;
  });
  return {
    glassMl: volumes.length === 1 && !volumes.some(isBottleVolume) ? volumes[0] : undefined,
    currency: currencies.length === 1 ? currencies[0] : undefined,
  };
}

/** What a cell or a column title states takes precedence over a note. */
export function applyPriceDefaults(pour: ListedPour, defaults: PriceDefaults): ListedPour {
  const { glassMl = defaults.glassMl, currencies } = pour;
  const defaultCurrencies = defaults.currency ? [defaults.currency] : [];
  return { ...pour, glassMl, currencies: currencies.length > 0 ? currencies : defaultCurrencies };
}
