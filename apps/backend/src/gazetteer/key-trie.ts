/**
 * A trie of ASCII keys in typed arrays. Nodes are numbered breadth first, so the children of a node
 * share a cache line. The sorted keys below a node form one range.
 */
export type KeyTrie = {
  characterCodes: Uint8Array;
  /** For each node, its first child; then the node count. */
  firstChildNodes: Uint32Array;
  keyStarts: Uint32Array;
  keyEnds: Uint32Array;
};

/** Keys in [start, exactEnd) equal the path of a node; those in [exactEnd, end) extend it. */
export type KeyRange = { start: number; exactEnd: number; end: number };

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

/** Follows `text` from `offset` to its end, starting at `startNode`. */
function findDescendant(trie: KeyTrie, startNode: number, text: string, offset: number): number {
  let node = startNode;
  for (let index = offset; index < text.length; index++) {
    const characterCode = text.charCodeAt(index);
    const end = getFirstChild(trie, node + 1);
    node = getFirstChild(trie, node);
    while (node < end && trie.characterCodes[node] !== characterCode) node++;
    if (node === end) return MISSING_NODE;
  }
  return node;
}

function getKeyRanges(trie: KeyTrie, nodes: number[]): KeyRange[] {
  return nodes
    .filter((node, index) => node !== MISSING_NODE && nodes.indexOf(node) === index)
    .map((node) => {
      const end = trie.keyEnds[node] ?? 0;
      const firstChild = getFirstChild(trie, node);
      const isLeaf = firstChild === getFirstChild(trie, node + 1);
      const exactEnd = isLeaf ? end : (trie.keyStarts[firstChild] ?? 0);
      return { start: trie.keyStarts[node] ?? 0, exactEnd, end };
    });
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
    const end = getFirstChild(trie, node + 1);
    for (let child = getFirstChild(trie, node); child < end; child++) {
      matchedNodes.push(
        findDescendant(trie, child, text, offset),
        findDescendant(trie, child, text, offset + 1),
      );
    }
    node = findDescendant(trie, node, text.charAt(offset), 0);
  }
  return getKeyRanges(trie, matchedNodes);
}
