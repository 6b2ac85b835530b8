import { memoizeFunction, normalizeSearchText, normalizeTimeText } from "@decivino/common";
import type { OpeningInterval } from "@decivino/validators";
import { createKeywordSet } from "../normalization/keywords";
import { CellError } from "./import-error";

const MIDNIGHT = "00:00";
const CLOSED_KEYWORDS = createKeywordSet(
  "closed, zavreno, zaviraci den, nieczynne, zamkniete, -, x",
);
const ALL_DAY_KEYWORDS = createKeywordSet(`
  24h, 24 h, 24/7, 24 hours, 24 hodin, nonstop, non-stop, non stop, calodobowo, cala dobe`);

function createHoursError(): CellError {
  return new CellError(
    "invalid_value",
    'hours must be "closed" or ranges such as "11-14, 17:30-1:00"',
  );
}

function parseTime(text: string): string {
  const time = normalizeTimeText(text);
  if (time === undefined) throw createHoursError();
  return time;
}

function parseRange(text: string): Pick<OpeningInterval, "opens" | "closes"> {
  const [opens, closes, ...rest] = text.replace(/^(?:od|from) /, "").split(/ ?- ?| (?:do|to) /);
  if (!opens || !closes || rest.length > 0) throw createHoursError();
  if (opens.endsWith("m") !== closes.endsWith("m")) {
    throw new CellError("invalid_value", "am or pm must follow both times of a range, or neither");
  }
  return { opens: parseTime(opens), closes: parseTime(closes) };
}

/** Parses one weekday's cell, such as `11-14, 17.30–1:00` or `zavřeno`. */
export const parseDayHours = memoizeFunction((text: string, weekday: number): OpeningInterval[] => {
  const normalizedText = normalizeSearchText(text.replace(/[,;]? ?\n/g, ","));
  const closed = CLOSED_KEYWORDS.has(normalizedText);
  if (closed || ALL_DAY_KEYWORDS.has(normalizedText)) {
    return [{ weekday, opens: MIDNIGHT, closes: MIDNIGHT, closed }];
  }
  return normalizedText
    .split(/ ?[,;/&] ?| (?:a|i|and) /)
    .map((range) => ({ weekday, ...parseRange(range), closed }));
});
