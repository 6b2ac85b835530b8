import { Point } from "leaflet";
import { hashToFraction, interpolatePoint, tracePolyline } from "./geometry";
import type { MapScene } from "./map-scene";

/** The zoom at which a lattice cell is one pixel wide. In central Europe a cell spans 1.6 km. */
const UNIT_CELL_ZOOM = 6;
const MIN_BLOCK_PIXELS = 13;
const MAX_SPLIT_DEPTH = 8;
const PARK_DEPTH = 4;
const PARK_PROBABILITY = 0.07;

type Block = { corners: [Point, Point, Point, Point]; depth: number; seed: number };
type StreetTexture = { parks: Path2D; streetsByDepth: Path2D[] };

/** Splits a block across its longer side, recursively, until its parts are too small to see. */
function splitBlock(texture: StreetTexture, { corners, depth, seed }: Block): void {
  if (depth === PARK_DEPTH && hashToFraction(seed, 0) < PARK_PROBABILITY) {
    tracePolyline(texture.parks, corners);
    return;
  }
  const [first, second, third, fourth] = corners;
  const [topLeft, topRight, bottomRight, bottomLeft] =
    first.distanceTo(second) > second.distanceTo(third) ? corners : [second, third, fourth, first];
  const streets = texture.streetsByDepth[depth + 1];
  if (!streets || topLeft.distanceTo(topRight) < MIN_BLOCK_PIXELS) return;

  const fraction = 0.35 + 0.3 * hashToFraction(seed, 1);
  const top = interpolatePoint(topLeft, topRight, fraction);
  const bottom = interpolatePoint(bottomLeft, bottomRight, fraction);
  tracePolyline(streets, [top, bottom]);
  const halves: Block["corners"][] = [
    [topLeft, top, bottom, bottomLeft],
    [top, topRight, bottomRight, bottom],
  ];
  halves.forEach((half, index) => {
    splitBlock(texture, { corners: half, depth: depth + 1, seed: hashToFraction(seed, 2 + index) });
  });
}

/** Paints generated blocks and parks that convey scale and movement. They are not real streets. */
export function paintStreetTexture({ context, map, colors }: MapScene): void {
  const cellSize = map.getZoomScale(map.getZoom(), UNIT_CELL_ZOOM);
  if (cellSize < MIN_BLOCK_PIXELS) return;
  const origin = map.getPixelBounds().getTopLeft();
  const firstCell = origin.divideBy(cellSize).floor().subtract([1, 1]);
  const lastCell = origin.add(map.getSize()).divideBy(cellSize).floor();

  function getLatticePoint(column: number, row: number): Point {
    const jitter = new Point(hashToFraction(column, row), hashToFraction(row, column));
    return jitter.multiplyBy(0.62).add([column, row]).multiplyBy(cellSize).subtract(origin);
  }

  const mainStreets = new Path2D();
  const sideStreets = Array.from({ length: MAX_SPLIT_DEPTH }, () => new Path2D());
  const texture = { parks: new Path2D(), streetsByDepth: [mainStreets, ...sideStreets] };
  for (let row = firstCell.y; row <= lastCell.y; row++) {
    for (let column = firstCell.x; column <= lastCell.x; column++) {
      const corners: Block["corners"] = [
        getLatticePoint(column, row),
        getLatticePoint(column + 1, row),
        getLatticePoint(column + 1, row + 1),
        getLatticePoint(column, row + 1),
      ];
      tracePolyline(mainStreets, corners.slice(1));
      splitBlock(texture, { corners, depth: 0, seed: hashToFraction(column, row) });
    }
  }

  context.fillStyle = colors.park;
  context.fill(texture.parks);
  context.strokeStyle = colors.street;
  texture.streetsByDepth.forEach((streets, depth) => {
    context.lineWidth = cellSize ** 0.7 / (9 + 5 * depth);
    context.stroke(streets);
  });
}
