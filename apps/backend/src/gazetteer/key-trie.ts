/**
 * A trie of ASCII keys in typed arrays. Nodes are numbered breadth first, so the children of a node
 * are adjacent. The sorted keys below a node form one range.
 */
export type KeyTrie = {
  characterCodes: Uint8Array;
  /** For each node, its first child; then the node count. */
  firstChildNodes: Uint32Array;
  keyStarts: Uint32Array;
  keyEnds: Uint32Array;
};

/** Keys in [start, exactEnd) equal the path of `node`; those in [exactEnd, end) extend it. */
export type KeyRange = { node: number; start: number; exactEnd: number; end: number };

const ROOT_NODE = 0;
const MISSING_NODE = -1;

export function buildKeyTrie(sortedKeys: readonly string[]): KeyTrie {
  const nodes = [{ characterCode: 0, depth: 0, start: 0, end: sortedKeys.length }];
  const firstChildNodes: number[] = [];
  // The loop also visits the nodes that it appends.
  for (const { depth, start, end } of nodes) {
    firstChildNodes.push(nodes.length);
    let child: (typeof nodes)[number] | undefined;
    for (let keyIndex = start; keyIndex < end; keyIndex++) {
      const characterCode = sortedKeys[keyIndex]?.charCodeAt(depth);
      if (!characterCode) continue;
      if (child?.characterCode !== characterCode) {
        child = { characterCode, depth: depth + 1, start: keyIndex, end: keyIndex };
        nodes.push(child);
      }
      child.end++;
    }
  }
  firstChildNodes.push(nodes.length);

  return {
    characterCodes: Uint8Array.from(nodes, (node) => node.characterCode),
    firstChildNodes: Uint32Array.from(firstChildNodes),
    keyStarts: Uint32Array.from(nodes, (node) => node.start),
    keyEnds: Uint32Array.from(nodes, (node) => node.end),
  };
}

/** The children of `node` end at the first child of `node + 1`. */
function getFirstChild(trie: KeyTrie, node: number): number {
  return trie.firstChildNodes[node] ?? 0;
}

function findChild(trie: KeyTrie, node: number, characterCode: number): number {
  const end = getFirstChild(trie, node + 1);
  for (let child = getFirstChild(trie, node); child < end; child++) {
    if (trie.characterCodes[child] === characterCode) return child;
  }
  return MISSING_NODE;
}

/** Follows `text` from `offset` to its end, starting at `startNode`. */
function findDescendant(trie: KeyTrie, startNode: number, text: string, offset = 0): number {
  let node = startNode;
  for (let index = offset; index < text.length && node !== MISSING_NODE; index++) {
    node = findChild(trie, node, text.charCodeAt(index));
  }
  return node;
}

export function getKeyRange(trie: KeyTrie, node: number): KeyRange {
  const end = trie.keyEnds[node] ?? 0;
  const firstChild = getFirstChild(trie, node);
  const isLeaf = firstChild === getFirstChild(trie, node + 1);
  const exactEnd = isLeaf ? end : (trie.keyStarts[firstChild] ?? 0);
  return { node, start: trie.keyStarts[node] ?? 0, exactEnd, end };
}

/** Returns the range of each key prefix that consists of one spelling of every word. */
export function findPrefixRanges(trie: KeyTrie, wordSpellings: string[][]): KeyRange[] {
  let nodes = [ROOT_NODE];
  for (const [wordIndex, spellings] of wordSpellings.entries()) {
    const wordEndNodes: number[] = [];
    for (const node of nodes) {
      const wordStartNode = wordIndex === 0 ? node : findDescendant(trie, node, " ");
      for (const spelling of spellings) {
        const wordEndNode = findDescendant(trie, wordStartNode, spelling);
        if (wordEndNode !== MISSING_NODE) wordEndNodes.push(wordEndNode);
      }
    }
    nodes = wordEndNodes;
  }
  return nodes.map((node) => getKeyRange(trie, node));
}

/** Returns a range for each deletion, transposition, insertion or substitution in `text`. */
export function findSingleEditRanges(trie: KeyTrie, text: string): KeyRange[] {
  const matchedNodes = new Set<number>();
  function matchRemainder(startNode: number, offset: number): void {
    const node = findDescendant(trie, startNode, text, offset);
    if (node !== MISSING_NODE) matchedNodes.add(node);
  }

  let node = ROOT_NODE;
  for (let offset = 0; node !== MISSING_NODE; offset++) {
    const transposedPair = text.charAt(offset + 1) + text.charAt(offset);
    matchRemainder(node, offset + 1);
    matchRemainder(findDescendant(trie, node, transposedPair), offset + 2);
    const end = getFirstChild(trie, node + 1);
    for (let child = getFirstChild(trie, node); child < end; child++) {
      matchRemainder(child, offset);
      matchRemainder(child, offset + 1);
    }
    node = findChild(trie, node, text.charCodeAt(offset));
  }
  return [...matchedNodes].map((matchedNode) => getKeyRange(trie, matchedNode));
}
