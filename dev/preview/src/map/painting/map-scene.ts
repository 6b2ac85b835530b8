import { PALETTE } from "@decivino/common";
import type { MapPlace } from "@decivino/dev-server/dev-client";
import type { Map as LeafletMap } from "leaflet";
import type { MapViewProps } from "@/device/map-view";

export const MAP_COLORS = {
  light: {
    ...PALETTE.light,
    countryside: "#DBE5C9",
    builtUpArea: "#F0E6DA",
    park: "#D3E1BD",
    street: "#FFFDF9",
    water: "#AFD0E0",
  },
  dark: {
    ...PALETTE.dark,
    countryside: "#19211B",
    builtUpArea: "#2A2024",
    park: "#212F25",
    street: "#46393E",
    water: "#254458",
  },
};

export type MapScene = Pick<MapViewProps, "markers" | "searchArea" | "userPosition"> & {
  context: CanvasRenderingContext2D;
  map: LeafletMap;
  colors: typeof MAP_COLORS.light;
  places: MapPlace[];
};
