import { crc32 } from "node:zlib";

/**
 * Bloom filters of a wine's search text, or the bits that a substring of it must set. A search tests
 * the venue's mask, then the wine's, and only then the text.
 */
export type SearchMasks = {
  /** A `bigint` literal. */
  searchMask: string;
  /** A `bit(1024)` literal. A trigger stores the union of the active wines' masks with their venue. */
  venueMask: string;
};

const WINE_BIT_COUNT = 63;
const VENUE_BIT_COUNT = 1024;

/** A word's start, a shorter word, or a term's character. A substring has none that its text lacks. */
const FEATURE_PATTERN = / [^ \p{Co}]{4}| [^ \p{Co}]+(?= )|\p{Co}/gu;

export function calculateSearchMasks(text: string): SearchMasks {
  const hashes = (text.match(FEATURE_PATTERN) ?? []).flatMap((feature) => {
    const hash = crc32(feature);
    return [hash, hash >>> 10, hash >>> 20];
  });
  const calculateMask = (bitCount: number): bigint =>
    hashes.reduce((mask, hash) => mask | (1n << BigInt(hash % bitCount)), 0n);
  const venueDigits = calculateMask(VENUE_BIT_COUNT).toString(16);
  return {
    searchMask: calculateMask(WINE_BIT_COUNT).toString(),
    venueMask: `x${venueDigits.padStart(VENUE_BIT_COUNT / 4, "0")}`,
  };
}
