import { normalizeSearchText } from "@decivino/common";
import type { ListedFields } from "./row-fields";

const IDENTITY_FIELDS = ["name", "producer", "vintage", "colour", "sparkling"] as const;
export type IdentityField = (typeof IDENTITY_FIELDS)[number];

export function listSuppliedIdentityFields(wine: ListedFields): IdentityField[] {
  return IDENTITY_FIELDS.filter((field) => wine[field] !== undefined);
}

/** Equal for wines whose `fields` differ only in case, diacritics, spacing and a final period. */
export function createIdentityKey(
  wine: ListedFields,
  fields: readonly IdentityField[] = IDENTITY_FIELDS,
): string {
  return fields
    .map((field) => normalizeSearchText(String(wine[field])).replace(/ |\.$/g, ""))
    .join(" ");
}

/** Also distinguishes duplicates, which are wines that agree in every identity field. */
export function createUniqueKey(wine: ListedFields): string {
  return `${createIdentityKey(wine)} ${wine.id ?? ""}`;
}
