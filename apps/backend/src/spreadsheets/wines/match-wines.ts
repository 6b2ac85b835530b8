import type { WineFields } from "@decivino/validators";
import { groupItems } from "../group-items";
import type { ListedWine } from "./merge-wine-rows";
import type { ListedFields } from "./row-fields";
import { createIdentityKey, createUniqueKey, listSuppliedIdentityFields } from "./wine-identity";

export type StoredWine = WineFields & { id: string };

/** Omits each inactive wine that has an active duplicate: only an ID could tell the two apart. */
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

function createValueKey(wine: ListedFields): string {
  const pours = [wine, ...(wine.extraPours ?? [])].map((pour) => [pour.glassMl, pour.priceMinor]);
  return JSON.stringify([
    createIdentityKey(wine),
    pours,
    wine.currency,
    wine.description,
    wine.active,
  ]);
}

/** Matches the wines that have an ID: on that ID or, in another venue's export, on all their values. */
function matchDuplicates(
  listedWines: ListedWine[],
  storedWines: readonly StoredWine[],
): Map<ListedWine, StoredWine[]> {
  const matchesByWine = new Map<ListedWine, StoredWine[]>();
  const unmatchedWines = new Set(storedWines);
  for (const createKey of [createUniqueKey, createValueKey]) {
    const wines = listedWines.filter((wine) => wine.fields.id && !matchesByWine.has(wine));
    if (wines.length === 0) break;
    const index = groupItems([...unmatchedWines], createKey);
    for (const wine of wines) {
      const match = index.get(createKey(wine.fields))?.shift();
      if (!match) continue;
      unmatchedWines.delete(match);
      matchesByWine.set(wine, [match]);
    }
  }
  return matchesByWine;
}

/** Returns, for each listed wine, up to two stored wines that agree with every identity field that it supplies. */
export function matchWines(
  listedWines: ListedWine[],
  storedWines: readonly StoredWine[],
): Map<ListedWine, StoredWine[]> {
  const candidates = omitInactiveDuplicates(storedWines);
  const indexesByFieldSet = new Map<string, Map<string, StoredWine[]>>();
  const matchesByWine = matchDuplicates(listedWines, storedWines);
  const matchedWines = new Set([...matchesByWine.values()].flat());

  // A Riesling under `Sparkling` takes its match first, which leaves the still one for `White`.
  const orderedWines = listedWines
    .filter((wine) => !matchesByWine.has(wine))
    .sort((left, right) => calculateSpecificity(right) - calculateSpecificity(left));
  for (const wine of orderedWines) {
    const fields = listSuppliedIdentityFields(wine.fields);
    const index =
      indexesByFieldSet.get(fields.join()) ??
      groupItems(candidates, (candidate) => createIdentityKey(candidate, fields));
    indexesByFieldSet.set(fields.join(), index);

    const findByName = (name: string): StoredWine[] | undefined =>
      index.get(createIdentityKey({ ...wine.fields, name }, fields));
    // A stored name can contain the volume too.
    const exactMatches = wine.nameWithVolume ? findByName(wine.nameWithVolume) : undefined;
    const matches = (exactMatches ?? findByName(wine.fields.name) ?? []).filter(
      (match) => !matchedWines.has(match),
    );
    if (matches[0] && matches.length === 1) matchedWines.add(matches[0]);
    matchesByWine.set(wine, matches.slice(0, 2));
  }
  return matchesByWine;
}
