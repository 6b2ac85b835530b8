import { LIMITS } from "@decivino/validators";
import type { ListedWine } from "./listed-wine";

/** Rows that disagree may be different wines that differ only in a column that is not read. */
function mergeWine(target: ListedWine, wine: ListedWine): boolean {
  const newPours = wine.pours.filter(
    (pour) =>
      !target.pours.some(
        ({ glassMl, priceMinor }) => glassMl === pour.glassMl && priceMinor === pour.priceMinor,
      ),
  );
  const pours = [...target.pours, ...newPours];
  const { description } = wine.details;
  const isCompatible =
    (!wine.grapes || !target.grapes || wine.grapes === target.grapes) &&
    !wine.questions.some(({ code }) => code === "uncertain_glass") &&
    new Set(pours.map(({ glassMl }) => glassMl)).size === pours.length &&
    pours.length <= LIMITS.extraPourCount + 1 &&
    (wine.currency ?? target.currency) === (target.currency ?? wine.currency) &&
    (!description || description === (target.details.description || description));
  if (!isCompatible) return false;

  if (newPours.length > 0) target.sourceText += `\n${wine.sourceText}`;
  target.pours = pours;
  if (target.currency === undefined) target.currency = wine.currency;
  if (description) target.details.description = description;
  target.questions.push(
    ...wine.questions.filter(
      ({ code }) => !target.questions.some((question) => question.code === code),
    ),
  );
  return true;
}

/** Combines the rows that each have one pour of a wine. */
export function mergeWines(wines: ListedWine[]): ListedWine[] {
  const firstWineByKey = new Map<string, ListedWine>();
  return wines.filter((wine) => {
    if (wine.exclusionReason || !wine.details.name) return true;
    const key = `${wine.sheet}|${wine.listingKey}`;
    const firstWine = firstWineByKey.get(key);
    if (!firstWine) firstWineByKey.set(key, wine);
    else if (mergeWine(firstWine, wine)) return false;
    else
      wine.questions.push({
        field: "isIncluded",
        code: "conflicting_rows",
        value: String(firstWine.row),
      });
    return true;
  });
}
