import { useMemo, useState } from "react";
import type { LayoutChangeEvent, LayoutRectangle } from "react-native";
import type { MapInsets } from "@/device/map-view";

/** A map cannot fit a region into less, so taller controls overlap it. */
const MIN_MAP_HEIGHT = 96;

type LayoutHandler = (event: LayoutChangeEvent) => void;

type MeasuredInsets = {
  insets: MapInsets;
  /** For the view from below the search controls to the map's bottom edge, in the map's parent. */
  onOverlayLayout: LayoutHandler;
  /** For the controls at the bottom of that view. */
  onFooterLayout: LayoutHandler;
};

function useLayout(): [Pick<LayoutRectangle, "y" | "height">, LayoutHandler] {
  const [layout, setLayout] = useState({ y: 0, height: 0 });
  // A covered screen may have no size.
  return [
    layout,
    ({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout),
  ];
}

export function useMapInsets(): MeasuredInsets {
  const [overlay, onOverlayLayout] = useLayout();
  const [footer, onFooterLayout] = useLayout();
  const top = Math.round(overlay.y);
  const bottom = Math.round(Math.max(0, Math.min(footer.height, overlay.height - MIN_MAP_HEIGHT)));
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);
  return { insets, onOverlayLayout, onFooterLayout };
}
