import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { buildKeyTrie, findLiteralRanges, findSingleEditRanges } from "../gazetteer/key-trie";

const ALPHABET = ["a", "b", "c"];
const textArbitrary = fc.string({ unit: fc.constantFrom(...ALPHABET), minLength: 1, maxLength: 5 });
const sortedKeysArbitrary = fc
  .array(textArbitrary, { maxLength: 60, size: "max" })
  .map((keys) => keys.sort());

function listSingleEdits(text: string) {
  return Array.from({ length: text.length + 1 }, (_value, index) => {
    const [head, tail] = [text.slice(0, index), text.slice(index)];
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...ALPHABET.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  }).flat();
}

describe("key trie", () => {
  it("finds the same equal and longer keys as a linear scan", () => {
    fc.assert(
      fc.property(sortedKeysArbitrary, textArbitrary, (keys, text) => {
        const ranges = findLiteralRanges(buildKeyTrie(keys), text);

        expect(ranges.flatMap(({ start, exactEnd }) => keys.slice(start, exactEnd))).toEqual(
          keys.filter((key) => key === text),
        );
        expect(ranges.flatMap(({ start, end }) => keys.slice(start, end))).toEqual(
          keys.filter((key) => key.startsWith(text)),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it("finds each key within one edit exactly once", () => {
    fc.assert(
      fc.property(sortedKeysArbitrary, textArbitrary, (keys, text) => {
        const ranges = findSingleEditRanges(buildKeyTrie(keys), text);
        const edits = new Set(listSingleEdits(text));

        expect(ranges.flatMap(({ start, exactEnd }) => keys.slice(start, exactEnd)).sort()).toEqual(
          keys.filter((key) => edits.has(key)),
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
