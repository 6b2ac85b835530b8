import type { Node as YogaNode } from "yoga-layout/load";
import { requireInNode } from "./node-require";

const { Align, Edge, FlexDirection, Gutter, Justify, Overflow, PositionType, Wrap } =
  requireInNode("yoga-layout/load");

type Setter = (node: YogaNode, value: any) => void;

const SIDES = ["Top", "Right", "Bottom", "Left", "Start", "End"];
const EDGES_BY_SUFFIX = {
  "": Edge.All,
  Block: Edge.Vertical,
  Inline: Edge.Horizontal,
  ...Object.fromEntries([...SIDES, "Horizontal", "Vertical"].map((name) => [name, Edge[name]])),
};

/** Converts `space-between` to `SpaceBetween`. */
function convertToPascalCase(name: string) {
  return name.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());
}

function createEnumSetter(methodName: string, enumeration: Record<string, number>): Setter {
  return (node, value) => node[methodName](enumeration[convertToPascalCase(value)]);
}

const SETTERS: Record<string, Setter> = {
  alignContent: createEnumSetter("setAlignContent", Align),
  alignItems: createEnumSetter("setAlignItems", Align),
  alignSelf: createEnumSetter("setAlignSelf", Align),
  flexDirection: createEnumSetter("setFlexDirection", FlexDirection),
  flexWrap: createEnumSetter("setFlexWrap", { ...Wrap, Nowrap: Wrap.NoWrap }),
  justifyContent: createEnumSetter("setJustifyContent", Justify),
  overflow: createEnumSetter("setOverflow", Overflow),
  position: createEnumSetter("setPositionType", PositionType),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  inset: (node, value) => node.setPosition(Edge.All, value),
};
for (const name of [
  ...["flex", "flexGrow", "flexShrink", "flexBasis", "aspectRatio"],
  ...["width", "minWidth", "maxWidth", "height", "minHeight", "maxHeight"],
]) {
  const methodName = `set${convertToPascalCase(name)}`;
  SETTERS[name] = (node, value) => node[methodName](value);
}
for (const [suffix, edge] of Object.entries(EDGES_BY_SUFFIX)) {
  SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
}
for (const side of SIDES)
  SETTERS[side.toLowerCase()] = (node, value) => node.setPosition(Edge[side], value);

/** Applies the properties of a flattened React Native style that affect layout. */
export function applyStyle(node: YogaNode, style: Record<string, unknown>) {
  for (const name in style) {
    const value = style[name];
    if (value !== undefined && value !== null) SETTERS[name]?.(node, value);
  }
}
