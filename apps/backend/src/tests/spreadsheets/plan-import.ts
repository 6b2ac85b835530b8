import type { StoredWine } from "../../spreadsheets/wines/match-wines";
import { planWineImport } from "../../spreadsheets/wines/plan-wine-import";
import { readWineList } from "../../spreadsheets/wines/read-wine-list";

/** Plans the import of a file, or of CSV lines, for a Czech venue. */
export async function planImport(file: Uint8Array | string[], storedWines: StoredWine[] = []) {
  const bytes = Array.isArray(file) ? Buffer.from(file.join("\n")) : file;
  return planWineImport(await readWineList(bytes), storedWines, {
    defaultCurrency: "CZK",
    deactivateMissing: false,
  });
}
