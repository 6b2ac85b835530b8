import type { Coordinates } from "@decivino/validators";
import { DivIcon, Marker, type Map as LeafletMap } from "leaflet";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { createPortal } from "react-dom";

type MapOverlayProps = {
  map: LeafletMap;
  position: Coordinates;
  zIndexOffset: number;
  children: ReactNode;
};

/** Anchors `children` at `position`. The element outlives prop changes, so it keeps the focus. */
export function MapOverlay({
  map,
  position: { lat, lng },
  zIndexOffset,
  children,
}: MapOverlayProps): ReactElement {
  const [element] = useState(() => document.createElement("div"));
  const [marker] = useState(() => {
    const icon = new DivIcon({ html: element, className: "", iconSize: [0, 0] });
    return new Marker([lat, lng], { icon, interactive: false, keyboard: false });
  });

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);

  useEffect(() => {
    marker.setLatLng([lat, lng]).setZIndexOffset(zIndexOffset);
  }, [marker, lat, lng, zIndexOffset]);

  return createPortal(children, element);
}
