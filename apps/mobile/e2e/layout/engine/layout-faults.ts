import { getAccessibleName, getRole, getText, isControl } from "./accessibility";
import { isScrollView, listAncestors, listNodes, type Frame, type HostNode } from "./host-tree";
import { measureText, shapeText } from "./text-measurement";
import type { Variant } from "./variants";

const MIN_SCROLL_AREA_HEIGHT = 80;
const MIN_TARGET_SIZE = 44;
/** react-native-paper-dates fixes the height of its month button. */
const MIN_CALENDAR_TARGET_SIZE = 40;
/** A narrower column holds about four letters to a line. */
const MIN_TEXT_WIDTH_EM = 2;
const TOLERANCE = 1;

const HORIZONTAL_AXIS = { start: "x", size: "width" } as const;
const VERTICAL_AXIS = { start: "y", size: "height" } as const;

type Axis = typeof HORIZONTAL_AXIS | typeof VERTICAL_AXIS;
/** Returns the measurement that shows a fault in `node`, or a falsy value. */
type Check = (node: HostNode, variant: Variant) => string | false | undefined;

function getScrollAxis(node: HostNode) {
  if (isScrollView(node)) return node.props.horizontal ? HORIZONTAL_AXIS : VERTICAL_AXIS;
}

function getScrollRange({ children: [content], frame }: HostNode) {
  return Math.max(0, content.frame.height - frame.height);
}

function measureOverflow(inner: Frame, outer: Frame, { start, size }: Axis) {
  return Math.max(
    outer[start] - inner[start],
    inner[start] + inner[size] - outer[start] - outer[size],
  );
}

function formatExcess(excess: number) {
  return excess > TOLERANCE && `by ${Math.round(excess)} pt`;
}

function formatSize({ width, height }: Pick<Frame, "width" | "height">) {
  return `${Math.round(width)}×${Math.round(height)} pt`;
}

const checkScrollArea: Check = (node) =>
  getScrollAxis(node) === VERTICAL_AXIS &&
  node.frame.height < MIN_SCROLL_AREA_HEIGHT &&
  getScrollRange(node) > TOLERANCE &&
  formatSize(node.frame);

/** Along its axis a scroll view shows all of its content, and is itself checked as a node. */
const checkClipping: Check = (node) => {
  const overflows = [0];
  for (const axis of [HORIZONTAL_AXIS, VERTICAL_AXIS])
    for (const ancestor of listAncestors(node)) {
      if (getScrollAxis(ancestor) === axis) {
        overflows.push(measureOverflow(node.frame, ancestor.children[0].frame, axis));
        break;
      }
      if ((ancestor.style.overflow ?? "visible") !== "visible")
        overflows.push(measureOverflow(node.frame, ancestor.frame, axis));
    }
  return formatExcess(Math.max(...overflows));
};

/** Text must also clear the system bars, under which a control's padding may extend. */
const checkWindowBounds: Check = (node, { width, height, insets }) => {
  const { top, bottom } = node.type === "Text" ? insets : { top: 0, bottom: 0 };
  const bounds = { x: 0, y: top, width, height: height - top - bottom };
  const scrollAxes = listAncestors(node).map(getScrollAxis);
  const overflows = [HORIZONTAL_AXIS, VERTICAL_AXIS]
    .filter((axis) => !scrollAxes.includes(axis))
    .map((axis) => measureOverflow(node.frame, bounds, axis));
  return formatExcess(Math.max(...overflows));
};

const checkTextFit: Check = (node, { fontScale }) => {
  if (node.type !== "Text") return;
  const { width, height } = node.frame;
  const shapedText = shapeText(node, fontScale);
  const minWidth = Math.min(
    measureText(shapedText, Infinity).width,
    MIN_TEXT_WIDTH_EM * shapedText.fontSize,
  );
  const minHeight = measureText(shapedText, width + TOLERANCE).height;
  return Math.max(minWidth - width, minHeight - height) > TOLERANCE && formatSize(node.frame);
};

/** The tab bar is outside the screen's stack, and the keyboard covers it by design. */
function isInTabBar(node: HostNode) {
  const ancestors = listAncestors(node);
  const stackCount = ancestors.filter(({ type }) => type === "RNSScreenStack").length;
  return getRole(node) === "tab" && stackCount < 2;
}

/** A control must clear the keyboard at the end of the scroll range, and an input must fit whole. */
const checkKeyboardOverlap: Check = (node, { height, keyboardHeight }) => {
  if (keyboardHeight === 0 || !isControl(node) || isInTabBar(node)) return;
  const keyboardTop = height - keyboardHeight;
  const scrollViews = listAncestors(node).filter((view) => getScrollAxis(view) === VERTICAL_AXIS);
  let top = scrollViews.reduce((y, view) => y - getScrollRange(view), node.frame.y);
  let bottomLimit = keyboardTop;
  const viewport = scrollViews.at(-1)?.frame;
  if (viewport && node.type === "TextInput") {
    top = Math.max(top, viewport.y);
    bottomLimit = Math.min(keyboardTop, viewport.y + viewport.height);
  }
  return formatExcess(top + node.frame.height - bottomLimit);
};

/** An input inside a pressable has that pressable's target. */
const checkTargetSize: Check = (node) => {
  if (!isControl(node) || (node.type === "TextInput" && listAncestors(node).some(isControl)))
    return;
  const hitSlop = node.props.hitSlop ?? 0;
  const getSlop = (side: string) => (typeof hitSlop === "number" ? hitSlop : (hitSlop[side] ?? 0));
  const width = node.frame.width + getSlop("left") + getSlop("right");
  const height = node.frame.height + getSlop("top") + getSlop("bottom");
  const isInCalendar = listAncestors(node).some(({ props }) => props.testID === "calendar");
  const minSize = isInCalendar ? MIN_CALENDAR_TARGET_SIZE : MIN_TARGET_SIZE;
  return Math.round(Math.min(width, height)) < minSize && formatSize({ width, height });
};

const CHECKS_BY_KIND = {
  "collapsed scroll area": checkScrollArea,
  "clipped content": checkClipping,
  "off-screen content": checkWindowBounds,
  "clipped text": checkTextFit,
  "under the keyboard": checkKeyboardOverlap,
  "small target": checkTargetSize,
};

/** Paper positions an input's label with transforms, and a modal's backdrop is not content. */
function isExempt({ props: { testID = "" } }: HostNode) {
  return /-(label-(active|inactive|background)|backdrop)$/.test(testID);
}

function isContent(node: HostNode) {
  if (node.isHidden || isExempt(node)) return false;
  return isControl(node) || isScrollView(node) || getText(node).trim() !== "";
}

/** Returns the first fault of each node in a tree that was laid out in `variant`. */
export function findLayoutFaults(root: HostNode, variant: Variant) {
  return listNodes(root)
    .filter(isContent)
    .flatMap((node) => {
      for (const [kind, checkNode] of Object.entries(CHECKS_BY_KIND)) {
        const measurement = checkNode(node, variant);
        if (!measurement) continue;
        const subject = `${getRole(node) ?? node.type} '${getAccessibleName(node).slice(0, 40)}'`;
        return { kind, subject, measurement };
      }
      return [];
    });
}
