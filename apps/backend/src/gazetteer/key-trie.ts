/**
 * A trie of ASCII keys in typed arrays. Nodes are numbered in pre-order, so the first child of a
 * node follows it, and the sorted keys below a node form one range.
 */
export type KeyTrie = {
  characterCodes: Uint8Array;
  /** For each node, the first node after its subtree. */
  subtreeEnds: Uint32Array;
  /** For each node, the index of the first key in its subtree; then the key count. */
  firstKeyIndexes: Uint32Array;
};

/** Keys in [start, exactEnd) equal the path of a node; those in [exactEnd, end) extend it. */
export type KeyRange = { start: number; exactEnd: number; end: number };

const ROOT_NODE = 0;
const MISSING_NODE = -1;

export function buildKeyTrie(sortedKeys: readonly string[]): KeyTrie {
  const characterCodes = [0];
  const subtreeEnds = [0];
  const firstKeyIndexes = [0];
  const openNodes = [ROOT_NODE];

  sortedKeys.forEach((key, keyIndex) => {
    const previousKey = sortedKeys[keyIndex - 1] ?? "";
    let depth = 0;
    while (depth < key.length && key[depth] === previousKey[depth]) depth++;
    for (const node of openNodes.splice(depth + 1)) subtreeEnds[node] = characterCodes.length;
    for (; depth < key.length; depth++) {
      openNodes.push(characterCodes.length);
      characterCodes.push(key.charCodeAt(depth));
      subtreeEnds.push(0);
      firstKeyIndexes.push(keyIndex);
    }
  });
  for (const node of openNodes) subtreeEnds[node] = characterCodes.length;
  firstKeyIndexes.push(sortedKeys.length);

  return {
    characterCodes: Uint8Array.from(characterCodes),
    subtreeEnds: Uint32Array.from(subtreeEnds),
    firstKeyIndexes: Uint32Array.from(firstKeyIndexes),
  };
}

function getSubtreeEnd(trie: KeyTrie, node: number): number {
  return trie.subtreeEnds[node] ?? 0;
}

/** Follows `text` from `offset` to its end, starting at `startNode`. */
function findDescendant(trie: KeyTrie, startNode: number, text: string, offset: number): number {
  let node = startNode;
  for (let index = offset; index < text.length; index++) {
    const characterCode = text.charCodeAt(index);
    const end = getSubtreeEnd(trie, node);
    node++;
    while (node < end && trie.characterCodes[node] !== characterCode) {
      node = getSubtreeEnd(trie, node);
    }
    if (node >= end) return MISSING_NODE;
  }
  return node;
}

function getKeyRanges(trie: KeyTrie, nodes: number[]): KeyRange[] {
  return nodes
    .filter((node, index) => node !== MISSING_NODE && nodes.indexOf(node) === index)
    .map((node) => ({
      start: trie.firstKeyIndexes[node] ?? 0,
      exactEnd: trie.firstKeyIndexes[node + 1] ?? 0,
      end: trie.firstKeyIndexes[getSubtreeEnd(trie, node)] ?? 0,
    }));
}

/** Returns the range of the keys that start with `text`, if there are any. */
export function findLiteralRanges(trie: KeyTrie, text: string): KeyRange[] {
  return getKeyRanges(trie, [findDescendant(trie, ROOT_NODE, text, 0)]);
}

/** Returns a range for each deletion, transposition, insertion or substitution in `text`. */
export function findSingleEditRanges(trie: KeyTrie, text: string): KeyRange[] {
  const matchedNodes: number[] = [];
  let node = ROOT_NODE;
  for (let offset = 0; offset <= text.length && node !== MISSING_NODE; offset++) {
    const transposedText = text.charAt(offset + 1) + text.charAt(offset) + text.slice(offset + 2);
    matchedNodes.push(
      findDescendant(trie, node, text, offset + 1),
      findDescendant(trie, node, transposedText, 0),
    );
    const end = getSubtreeEnd(trie, node);
    for (let child = node + 1; child < end; child = getSubtreeEnd(trie, child)) {
      matchedNodes.push(
        findDescendant(trie, child, text, offset),
        findDescendant(trie, child, text, offset + 1),
      );
    }
    node = findDescendant(trie, node, text.charAt(offset), 0);
  }
  return getKeyRanges(trie, matchedNodes);
}
