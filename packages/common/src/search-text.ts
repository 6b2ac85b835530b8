import { normalizeUnicode } from "@decivino/validators";

/** Lower-case letters that Unicode decomposition does not reduce to ASCII. */
const ASCII_BY_LETTER: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ð: "d",
  ı: "i",
  ħ: "h",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(ASCII_BY_LETTER).join("")}]`, "g");

/** Folds case, diacritics, typographic quotes and dashes, and white space, so that equivalent spellings compare equal. */
export function normalizeSearchText(text: string): string {
  const asciiPunctuatedText = text
    .replace(/[‘’‚ʼ´`]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[‐-―]/g, "-");
  return normalizeUnicode(asciiPunctuatedText, "NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\u00ad\u200b]/g, "")
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => ASCII_BY_LETTER[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}
