import type { Coordinates } from "@decivino/validators";

/** A centre and the spans, in degrees, that are visible around it. */
export type MapRegion = Coordinates & { latDelta: number; lngDelta: number };

export type MapMarker = Coordinates & {
  id: string;
  accessibilityLabel: string;
  /** 1 draws a pin; a larger value draws a cluster with that number. */
  venueCount: number;
  isSelected: boolean;
  /** Draws the marker hollow, unless it is selected. */
  isClosed?: boolean;
};

/** The size in points of a cluster and of an unselected pin, which are centred on their position. */
export const MARKER_DIAMETER = 28;

/** The heights in points that controls cover. */
export type MapInsets = { top: number; bottom: number };

export type SearchArea = { center: Coordinates; radiusKm: number };

/** The map fills its parent. It draws what it receives and holds no search or clustering logic. */
export type MapViewProps = {
  /** The map moves to fit this region at mount and whenever the object's identity changes. */
  camera: MapRegion;
  /** Every region describes the map between these insets, where its credits also stay. */
  insets?: MapInsets;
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
