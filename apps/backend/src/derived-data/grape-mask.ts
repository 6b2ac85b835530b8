/** Returns the decimal text of the `bigint` that has one bit set for each grape variety. */
export function encodeGrapeMask(varietyIndexes: number[]): string {
  return String(varietyIndexes.reduce((mask, index) => mask | (1n << BigInt(index)), 0n));
}
