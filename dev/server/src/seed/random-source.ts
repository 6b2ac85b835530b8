import { hash } from "node:crypto";

export type RandomSource = {
  /** Returns a number in [min, max). */
  nextFloat: (min: number, max: number) => number;
  /** Returns an integer in [min, max]. */
  nextInteger: (min: number, max: number) => number;
  nextBoolean: (probability: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** An item comes first with a probability proportional to its weight. */
  shuffleItems: <Item>(items: readonly Item[], getWeight?: (item: Item) => number) => Item[];
};

/** Returns the item at `index` modulo the array's length. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`items has no element at index ${index}`);
  return item;
}

/** Equal seeds yield equal sequences. */
export function createRandomSource(seed: string): RandomSource {
  let callCount = 0;
  const nextFloat = (min: number, max: number): number =>
    min + (hash("sha1", `${seed}:${callCount++}`, "buffer").readUInt32BE() / 2 ** 32) * (max - min);
  const nextInteger = (min: number, max: number): number => Math.floor(nextFloat(min, max + 1));

  return {
    nextFloat,
    nextInteger,
    nextBoolean: (probability) => nextFloat(0, 1) < probability,
    pickItem: (items) => getCyclicItem(items, nextInteger(0, items.length - 1)),
    shuffleItems: (items, getWeight = () => 1) =>
      items
        .map((item) => ({ item, sortKey: -Math.log(nextFloat(0, 1)) / getWeight(item) }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}
