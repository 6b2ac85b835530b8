import { findWineTerms } from "@decivino/common";
import { LIMITS } from "@decivino/validators";
import type { WineDetails } from "../entry";
import { parseAttributes } from "../infer-details";
import { SOLD_OUT_PATTERN, WINE_WORDS } from "../menu-words";
import { trimPunctuation } from "../prices/price-text";
import {
  analyseText,
  hasAnyWord,
  hasTerm,
  isAttributeText,
  isGenericName,
  isProducerText,
  isProse,
  ITEM_NUMBER_PATTERN,
  VINTAGE_PATTERN,
} from "../text-analysis";

/** Captures the separator. */
const SEGMENT_PATTERN = /( ?[\t|·•()] ?| [-–—/] ?|[-–—/] |[,;:] )/;
/** A strength other than zero, and the numbers of allergens. */
const NAME_NOISE_PATTERN =
  /(?<![\d.,])[1-9]\d?(?:[.,]\d\d?)? ?%(?: ?vol\.?)?|\bA ?\d{1,2}(?:, ?\d{1,2})*$|\bN\.?V\b\.?|\*/gu;
/** A further segment would make the name too long for a list. */
const MAX_COMPOSED_NAME_LENGTH = 70;

type Segment = { separator: string; text: string };

function splitSegments(line: string): Segment[] {
  const parts = ["", ...line.split(SEGMENT_PATTERN)];
  const segments: Segment[] = [];
  let separator = "";
  for (let index = 0; index < parts.length; index += 2) {
    separator += parts[index];
    const text = trimPunctuation(parts[index + 1] ?? "");
    if (text === "") continue;
    segments.push({ separator, text });
    separator = "";
  }
  return segments;
}

/** Splits `Pálava pozdní sběr suché` after the name. A capitalized `Reserva` or `Brut` stays in it. */
function splitTrailingAttributes(text: string): [name: string, attributes: string] {
  let nameEnd = text.length;
  for (const { term, start, end } of findWineTerms(text).reverse()) {
    const isAttribute =
      (term.kind === "sweetness" || term.kind === "designation") &&
      /\p{Ll}/u.test(text.charAt(start));
    if (!isAttribute || start === 0 || text.slice(end, nameEnd).trim() !== "") break;
    nameEnd = start;
  }
  return [text.slice(0, nameEnd).trim(), text.slice(nameEnd)];
}

/**
 * Divides the text of a menu's item among the fields of a wine. `isNameIncomplete` means that the
 * name continues on the second line, as in `Hrubeš ⏎ Hibernal · suché`.
 */
export function parseItemText(
  nameLine: string,
  detailLines: string[],
  isNameIncomplete: boolean,
): WineDetails {
  const vintageText = [nameLine, ...detailLines.filter((line) => !isProse(line))]
    .join(" ")
    .match(VINTAGE_PATTERN)?.[0];
  const cleanLine = (line: string): string =>
    line
      .replace(vintageText ?? "", "")
      .replace(ITEM_NUMBER_PATTERN, "")
      .replace(NAME_NOISE_PATTERN, "")
      .replace(/ {2,}/g, " ");
  const attributes: string[] = [];
  const remarks: string[] = [];
  let name = "";
  let producer: string | undefined;

  const nameSegments = splitSegments(cleanLine(nameLine)).filter(
    ({ text }) => !/^\d{1,3}$/.test(text),
  );
  for (const [index, { separator, text }] of nameSegments.entries()) {
    const isFirst = name === "";
    // `Bílé víno` and `Rioja` are names, but not the attributes in `Bílé: Pálava` or `Weingut Alfa, Baden`.
    const isLabel =
      /[:\t]/.test(nameSegments[index + 1]?.separator ?? "") && !hasAnyWord(text, WINE_WORDS);
    const isName =
      isFirst &&
      ((isGenericName(text) && !isLabel) ||
        (hasTerm(text, "region") && (!producer || hasTerm(text, "designation"))));
    // The next column completes `Ovocné víno`.
    const isQualifier =
      separator === "\t" && WINE_WORDS.has(analyseText(name).words.at(-1) ?? "") && !isProse(text);
    if (isAttributeText(text) && !isName) attributes.push(text);
    else if (!producer && isProducerText(text)) producer = text;
    else if (!isFirst && SOLD_OUT_PATTERN.test(analyseText(text).phrase)) continue;
    else if (isQualifier) name += ` ${text}`;
    else if (
      !isFirst &&
      (remarks.length > 0 ||
        /[()]/.test(separator) ||
        /^\p{Ll}/u.test(text) ||
        isProse(text) ||
        name.length + text.length > MAX_COMPOSED_NAME_LENGTH)
    )
      remarks.push(text);
    else {
      const [namePart, attributeText] = splitTrailingAttributes(text);
      name += isFirst ? namePart : `${/^ [-–—/] $/.test(separator) ? separator : ", "}${namePart}`;
      attributes.push(attributeText);
    }
  }

  const descriptionLines = detailLines.filter((line, index) => {
    const startsWithName =
      index === 0 &&
      (isNameIncomplete || name === "") &&
      analyseText(splitSegments(line)[0]?.text ?? "").lowerCaseWordCount === 0;
    if (isProse(line) && !startsWithName) {
      attributes.push(
        ...splitSegments(line)
          .slice(0, 2)
          .map(({ text }) => text)
          .filter(isAttributeText),
      );
      return true;
    }
    const texts = splitSegments(cleanLine(line)).map(({ text }) => text);
    attributes.push(...texts.filter(isAttributeText));
    const otherTexts = texts.filter((text) => !isAttributeText(text));
    if (!producer && otherTexts[0] && isProducerText(otherTexts[0])) producer = otherTexts.shift();
    else if (index === 0 && (isNameIncomplete || (name === "" && producer)))
      name = `${name} ${otherTexts.shift() ?? ""}`.trim();
    return otherTexts.length > 0;
  });

  // A line that starts in lower case continues the previous one.
  const description = [remarks.join(", "), ...descriptionLines]
    .join("\n")
    .replace(/\n(?=\p{Ll})|\t/gu, " ")
    .trim();
  return {
    ...parseAttributes(attributes.join(", ")),
    name: name || nameSegments[0]?.text || nameLine,
    producer: name === "" ? undefined : producer,
    vintage: vintageText === undefined ? undefined : parseInt(vintageText),
    description: description.slice(0, LIMITS.descriptionLength) || undefined,
  };
}
