import type { WineFields } from "@decivino/validators";
import { groupItems } from "../group-items";
import type { ListedWine } from "./merge-wine-rows";
import { createIdentityKey, listSuppliedIdentityFields } from "./wine-identity";

export type StoredWine = WineFields & { id: string };

/** Omits each inactive wine that has an active duplicate: no file could tell the two apart. */
function omitInactiveDuplicates(storedWines: readonly StoredWine[]): StoredWine[] {
  const activeKeys = new Set(
    storedWines.filter((wine) => wine.active).map((wine) => createIdentityKey(wine)),
  );
  return storedWines.filter((wine) => wine.active || !activeKeys.has(createIdentityKey(wine)));
}

function calculateSpecificity({ fields }: ListedWine): number {
  // `sparkling` counts twice, because a colour section does not exclude sparkling wines.
  return listSuppliedIdentityFields(fields).length + Number(fields.sparkling !== undefined);
}

/** Returns, for each listed wine, the stored wines that agree with every identity field that it supplies. */
export function matchWines(
  listedWines: ListedWine[],
  storedWines: readonly StoredWine[],
): Map<ListedWine, StoredWine[]> {
  const candidates = omitInactiveDuplicates(storedWines);
  const indexesByFieldSet = new Map<string, Map<string, StoredWine[]>>();
  const matchedWines = new Set<StoredWine>();
  const matchesByWine = new Map<ListedWine, StoredWine[]>();

  // A Riesling under `Sparkling` takes its match first, which leaves the still one for `White`.
  const orderedWines = [...listedWines].sort(
    (left, right) => calculateSpecificity(right) - calculateSpecificity(left),
  );
  for (const wine of orderedWines) {
    const fields = listSuppliedIdentityFields(wine.fields);
    const index =
      indexesByFieldSet.get(fields.join()) ??
      groupItems(candidates, (candidate) => createIdentityKey(candidate, fields));
    indexesByFieldSet.set(fields.join(), index);

    const matches = (index.get(createIdentityKey(wine.fields, fields)) ?? []).filter(
      (match) => !matchedWines.has(match),
    );
    if (matches[0] && matches.length === 1) matchedWines.add(matches[0]);
    matchesByWine.set(wine, matches);
  }
  return matchesByWine;
}
