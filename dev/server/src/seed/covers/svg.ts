import type { RandomSource } from "../random-source";
import { CREAM, mixColours, type Palette } from "./palettes";

// The canvas spans x in [-800, 800] and y in [0, 1000]. A square thumbnail keeps x in [-500, 500].

export type SceneContext = { palette: Palette; random: RandomSource };
export type Markup = string | Markup[];
/** Left, top, width, height. */
type Box = [number, number, number, number];
export type Point = [number, number];

function joinMarkup(markup: Markup): string {
  return typeof markup === "string" ? markup : markup.map(joinMarkup).join("");
}

export function repeatShape(count: number, drawShape: (index: number) => Markup): Markup {
  return Array.from({ length: count }, (_, index) => drawShape(index));
}

export function drawRect([x, y, width, height]: Box, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

/** Draws a rectangle as wide as the canvas. */
export function drawBand(y: number, height: number, fill: string): string {
  return drawRect([-800, y, 1600, height], fill);
}

export function drawEllipse([x, y]: Point, radiusX: number, radiusY: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(centre: Point, radius: number, fill: string): string {
  return drawEllipse(centre, radius, radius, fill);
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, stroke: string, width: number, dashes = "none"): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-dasharray="${dashes}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Returns the outline of a box with a semicircular top. */
export function getArchPath([x, y, width, height]: Box): string {
  return `M${x} ${y + height}V${y + width / 2}a1 1 0 0 1 ${width} 0V${y + height}Z`;
}

export function transformGroup(transform: string, content: Markup): string {
  return `<g transform="${transform}">${joinMarkup(content)}</g>`;
}

export function positionGroup([x, y]: Point, scale: number, content: Markup): string {
  return transformGroup(`translate(${x} ${y}) scale(${scale})`, content);
}

export function mirrorGroup(content: Markup): string {
  return transformGroup("scale(-1 1)", content);
}

export function clipGroup(path: string, content: Markup): string {
  const id = `clip${path.replace(/[^\w-]/g, "_")}`;
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${joinMarkup(content)}</g>`;
}

function defineStops(colours: string[]): string {
  return colours
    .map(
      (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join("");
}

/** Soft light and shade are gradients, because blur filters rasterize several times slower. */
function defineGradients({ glow, shadow, wall, tint, accent }: Palette): string {
  const radialGradients = {
    glow: [`${glow}b0`, `${glow}58`, `${glow}26`, `${glow}0c`, `${glow}00`],
    shade: [`${shadow}a0`, `${shadow}50`, `${shadow}00`],
    vignette: [`${shadow}00`, `${shadow}00`, `${shadow}10`, `${shadow}50`, `${shadow}b0`],
  };
  const verticalGradients = {
    backlight: [mixColours(glow, CREAM, 0.7), glow, mixColours(glow, "#b4451f", 0.55)],
    beam: [`${glow}70`, `${glow}24`, `${glow}00`],
    "drop-shadow": [`${shadow}a0`, `${shadow}38`, `${shadow}00`],
    dusk: [wall, mixColours(wall, "#e9806a", 0.55), glow, mixColours(glow, CREAM, 0.6)],
    daylight: [mixColours(tint, accent, 0.18), tint],
  };
  return joinMarkup([
    Object.entries(radialGradients).map(
      ([id, colours]) => `<radialGradient id="${id}">${defineStops(colours)}</radialGradient>`,
    ),
    Object.entries(verticalGradients).map(
      ([id, colours]) =>
        `<linearGradient id="${id}" x2="0" y2="1">${defineStops(colours)}</linearGradient>`,
    ),
  ]);
}

export function createSvgDocument(palette: Palette, content: Markup): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750" viewBox="-800 0 1600 1000"><defs>${defineGradients(palette)}</defs>${joinMarkup(content)}</svg>`;
}
