import { StyleSheet } from "react-native";
import type { ReactTestRendererJSON } from "react-test-renderer";

/** In window coordinates, with every scroll view at its start. */
export type Frame = { x: number; y: number; width: number; height: number };

export type HostNode = {
  type: string;
  props: Record<string, any>;
  style: Record<string, any>;
  parent: HostNode | undefined;
  children: HostNode[];
  /** The strings and nested elements of a `Text`, which has no `children`. */
  textChildren: (ReactTestRendererJSON | string)[];
  /** Hidden from screen readers: decoration, or content that another layer covers. */
  isHidden: boolean;
  /** Set by `calculateLayout`. */
  frame: Frame;
};

export function isScrollView({ type }: HostNode) {
  return type === "RCTScrollView";
}

/** Jest's `ScrollView` drops its base style and does not apply `contentContainerStyle`. */
function restoreScrollStyles(node: HostNode) {
  const flexDirection = node.props.horizontal ? "row" : "column";
  const content = node.children.at(-1)!;
  node.style = { flexGrow: 1, flexShrink: 1, flexDirection, overflow: "scroll", ...node.style };
  node.children = [content];
  content.style = { flexDirection, ...StyleSheet.flatten(node.props.contentContainerStyle) };
}

/** Omits what native code draws itself or detaches: vector shapes and inactive screens. */
function listLayoutChildren({ type, children }: ReactTestRendererJSON) {
  if (!children || ["Text", "TextInput", "RNSVGSvgView"].includes(type)) return [];
  const strayText = children.find((child) => typeof child === "string");
  if (strayText) throw new Error(`text ${JSON.stringify(strayText)} is outside a Text element`);
  const elements = children as ReactTestRendererJSON[];
  if (type === "RNSScreenStack") return elements.slice(-1);
  return elements.filter(({ props }) => props.activityState !== 0);
}

export function createHostTree(element: ReactTestRendererJSON, parent?: HostNode): HostNode {
  const { type, props } = element;
  const node: HostNode = {
    type,
    props,
    style: StyleSheet.flatten(props.style) ?? {},
    parent,
    children: [],
    textChildren: (type === "Text" && element.children) || [],
    isHidden: Boolean(
      parent?.isHidden || props["aria-hidden"] || props.accessibilityElementsHidden,
    ),
    frame: { x: 0, y: 0, width: 0, height: 0 },
  };
  node.children = listLayoutChildren(element)
    .map((child) => createHostTree(child, node))
    .filter(({ style }) => style.display !== "none");
  if (isScrollView(node)) restoreScrollStyles(node);
  return node;
}

/** Returns `node` and its descendants in document order. */
export function listNodes(node: HostNode, nodes: HostNode[] = []) {
  nodes.push(node);
  for (const child of node.children) listNodes(child, nodes);
  return nodes;
}

/** The nearest ancestor is first. */
export function listAncestors(node: HostNode) {
  const ancestors: HostNode[] = [];
  for (let ancestor = node.parent; ancestor; ancestor = ancestor.parent) ancestors.push(ancestor);
  return ancestors;
}
