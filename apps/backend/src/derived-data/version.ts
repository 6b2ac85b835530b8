/**
 * A fingerprint of each version's output, oldest first. When `derived-data.test.ts` reports a new
 * one, append it; never edit or remove a released one.
 */
export const OUTPUT_FINGERPRINTS = ["c0344f1e"];

/** Stored with each row. A row with another version is rebuilt. */
export const DERIVED_DATA_VERSION = OUTPUT_FINGERPRINTS.length;
