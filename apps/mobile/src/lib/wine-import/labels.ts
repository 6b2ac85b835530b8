import {
  formatAmount,
  formatMoney,
  formatVolume,
  formatWineName,
  formatWineOrigin,
  hasErrorCode,
  listWineTraitLabels,
} from "@decivino/common";
import {
  LIMITS,
  type DraftPour,
  type DraftRow,
  type Language,
  type StoredWine,
} from "@decivino/validators";
import type { TFunction } from "i18next";
import { translateError } from "@/lib/error-messages";
import type { ReviewRow } from "./review";

/** A value that was added has no `previous`, and one that was removed has no `next`. */
export type FieldChange = { label: string; previous?: string; next?: string };

type DescribedWine = DraftRow | StoredWine;

export function formatDraftTitle(
  { name, designation, vintage }: DescribedWine,
  t: TFunction,
): string {
  const title = formatWineName({
    name: name ?? t("wineImport.row.unnamed"),
    designation: designation ?? "",
  });
  return vintage === null ? title : `${title} ${vintage}`;
}

export function formatDraftStyle(wine: DescribedWine, language: Language, t: TFunction): string {
  return [
    wine.colour && t(`vocabulary.colour.${wine.colour}`),
    wine.sparkling && t("vocabulary.sparkling"),
    ...listWineTraitLabels(wine, t),
    formatWineOrigin({ ...wine, region: wine.region ?? "" }, language),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function formatDraftPrice(
  { priceMinor }: DraftPour,
  { currency }: DescribedWine,
  language: Language,
): string {
  if (priceMinor === null) return "?";
  return currency
    ? formatMoney(priceMinor, currency, language)
    : formatAmount(priceMinor, language);
}

/** Lists every pour of `row`, and whatever else differs from its stored wine. */
export function listFieldChanges(row: ReviewRow, language: Language, t: TFunction): FieldChange[] {
  const storedWine = row.isIncluded && row.questions.length === 0 ? row.storedWine : undefined;
  const storedPrices = new Map(
    storedWine &&
      [storedWine, ...storedWine.extraPours].map((pour) => [
        pour.glassMl,
        formatDraftPrice(pour, storedWine, language),
      ]),
  );
  const pours = row.pours.map((pour) => {
    const [previous, next] = [
      storedPrices.get(pour.glassMl ?? 0),
      formatDraftPrice(pour, row, language),
    ];
    const label =
      pour.glassMl === null ? t("wineImport.row.unknownSize") : formatVolume(pour.glassMl);
    return { label, previous: previous === next ? undefined : previous, next };
  });
  if (!storedWine) return pours;

  const removedPours = [...storedPrices]
    .filter(([glassMl]) => !row.pours.some((pour) => pour.glassMl === glassMl))
    .map(([glassMl, previous]) => ({ label: formatVolume(glassMl), previous }));
  const formatters: [string, (wine: DescribedWine) => string | null][] = [
    [t("wineImport.field.name"), (wine) => formatDraftTitle(wine, t)],
    [t("wineImport.field.producer"), ({ producer }) => producer],
    [t("wineImport.field.category"), (wine) => formatDraftStyle(wine, language, t)],
    [t("wineImport.field.description"), ({ description }) => description],
  ];
  const otherChanges = formatters
    .map(([label, formatField]) => ({
      label,
      previous: formatField(storedWine) || undefined,
      next: formatField(row) || undefined,
    }))
    .filter(({ previous, next }) => previous !== next);
  return [...pours, ...removedPours, ...otherChanges];
}

/** Says how to fix a refused file; other failures keep their usual text. */
export function translateFileError(error: Error, t: TFunction): string {
  if (hasErrorCode(error, "payload_too_large")) return t("wineImport.fileError.tooLarge");
  if (hasErrorCode(error, "unsupported_media_type")) return t("wineImport.fileError.unsupported");
  if (hasErrorCode(error, "edit_conflict")) return t("wineImport.review.listChanged");
  if (hasErrorCode(error, "wine_limit_reached"))
    return t("wineImport.fileError.tooManyWines", { limit: LIMITS.winesPerVenue });
  return translateError(error, t);
}
