import type {
  ColumnAssignments,
  DraftPour,
  DraftQuestion,
  DraftRow,
  Pour,
  ReviewedWine,
  StoredWine,
} from "@decivino/validators";

export function formatColumnAssignments(assignments: ColumnAssignments): string {
  return Object.entries(assignments)
    .map((entry) => entry.join(":"))
    .join(",");
}

export function parseColumnAssignments(text: string): ColumnAssignments {
  return Object.fromEntries(
    text
      .split(",")
      .filter(Boolean)
      .map((pair) => pair.split(":")),
  ) as ColumnAssignments;
}

/** Returns a question for each value that a wine requires and `row` lacks. */
export function listMissingValues({ name, colour, currency, pours }: DraftRow): DraftQuestion[] {
  const questions: [isMissing: boolean, DraftQuestion][] = [
    [!name, { field: "name", code: "missing_value" }],
    [!colour, { field: "colour", code: "missing_colour" }],
    [pours.some(({ glassMl }) => glassMl === null), { field: "glassMl", code: "missing_volume" }],
    [
      pours.length === 0 || pours.some(({ priceMinor }) => priceMinor === null),
      { field: "priceMinor", code: "missing_price" },
    ],
    [!currency, { field: "currency", code: "invalid_currency" }],
  ];
  return questions.flatMap(([isMissing, question]) => (isMissing ? question : []));
}

/** Returns `undefined` while `row` lacks a required value. */
export function convertDraftRow(row: DraftRow): ReviewedWine | undefined {
  const { sourceKey, wineId, name, vintage, colour, sweetness, country, tags, currency } = row;
  const [standardPour, ...extraPours] = row.pours as Pour[];
  if (!name || !colour || !currency || !standardPour || listMissingValues(row).length > 0)
    return undefined;
  return {
    sourceKey,
    wineId,
    name,
    producer: row.producer ?? "",
    vintage,
    designation: row.designation ?? "",
    colour,
    sparkling: row.sparkling ?? false,
    sweetness,
    country,
    region: row.region ?? "",
    tags,
    description: row.description ?? "",
    currency,
    ...standardPour,
    extraPours,
  };
}

/** A source that names no size changes the prices of the stored sizes. */
export function completePours(pours: DraftPour[], storedWine: StoredWine | undefined): DraftPour[] {
  if (!storedWine || pours.some(({ glassMl }) => glassMl !== null)) return pours;
  const storedPours = [
    { glassMl: storedWine.glassMl, priceMinor: storedWine.priceMinor },
    ...storedWine.extraPours,
  ];
  if (pours.length > 1 && pours.length !== storedPours.length) return pours;
  if (pours.length > 1) storedPours.sort((left, right) => left.glassMl - right.glassMl);
  const prices = pours
    .map(({ priceMinor }) => priceMinor)
    .sort((left, right) => Number(left) - Number(right));
  return storedPours.map((pour, index) =>
    index < prices.length ? { ...pour, priceMinor: prices[index] ?? null } : pour,
  );
}
