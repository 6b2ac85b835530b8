import type { Language } from "@decivino/validators";
import { groupItems } from "../group-items";
import type { StoredWine } from "./match-wines";
import { createIdentityKey } from "./wine-identity";
import { writeWineList } from "./write-wine-list";

/** Returns the active wines as CSV. Only a wine with a duplicate, active or not, has its ID in it. */
export function exportWineList(storedWines: readonly StoredWine[], language: Language): string {
  const groups = [...groupItems(storedWines, createIdentityKey).values()];
  const duplicates = new Set(groups.filter((group) => group.length > 1).flat());
  const wines = storedWines
    .filter(({ active }) => active)
    .map((wine) => (duplicates.has(wine) ? wine : { ...wine, id: undefined }));
  return writeWineList(wines, language);
}
