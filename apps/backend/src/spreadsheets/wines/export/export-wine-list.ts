import { createWineIdentityKey } from "@decivino/common";
import type { Language, StoredWine } from "@decivino/validators";
import { groupItems } from "../../../group-items";
import { writeWineList } from "./write-wine-list";

/** Returns the active wines as CSV. Only a wine with a duplicate, active or not, has its ID in it. */
export function exportWineList(storedWines: readonly StoredWine[], language: Language): string {
  const groups = [...groupItems(storedWines, (wine) => createWineIdentityKey(wine)).values()];
  const duplicates = new Set(groups.filter((group) => group.length > 1).flat());
  const wines = storedWines
    .filter(({ active }) => active)
    .map((wine) => (duplicates.has(wine) ? wine : { ...wine, id: undefined }));
  return writeWineList(wines, language);
}
