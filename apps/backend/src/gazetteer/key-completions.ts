import { getKeyRange, type KeyRange, type KeyTrie } from "./key-trie";

/** For each node with too many completions, the key indexes of the highest-weighted ones. */
export type CompletionsByNode = Map<number, number[]>;

/** Exceeds the result limit because one place may have several keys in a range. */
export const MAX_COMPLETION_COUNT = 24;

function listIndexes(start: number, end: number): number[] {
  const indexes: number[] = [];
  for (let index = start; index < end; index++) indexes.push(index);
  return indexes;
}

export function selectBestCompletions(trie: KeyTrie, weights: Float32Array): CompletionsByNode {
  const completionsByNode: CompletionsByNode = new Map();
  for (const node of trie.keyStarts.keys()) {
    const { exactEnd, end } = getKeyRange(trie, node);
    if (end - exactEnd <= MAX_COMPLETION_COUNT) continue;
    const rankedIndexes = listIndexes(exactEnd, end).sort(
      (left, right) => (weights[right] ?? 0) - (weights[left] ?? 0),
    );
    completionsByNode.set(node, rankedIndexes.slice(0, MAX_COMPLETION_COUNT));
  }
  return completionsByNode;
}

/** Returns the key indexes of the best completions in `range`, then those of its exact matches. */
export function listCandidateKeys(completionsByNode: CompletionsByNode, range: KeyRange): number[] {
  const { node, start, exactEnd, end } = range;
  const exactKeys = listIndexes(start, exactEnd);
  if (exactEnd === end) return exactKeys;
  return (completionsByNode.get(node) ?? listIndexes(exactEnd, end)).concat(exactKeys);
}
