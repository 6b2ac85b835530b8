import { isDeepStrictEqual } from "node:util";
import type { StoredWine, WineImportResult, WineReview } from "@decivino/validators";
import { InvalidFieldError } from "../../../errors";

type WineChanges = Pick<
  WineImportResult,
  "created" | "updated" | "unchanged" | "missing" | "deactivated"
>;

/** Returns the changes that turn `storedWines` into the reviewed list. */
export function planChanges(
  { wines, deactivatedWineIds }: Pick<WineReview, "wines" | "deactivatedWineIds">,
  storedWines: StoredWine[],
): WineChanges {
  const changes: WineChanges = {
    created: [],
    updated: [],
    unchanged: [],
    missing: [],
    deactivated: [],
  };
  const unlistedWinesById = new Map(storedWines.map((wine) => [wine.id, wine]));

  for (const [index, { sourceKey, wineId, ...values }] of wines.entries()) {
    const fields = { ...values, active: true };
    if (wineId === null) {
      changes.created.push(fields);
      continue;
    }
    const storedWine = unlistedWinesById.get(wineId);
    if (!storedWine) {
      throw new InvalidFieldError(
        `wines.${index}.wineId`,
        `${wineId} must be a wine of this venue that no other row has`,
      );
    }
    unlistedWinesById.delete(wineId);
    const { id, ...previous } = storedWine;
    if (isDeepStrictEqual(fields, previous)) changes.unchanged.push(storedWine);
    else changes.updated.push({ id, ...fields, previous });
  }

  const deactivatedIds = new Set(deactivatedWineIds);
  changes.missing = [...unlistedWinesById.values()].filter(({ active }) => active);
  changes.deactivated = changes.missing
    .filter(({ id }) => deactivatedIds.has(id))
    .map((wine) => ({ ...wine, active: false }));
  return changes;
}
