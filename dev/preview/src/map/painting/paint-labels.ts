import type { MapPlace } from "@decivino/dev-server/dev-client";
import { Bounds, Point } from "leaflet";
import type { MapScene } from "./map-scene";

const LABEL_HALF_HEIGHT = 8;
const LABEL_MARGIN = new Point(24, 22);
const MARKER_HALF_SIZE = new Point(18, 20);
const MIN_DISTRICT_ZOOM = 10.5;
/** Excludes the top and bottom of the view, where the app floats its controls. */
const LABELLED_VIEW_FRACTION = new Point(0.97, 0.72);

/** `offsets` are the vertical positions to try, in pixels from the place. */
type LabelStyle = { font: string; offsets: number[] };

function getLabelStyle({ population, isDistrict }: MapPlace): LabelStyle {
  if (isDistrict || population < 5000)
    return { font: "11px DMSans_500Medium, sans-serif", offsets: [0] };
  if (population < 90_000) return { font: "13px Fraunces_600SemiBold, serif", offsets: [0, 30] };
  return { font: "20px Fraunces_600SemiBold, serif", offsets: [0, -32, 32, -56, 56, -80, 80] };
}

function createBox(center: Point, halfSize: Point): Bounds {
  return new Bounds(center.subtract(halfSize), center.add(halfSize));
}

function listMarkerBoxes({ map, markers, userPosition }: MapScene): Bounds[] {
  // A pin stands above its position; a cluster and the user's position are centred on theirs.
  const centers = markers.map((marker) =>
    map
      .latLngToContainerPoint(marker)
      .subtract([0, marker.venueCount > 1 ? 0 : MARKER_HALF_SIZE.y]),
  );
  if (userPosition) centers.push(map.latLngToContainerPoint(userPosition));
  return centers.map((center) => createBox(center, MARKER_HALF_SIZE));
}

/** Labels places in order, skipping any that would touch the edge, a marker or an earlier label. */
export function paintLabels(scene: MapScene): void {
  const { context, map, places, colors } = scene;
  const viewCenter = map.getSize().divideBy(2);
  const viewBox = createBox(viewCenter, viewCenter.scaleBy(LABELLED_VIEW_FRACTION));
  const occupiedBoxes = listMarkerBoxes(scene);
  context.textAlign = "center";
  context.textBaseline = "middle";
  context.fillStyle = colors.onSurfaceVariant;
  context.strokeStyle = colors.background;
  context.lineWidth = 2.5;

  function isAvailable(box: Bounds): boolean {
    return viewBox.contains(box) && !occupiedBoxes.some((occupiedBox) => occupiedBox.overlaps(box));
  }

  for (const place of places) {
    if (place.isDistrict && map.getZoom() < MIN_DISTRICT_ZOOM) continue;
    const { font, offsets } = getLabelStyle(place);
    context.font = font;
    const halfSize = new Point(context.measureText(place.name).width / 2, LABEL_HALF_HEIGHT);
    const center = offsets
      .map((offset) => map.latLngToContainerPoint(place).add([0, offset]))
      .find((candidate) => isAvailable(createBox(candidate, halfSize)));
    if (!center) continue;

    occupiedBoxes.push(createBox(center, halfSize.add(LABEL_MARGIN)));
    context.strokeText(place.name, center.x, center.y);
    context.fillText(place.name, center.x, center.y);
  }
}
