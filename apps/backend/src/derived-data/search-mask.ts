import { crc32 } from "node:zlib";

// Testing a wine's mask first spares the database four in five substring searches.

/** A JavaScript number holds this many bits exactly. */
const BIT_COUNT = 53;

/** The start of a word, or a term's character. A substring has no feature that its text lacks. */
const FEATURE_PATTERN = / [^ \p{Co}]{3}|\p{Co}/gu;

/** Returns a Bloom filter of a wine's search text, or the bits that a substring of it must set. */
export function calculateSearchMask(text: string): number {
  const bitIndexes = (text.match(FEATURE_PATTERN) ?? []).flatMap((feature) => {
    const hash = crc32(feature);
    return [hash % BIT_COUNT, (hash >>> 16) % BIT_COUNT];
  });
  return [...new Set(bitIndexes)].reduce((mask, bitIndex) => mask + 2 ** bitIndex, 0);
}
