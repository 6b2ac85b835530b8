import type { Coordinates } from "@decivino/validators";

/** A centre and the spans, in degrees, that are visible around it. */
export type MapRegion = Coordinates & { latDelta: number; lngDelta: number };

export type MapMarker = Coordinates & {
  id: string;
  accessibilityLabel: string;
  /** 1 draws a pin; a larger value draws a cluster with that number. */
  venueCount: number;
  isSelected: boolean;
};

export type SearchArea = { center: Coordinates; radiusKm: number };

/** The map fills its parent. It draws what it receives and holds no search or clustering logic. */
export type MapViewProps = {
  /** The map moves to fit this region at mount and whenever the object's identity changes. */
  camera: MapRegion;
  markers: MapMarker[];
  searchArea?: SearchArea;
  userPosition?: Coordinates;
  colorScheme: "light" | "dark";
  accessibilityLabel: string;
  onMarkerPress?: (markerId: string) => void;
  /** A press outside every marker. */
  onMapPress?: (coordinates: Coordinates) => void;
  /** Called after each move ends, whether a gesture or `camera` caused it. */
  onRegionChange?: (region: MapRegion) => void;
};
