import { setTimeout as waitForDelay } from "node:timers/promises";
import { Component, createRef, type ElementType, type ReactElement } from "react";
import { DeviceEventEmitter, Dimensions, Keyboard, Platform, View } from "react-native";
import { create as createRenderer, type ReactTestInstance } from "react-test-renderer";
import { getCommitCount } from "../setup/commit-counter";
import { createHostTree, listNodes, type HostNode } from "./host-tree";
import { VARIANTS, type Variant } from "./variants";
import { calculateLayout } from "./yoga-layout";

/** An update can pass through a store's timeout and React's scheduler before it is rendered. */
const STABLE_TURN_COUNT = 3;
const MAX_LAYOUT_PASS_COUNT = 10;

/** Without a boundary, React reports a render error where Jest does not show it. */
class ErrorBoundary extends Component<{ children: ReactElement }> {
  state = { error: null };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  render() {
    return <View>{!this.state.error && this.props.children}</View>;
  }
}

function applyMetrics(root: HostNode, { width, height, fontScale, insets }: Variant) {
  const metrics = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: metrics, screen: metrics });
  for (const { props } of listNodes(root))
    props.onInsetsChange?.({
      nativeEvent: {
        insets: { ...insets, left: 0, right: 0 },
        frame: { x: 0, y: 0, width, height },
      },
    });
}

function emitKeyboardEvents({ width, height, insets, keyboardHeight }: Variant) {
  if (keyboardHeight === 0 && !Keyboard.isVisible()) return;
  const isAndroid = Platform.OS === "android";
  const endCoordinates = {
    screenX: 0,
    screenY: height - keyboardHeight,
    width,
    // Android reports the height above the navigation bar.
    height: Math.max(0, keyboardHeight - (isAndroid ? insets.bottom : 0)),
  };
  for (const phase of isAndroid ? ["Did"] : ["Will", "Did"])
    DeviceEventEmitter.emit(`keyboard${phase}${keyboardHeight > 0 ? "Show" : "Hide"}`, {
      endCoordinates,
    });
}

function getRelativeFrame({ frame, parent }: HostNode) {
  return { ...frame, x: frame.x - parent!.frame.x, y: frame.y - parent!.frame.y };
}

/** Renders `element` and plays the native side: window metrics, keyboard events and `onLayout`. */
export function createSimulatedWindow(element: ReactElement) {
  const boundaryRef = createRef<ErrorBoundary>();
  const renderer = createRenderer(<ErrorBoundary ref={boundaryRef}>{element}</ErrorBoundary>, {
    unstable_isConcurrent: true,
  });
  let currentVariant = VARIANTS[0];
  let snapshot: { commitCount: number; root: HostNode; variant?: Variant } | undefined;

  /** Resolves with the host tree once React has stopped committing. */
  async function readTree() {
    for (let stableTurnCount = 0; stableTurnCount < STABLE_TURN_COUNT; stableTurnCount++) {
      const commitCount = getCommitCount();
      await waitForDelay(1);
      if (getCommitCount() !== commitCount) stableTurnCount = -1;
    }
    const { error } = boundaryRef.current!.state;
    if (error) throw error;
    if (snapshot?.commitCount !== getCommitCount())
      snapshot = { commitCount: getCommitCount(), root: createHostTree(renderer.toJSON()) };
    return snapshot.root;
  }

  /** Resolves with the host tree once `onLayout` handlers no longer change any frame. */
  async function layOutTree(variant = currentVariant) {
    currentVariant = variant;
    applyMetrics(await readTree(), variant);
    emitKeyboardEvents(variant);
    let reportedFramesJson = "";

    for (let passIndex = 0; passIndex < MAX_LAYOUT_PASS_COUNT; passIndex++) {
      const root = await readTree();
      if (snapshot!.variant === variant) return root;
      snapshot!.variant = variant;
      await calculateLayout(root, variant);

      const observers = listNodes(root).filter(({ props }) => props.onLayout);
      const frames = observers.map(getRelativeFrame);
      if (JSON.stringify(frames) === reportedFramesJson) return root;
      reportedFramesJson = JSON.stringify(frames);
      observers.forEach(({ props }, index) =>
        props.onLayout({ nativeEvent: { layout: frames[index] }, persist() {} }),
      );
    }
    throw new Error(`layout in ${variant.name} changes after ${MAX_LAYOUT_PASS_COUNT} passes`);
  }

  /** Returns the name of each component that has a mounted `type` among its descendants. */
  function listAncestorNames(type: ElementType) {
    const listNames = ({ parent }: ReactTestInstance): string[] =>
      parent ? [parent.type.name, ...listNames(parent)] : [];
    return renderer.root.findAllByType(type).flatMap(listNames);
  }

  return { readTree, layOutTree, listAncestorNames, unmount: () => renderer.unmount() };
}
