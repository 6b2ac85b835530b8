/** Values in order of significance. */
export type SortKey = readonly (string | number)[];

export function compareSortKeys(left: SortKey, right: SortKey): number {
  const index = left.findIndex((value, valueIndex) => value !== right[valueIndex]);
  if (index === -1) return 0;
  return (left[index] ?? 0) < (right[index] ?? 0) ? -1 : 1;
}
