import type { Map as LeafletMap } from "leaflet";
import { useEffect, useRef, type ReactElement } from "react";
import type { MapViewProps } from "@/device/map-view";
import { MAP_COLORS } from "./painting/map-scene";
import { paintBasemap } from "./painting/paint-basemap";
import { useMapPlaces } from "./use-map-places";

type BasemapProps = MapViewProps & {
  map: LeafletMap;
  backendUrl: string;
};

export function Basemap(props: BasemapProps): ReactElement {
  const { map, backendUrl, colorScheme, markers, searchArea, userPosition } = props;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const places = useMapPlaces(map, backendUrl);

  useEffect(() => {
    const colors = MAP_COLORS[colorScheme];
    function repaintCanvas(): void {
      const context = canvasRef.current?.getContext("2d");
      if (context)
        paintBasemap({ context, map, places, markers, searchArea, userPosition, colors });
    }
    repaintCanvas();
    map.on("move resize", repaintCanvas);
    document.fonts.addEventListener("loadingdone", repaintCanvas);
    return () => {
      map.off("move resize", repaintCanvas);
      document.fonts.removeEventListener("loadingdone", repaintCanvas);
    };
  }, [map, places, markers, searchArea, userPosition, colorScheme]);

  return <canvas ref={canvasRef} aria-hidden />;
}
