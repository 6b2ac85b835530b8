import type { Currency, StoredWine } from "@decivino/validators";
import { EMPTY_IMPORT_HISTORY } from "../../models/import-history.model";
import { createDraft } from "../../spreadsheets/wines/draft/create-draft";
import { planOneStepImport } from "../../spreadsheets/wines/draft/one-step-import";
import { readWineList } from "../../spreadsheets/wines/reading/read-wine-list";

/** A file, or its lines. */
type Source = Uint8Array | string[];

export async function draftSource(
  source: Source,
  storedWines: StoredWine[] = [],
  currency: Currency = "CZK",
) {
  const bytes = Array.isArray(source) ? Buffer.from(source.join("\n")) : source;
  return createDraft(
    await readWineList(bytes, currency, {}),
    storedWines,
    EMPTY_IMPORT_HISTORY,
    currency,
  );
}

export async function planImport(
  source: Source,
  storedWines: StoredWine[] = [],
  currency: Currency = "CZK",
) {
  return planOneStepImport(await draftSource(source, storedWines, currency), storedWines, false)
    .result;
}

/** Returns each row as `name | colour | ml=price | questions`, or as `(name: reason)` if it is excluded. */
export async function summarizeDraft(source: Source, currency: Currency = "CZK") {
  const { rows } = await draftSource(source, [], currency);
  return rows.map(({ name, colour, sparkling, pours, questions, exclusionReason }) => {
    if (exclusionReason) return `(${name}: ${exclusionReason})`;
    const pourTexts = pours.map(
      ({ glassMl, priceMinor }) =>
        `${glassMl ?? "?"}=${priceMinor === null ? "?" : priceMinor / 100}`,
    );
    const style = `${colour ?? "?"}${sparkling ? " sparkling" : ""}`;
    return [name ?? "?", style, pourTexts.join(" "), ...questions.map(({ code }) => code)].join(
      " | ",
    );
  });
}
