/**
 * A trie of lower-case ASCII keys in typed arrays. Nodes are numbered breadth first, so the children
 * of a node share a cache line. The sorted keys below a node form one range.
 */
export type KeyTrie = {
  characterCodes: Uint8Array;
  /** For each node, its first child; then the node count. */
  firstChildNodes: Uint32Array;
  /** Bit 0 is set when the node has a child for "a", bit 1 for "b", and so on. */
  childLetterMasks: Int32Array;
  keyStarts: Uint32Array;
  keyEnds: Uint32Array;
};

/** Keys in [start, exactEnd) equal the path of `node`; those in [exactEnd, end) extend it. */
export type KeyRange = { node: number; start: number; exactEnd: number; end: number };

const ROOT_NODE = 0;
const MISSING_NODE = -1;
const FIRST_LETTER_CODE = "a".charCodeAt(0);

export function buildKeyTrie(sortedKeys: readonly string[]): KeyTrie {
  const nodes = [{ characterCode: 0, depth: 0, start: 0, end: sortedKeys.length }];
  const firstChildNodes: number[] = [];
  const childLetterMasks: number[] = [];
  // The loop also visits the nodes that it appends.
  for (const { depth, start, end } of nodes) {
    firstChildNodes.push(nodes.length);
    let letterMask = 0;
    let child: (typeof nodes)[number] | undefined;
    for (let keyIndex = start; keyIndex < end; keyIndex++) {
      const characterCode = sortedKeys[keyIndex]?.charCodeAt(depth);
      if (!characterCode) continue;
      if (child?.characterCode !== characterCode) {
        child = { characterCode, depth: depth + 1, start: keyIndex, end: keyIndex };
        nodes.push(child);
        if (characterCode >= FIRST_LETTER_CODE)
          letterMask |= 1 << (characterCode - FIRST_LETTER_CODE);
      }
      child.end++;
    }
    childLetterMasks.push(letterMask);
  }
  firstChildNodes.push(nodes.length);

  return {
    characterCodes: Uint8Array.from(nodes, (node) => node.characterCode),
    firstChildNodes: Uint32Array.from(firstChildNodes),
    childLetterMasks: Int32Array.from(childLetterMasks),
    keyStarts: Uint32Array.from(nodes, (node) => node.start),
    keyEnds: Uint32Array.from(nodes, (node) => node.end),
  };
}

/** The children of `node` end at the first child of `node + 1`. */
function getFirstChild(trie: KeyTrie, node: number): number {
  return trie.firstChildNodes[node] ?? 0;
}

function countSetBits(mask: number): number {
  const pairCounts = mask - ((mask >> 1) & 0x55555555);
  const nibbleCounts = (pairCounts & 0x33333333) + ((pairCounts >> 2) & 0x33333333);
  return Math.imul((nibbleCounts + (nibbleCounts >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

function findChild(trie: KeyTrie, node: number, characterCode: number): number {
  if (characterCode >= FIRST_LETTER_CODE) {
    // Bit 31 is never set, and stands for every character outside ASCII.
    const bitIndex = Math.min(characterCode - FIRST_LETTER_CODE, 31);
    const remainingMask = (trie.childLetterMasks[node] ?? 0) >> bitIndex;
    if ((remainingMask & 1) === 0) return MISSING_NODE;
    return getFirstChild(trie, node + 1) - countSetBits(remainingMask);
  }

  const end = getFirstChild(trie, node + 1);
  for (let child = getFirstChild(trie, node); child < end; child++) {
    const childCode = trie.characterCodes[child] ?? 0;
    if (childCode >= characterCode) return childCode === characterCode ? child : MISSING_NODE;
  }
  return MISSING_NODE;
}

/** Follows `codes` from `offset` to the end, starting at `startNode`. */
function findDescendant(trie: KeyTrie, startNode: number, codes: number[], offset: number): number {
  let node = startNode;
  for (let index = offset; index < codes.length && node !== MISSING_NODE; index++) {
    node = findChild(trie, node, codes[index] ?? 0);
  }
  return node;
}

/** V8 has several string representations, which makes `charCodeAt` slow in the inner loop. */
function listCharacterCodes(text: string): number[] {
  return text.split("").map((character) => character.charCodeAt(0));
}

export function getKeyRange(trie: KeyTrie, node: number): KeyRange {
  const end = trie.keyEnds[node] ?? 0;
  const firstChild = getFirstChild(trie, node);
  const isLeaf = firstChild === getFirstChild(trie, node + 1);
  const exactEnd = isLeaf ? end : (trie.keyStarts[firstChild] ?? 0);
  return { node, start: trie.keyStarts[node] ?? 0, exactEnd, end };
}

/** Returns the range of the keys that start with `text`, if there are any. */
export function findLiteralRanges(trie: KeyTrie, text: string): KeyRange[] {
  const node = findDescendant(trie, ROOT_NODE, listCharacterCodes(text), 0);
  return node === MISSING_NODE ? [] : [getKeyRange(trie, node)];
}

/** Returns a range for each deletion, transposition, insertion or substitution in `text`. */
export function findSingleEditRanges(trie: KeyTrie, text: string): KeyRange[] {
  const codes = listCharacterCodes(text);
  const matchedNodes: number[] = [];
  function matchRemainder(startNode: number, offset: number): void {
    const node = findDescendant(trie, startNode, codes, offset);
    if (node !== MISSING_NODE && !matchedNodes.includes(node)) matchedNodes.push(node);
  }

  let node = ROOT_NODE;
  for (let offset = 0; node !== MISSING_NODE; offset++) {
    // No key contains code 0, which stands for the end of `text`.
    const code = codes[offset] ?? 0;
    const nextCode = codes[offset + 1] ?? 0;
    matchRemainder(node, offset + 1);
    matchRemainder(findDescendant(trie, node, [nextCode, code], 0), offset + 2);
    const end = getFirstChild(trie, node + 1);
    for (let child = getFirstChild(trie, node); child < end; child++) {
      matchRemainder(child, offset);
      matchRemainder(child, offset + 1);
    }
    node = findChild(trie, node, code);
  }
  return matchedNodes.map((matchedNode) => getKeyRange(trie, matchedNode));
}
