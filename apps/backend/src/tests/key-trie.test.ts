import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  listCandidateKeys,
  MAX_COMPLETION_COUNT,
  selectBestCompletions,
} from "../gazetteer/key-completions";
import { buildKeyTrie, findPrefixRanges, findSingleEditRanges } from "../gazetteer/key-trie";

const ALPHABET = [" ", "1", "a", "b", "z"];

function createTextArbitrary(characters: string[]) {
  return fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 5 });
}

const textArbitrary = createTextArbitrary([...ALPHABET, "š"]);
const sortedKeysArbitrary = fc
  .array(createTextArbitrary(ALPHABET), { maxLength: 300, size: "max" })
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
        const ranges = findPrefixRanges(buildKeyTrie(keys), [[text]]);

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

  it("selects every equal key and the highest-weighted longer ones", () => {
    fc.assert(
      fc.property(sortedKeysArbitrary, textArbitrary, (keys, text) => {
        const trie = buildKeyTrie(keys);
        const weights = Float32Array.from(keys, (_key, index) => (index * 101) % 307);
        const completionsByNode = selectBestCompletions(trie, weights);
        const matchingIndexes = [...keys.keys()].filter((index) => keys[index].startsWith(text));
        const expectedIndexes = matchingIndexes
          .filter((index) => keys[index] !== text)
          .sort((left, right) => weights[right] - weights[left])
          .slice(0, MAX_COMPLETION_COUNT)
          .concat(matchingIndexes.filter((index) => keys[index] === text));

        const candidateIndexes = findPrefixRanges(trie, [[text]]).flatMap((range) =>
          listCandidateKeys(completionsByNode, range),
        );

        expect(candidateIndexes.toSorted()).toEqual(expectedIndexes.toSorted());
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
