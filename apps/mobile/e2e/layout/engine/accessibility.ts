import { listNodes, type HostNode } from "./host-tree";

function joinStrings(children: HostNode["textChildren"]): string {
  return children
    .map((child) => (typeof child === "string" ? child : joinStrings(child.children ?? [])))
    .join("");
}

export function getText(node: HostNode) {
  return joinStrings(node.textChildren);
}

export function getRole({ type, props }: HostNode): string | undefined {
  return props.role ?? props.accessibilityRole ?? (type === "TextInput" ? "textbox" : undefined);
}

/** Returns the label, or else the text of the content, as a browser computes it. */
export function getAccessibleName(node: HostNode): string {
  const label = node.props["aria-label"] ?? node.props.accessibilityLabel;
  if (label) return label;
  const childNames = node.children.filter(({ isHidden }) => !isHidden).map(getAccessibleName);
  return [getText(node), ...childNames].join(" ").replace(/\s+/g, " ").trim();
}

export function isControl({ type, props }: HostNode) {
  return type === "TextInput" || Boolean(type === "Text" ? props.onPress : props.onClick);
}

/** Returns the nodes of the topmost sheet, or of the whole screen when no sheet is open. */
export function listTopLayerNodes(root: HostNode) {
  const nodes = listNodes(root).filter(({ isHidden }) => !isHidden);
  const dialog = nodes.findLast((node) => getRole(node) === "dialog");
  return dialog ? listNodes(dialog).filter(({ isHidden }) => !isHidden) : nodes;
}
