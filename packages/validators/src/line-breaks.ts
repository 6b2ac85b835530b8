import { LIMITS } from "./limits";

const MIN_CHARACTERS_PER_LINE_BREAK = 40;

/**
 * Bounds the height of a text whose length limit is `maxLength`. Consecutive blank lines become
 * one, and each line break beyond the allowance becomes a space. The text schemas apply it, and so
 * does each view, for text that an earlier release stored.
 */
export function limitLineBreaks(
  text: string,
  maxLength: number = LIMITS.descriptionLength,
): string {
  const lines = text
    .split(/[\n\u2028\u2029]/)
    .filter((line, index, allLines) => line.trim() !== "" || allLines[index - 1]?.trim() !== "");
  const excessLines = lines.splice(Math.floor(maxLength / MIN_CHARACTERS_PER_LINE_BREAK));
  if (excessLines.length > 0) lines.push(excessLines.filter((line) => line !== "").join(" "));
  return lines.join("\n");
}
