import { getCell } from "../import-report";
import { convertToMl, UNIT_SOURCE } from "../normalization/volume";
import { classifyCombinedSizes, isContainerWord } from "./column-title";
import type { DataRow } from "./data-rows";

/** Bounds the patterns' work; a longer name is invalid with or without its volume. */
const MAX_NAME_CELL_LENGTH = 200;
/** From half a bottle up, a volume in a name can be the packaging and not the pour. */
const MIN_PACKAGING_ML = 375;

const QUANTITY_SOURCE = String.raw`\p{N}{1,4}(?:[.,]\d{1,4}| ½(?=\s?d))?\s?`;
const UNIT_PATTERN = new RegExp(String.raw`(?<!\p{L})(?:${UNIT_SOURCE})(?![\p{L}'’])\.?`, "iu");
/** One size or several, as in `0,1 / 0,2 l`, but not the year before them. A bare `1/16` can be a lot number. */
const SIZES_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\p{N}]|\d[.,])(?!(?:19|20)\d\d)((?:${QUANTITY_SOURCE}(?:${UNIT_SOURCE})?\s?/\s?){0,5}${QUANTITY_SOURCE}${UNIT_PATTERN.source})`,
  "iu",
);

type NameParts = { name: string; volumeText: string };

/** Returns `undefined` unless `text` holds a name and exactly one volume. */
function splitName(text: string): NameParts | undefined {
  if (text.length > MAX_NAME_CELL_LENGTH) return undefined;
  const [prefix = "", volumeText, suffix, ...rest] = text.split(SIZES_PATTERN);
  if (!volumeText || rest.length > 0) return undefined;
  const namePrefix = prefix
    .replace(/\p{L}+\.?\s*$/u, (word) => (isContainerWord(word) ? "" : word))
    .replace(/[-–—\s,:/]+$/, "");
  const name = `${namePrefix}${suffix}`.replace(/\s*[([]\s*[)\]]/, "").replace(/^[-–—\s,:/]+/, "");
  return name ? { name, volumeText } : undefined;
}

function isPourVolume(text: string): boolean {
  const volumeMl = classifyCombinedSizes(text)?.[0]?.volumeMl ?? convertToMl(text);
  return typeof volumeMl === "number" && volumeMl < MIN_PACKAGING_ML;
}

/** Splits the name only in a row that has one price and no other volume for it. */
function findNameParts({ row, layout }: DataRow, hasVolumeNote: boolean): NameParts | undefined {
  const [pour, otherPour] = layout.pours;
  if (!pour || otherPour || pour.price.volumeMl || getCell(row, pour.volume)) return undefined;
  if (UNIT_PATTERN.test(getCell(row, pour.price))) return undefined;

  const parts = splitName(getCell(row, layout.name));
  const isGlassPrice = hasVolumeNote || pour.price.isGlass || pour.volume?.isGlass;
  return parts && isGlassPrice && !isPourVolume(parts.volumeText) ? undefined : parts;
}

function moveVolume(dataRow: DataRow, { name, volumeText }: NameParts): DataRow {
  const { row, layout } = dataRow;
  if (!layout.name) return dataRow;
  const volume = layout.pours[0]?.volume ?? { index: row.cells.length, title: layout.name.title };
  const cells = [...row.cells];
  cells[layout.name.index] = name;
  cells[volume.index] = volumeText;
  const splitRow = { ...row, cells };
  return {
    ...dataRow,
    row: splitRow,
    pourRows: dataRow.pourRows.map((pourRow) => (pourRow === row ? splitRow : pourRow)),
    layout: { ...layout, pours: layout.pours.map((pour) => ({ ...pour, volume })) },
    nameWithVolume: getCell(row, layout.name),
  };
}

/** Moves the volume of a name such as `Ryzlink 0,1 l` to a volume column, if any name has a pour's. */
export function extractNameVolumes(dataRows: DataRow[], hasVolumeNote: boolean): DataRow[] {
  const nameParts = dataRows.map((dataRow) => findNameParts(dataRow, hasVolumeNote));
  if (!nameParts.some((parts) => parts && isPourVolume(parts.volumeText))) return dataRows;
  return dataRows.map((dataRow, index) => {
    const parts = nameParts[index];
    return parts ? moveVolume(dataRow, parts) : dataRow;
  });
}
