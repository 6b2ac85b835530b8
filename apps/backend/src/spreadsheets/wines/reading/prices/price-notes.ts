import { getSingleValue, type SheetRow } from "../../../extraction/sheet";
import type { Entry } from "../entry";
import { findCurrency } from "../table/column-titles";
import { analyseText } from "../text-analysis";
import { parsePriceText } from "./price-text";
import { isGlassSize } from "./volume";

const MAX_NOTE_LENGTH = 200;
const PRICE_NOTE_PATTERN = /\b(?:cen[ay]|castky|prices?|preise?)\b/;
const SERVING_NOTE_PATTERN =
  /\b(?:served|poured|podavame|podavan[aey]|rozlevame|nalevame|podajemy|serwujemy|ausgeschenkt)\b/;
/** `125 ml is also available` is not the size of the listed prices. */
const ALTERNATIVE_PATTERN = /\b(?:also|request|available|take|rowniez|auch|anfrage)\b/;

/** Applies notes such as `Ceny za 1 dcl` and `All prices in EUR`. Notes that disagree give nothing. */
export function applyPriceNotes(rows: SheetRow[], entries: Entry[]): void {
  const notes = rows.flatMap(({ cells }) => {
    const text = getSingleValue(cells) ?? "";
    const { phrase } = analyseText(text.length > MAX_NOTE_LENGTH ? "" : text);
    const isNote =
      (PRICE_NOTE_PATTERN.test(phrase) || SERVING_NOTE_PATTERN.test(phrase)) &&
      !ALTERNATIVE_PATTERN.test(phrase);
    return isNote && parsePriceText(text).prices.length === 0 ? text : [];
  });
  const volumeMl = getSingleValue(
    notes.flatMap((note) =>
      parsePriceText(note)
        .sizes.filter(isGlassSize)
        .flatMap((size) => size.volumeMl ?? []),
    ),
  );
  const currency = getSingleValue(notes.flatMap((note) => findCurrency(note) ?? []));

  for (const offer of entries.flatMap(({ offers = [] }) => offers)) {
    offer.currency ??= currency;
    if (!volumeMl || offer.size.volumeMl) continue;
    const otherSizes =
      offer.candidateSizes?.filter((size) => size.volumeMl ?? !isGlassSize(size)) ?? [];
    if (isGlassSize(offer.size)) offer.size = { volumeMl };
    else if (!otherSizes.some(isGlassSize)) offer.candidateSizes = [{ volumeMl }, ...otherSizes];
  }
}
