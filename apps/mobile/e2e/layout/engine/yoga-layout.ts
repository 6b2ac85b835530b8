import type { Config, Node as YogaNode, Yoga } from "yoga-layout/load";
import type { HostNode } from "./host-tree";
import { requireInNode } from "./node-require";
import { measureText, shapeText } from "./text-measurement";
import type { Variant } from "./variants";
import { applyStyle } from "./yoga-style";

const { Errata, loadYoga, MeasureMode } = requireInNode("yoga-layout/load");

const enginePromise: Promise<{ yoga: Yoga; config: Config }> = loadYoga().then((yoga: Yoga) => {
  const config = yoga.Config.create();
  // React Native keeps Yoga's legacy deviations from CSS.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(3);
  return { yoga, config };
});

function getLimit(size: number, mode: number) {
  return mode === MeasureMode.Undefined ? Infinity : size;
}

function copyFrames(node: HostNode, yogaNodes: Map<HostNode, YogaNode>) {
  const { left, top, width, height } = yogaNodes.get(node)!.getComputedLayout();
  const { x = 0, y = 0 } = node.parent?.frame ?? {};
  node.frame = { x: x + left, y: y + top, width, height };
  for (const child of node.children) copyFrames(child, yogaNodes);
}

/** Sets the `frame` of `root`, which fills the window, and of each of its descendants. */
export async function calculateLayout(root: HostNode, { width, height, fontScale }: Variant) {
  const { yoga, config } = await enginePromise;
  const yogaNodes = new Map<HostNode, YogaNode>();

  function createYogaNode(node: HostNode) {
    const yogaNode = yoga.Node.create(config);
    yogaNodes.set(node, yogaNode);
    applyStyle(yogaNode, node.style);
    node.children.forEach((child, index) => yogaNode.insertChild(createYogaNode(child), index));
    if (node.type === "Text" || node.type === "TextInput") {
      const shapedText = shapeText(node, fontScale);
      yogaNode.setMeasureFunc((maxWidth, widthMode, maxHeight, heightMode) => {
        const size = measureText(shapedText, getLimit(maxWidth, widthMode));
        return { ...size, height: Math.min(size.height, getLimit(maxHeight, heightMode)) };
      });
    }
    return yogaNode;
  }

  const yogaRoot = createYogaNode(root);
  yogaRoot.calculateLayout(width, height);
  copyFrames(root, yogaNodes);
  yogaRoot.freeRecursive();
}
