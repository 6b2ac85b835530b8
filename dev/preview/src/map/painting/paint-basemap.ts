import type { MapPlace } from "@decivino/dev-server/dev-client";
import type { Map as LeafletMap, Point } from "leaflet";
import { calculatePixelsPerKm, hashToFraction, interpolatePoint, traceCurve } from "./geometry";
import type { MapScene } from "./map-scene";
import { paintLabels } from "./paint-labels";
import { paintStreetTexture } from "./paint-street-texture";
import { RIVERS } from "./rivers";

const INHABITANTS_PER_SQUARE_KM = 3400;
const MIN_BUILT_UP_RADIUS_KM = 0.5;
const OUTLINE_VERTEX_COUNT = 18;

/** Returns an irregular outline whose area follows the place's population. */
function createOutline(map: LeafletMap, place: MapPlace): Point[] {
  const radiusKm = Math.sqrt(place.population / INHABITANTS_PER_SQUARE_KM / Math.PI);
  const radius = Math.max(radiusKm, MIN_BUILT_UP_RADIUS_KM) * calculatePixelsPerKm(map, place.lat);
  const center = map.latLngToContainerPoint(place);
  return Array.from({ length: OUTLINE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_VERTEX_COUNT;
    const distance = radius * (0.75 + 0.5 * hashToFraction(place.lat, index));
    return center.add([distance * Math.cos(angle), distance * Math.sin(angle)]);
  });
}

/** Joins each town to the nearest larger one, in place of roads. */
function paintTownLinks({ context, map, places, colors }: MapScene): void {
  const links = new Path2D();
  const largerTowns: Point[] = [];
  for (const place of places.filter(({ isDistrict }) => !isDistrict)) {
    const start = map.latLngToContainerPoint(place);
    const distances = largerTowns.map((town) => town.distanceTo(start));
    const end = largerTowns[distances.indexOf(Math.min(...distances))] ?? start;
    const { x, y } = end
      .subtract(start)
      .multiplyBy(0.4 * hashToFraction(place.lat, place.lng) - 0.2);
    traceCurve(links, [start, interpolatePoint(start, end, 0.5).add([-y, x]), end]);
    largerTowns.push(start);
  }
  context.strokeStyle = colors.street;
  context.lineWidth = 1.25;
  context.stroke(links);
}

function paintBuiltUpAreas(scene: MapScene): void {
  const { context, map, places, colors } = scene;
  const area = new Path2D();
  for (const place of places) traceCurve(area, createOutline(map, place));
  context.fillStyle = colors.builtUpArea;
  context.fill(area);
  context.save();
  context.clip(area);
  paintStreetTexture(scene);
  context.restore();
}

function paintRivers({ context, map, colors }: MapScene): void {
  context.strokeStyle = colors.water;
  for (const { widthKm, course } of RIVERS) {
    const path = new Path2D();
    traceCurve(
      path,
      course.map((coordinates) => map.latLngToContainerPoint(coordinates)),
    );
    context.lineWidth = Math.max(2.5, widthKm * calculatePixelsPerKm(map));
    context.stroke(path);
  }
}

/** Draws the radius ring and fades everything outside it. */
function paintSearchArea({ context, map, colors, searchArea }: MapScene): void {
  if (!searchArea) return;
  const { x, y } = map.latLngToContainerPoint(searchArea.center);
  const radius = searchArea.radiusKm * calculatePixelsPerKm(map, searchArea.center.lat);
  const ring = new Path2D();
  ring.arc(x, y, radius, 0, 2 * Math.PI);
  const exterior = new Path2D(ring);
  exterior.rect(0, 0, map.getSize().x, map.getSize().y);

  context.save();
  context.globalAlpha = 0.3;
  context.fillStyle = colors.background;
  context.fill(exterior, "evenodd");
  context.globalAlpha = 0.5;
  context.strokeStyle = colors.primary;
  context.lineWidth = 1.5;
  context.stroke(ring);
  context.restore();
}

export function paintBasemap(scene: MapScene): void {
  const { context, map, colors } = scene;
  const { x: width, y: height } = map.getSize();
  context.canvas.width = width * devicePixelRatio;
  context.canvas.height = height * devicePixelRatio;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineCap = "round";
  context.lineJoin = "round";
  context.fillStyle = colors.countryside;
  context.fillRect(0, 0, width, height);

  paintTownLinks(scene);
  paintBuiltUpAreas(scene);
  paintRivers(scene);
  paintSearchArea(scene);
  paintLabels(scene);
}
