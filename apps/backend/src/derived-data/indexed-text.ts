const MAX_INDEXED_TEXT_LENGTH = 500;

/** Normalization can expand one character to 18, and a B-tree entry holds about 2,700 bytes. */
export function truncateIndexedText(text: string): string {
  if (text.length <= MAX_INDEXED_TEXT_LENGTH) return text;
  return [...text].slice(0, MAX_INDEXED_TEXT_LENGTH).join("");
}
