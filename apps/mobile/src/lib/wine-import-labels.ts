import { formatMoney, formatVolume, hasErrorCode } from "@decivino/common";
import {
  isImportErrorCode,
  LIMITS,
  type ImportError,
  type Language,
  type RowLocation,
  type WineFields,
} from "@decivino/validators";
import type { TFunction } from "i18next";
import { translateError } from "./error-messages";

/** A pour that was added has no `previous` value, and one that was removed has no `next` value. */
export type FieldChange = { label: string; previous?: string; next?: string };

/** Maps each volume to its price, the standard glass first. */
function formatPourPrices(wine: WineFields, language: Language): Map<string, string> {
  return new Map(
    [wine, ...wine.extraPours].map(({ glassMl, priceMinor }) => [
      formatVolume(glassMl),
      formatMoney(priceMinor, wine.currency, language),
    ]),
  );
}

/** For a new wine, which has no `previous`, lists its pours and whether it starts inactive. */
export function listFieldChanges(
  previous: WineFields | undefined,
  next: WineFields,
  language: Language,
  t: TFunction,
): FieldChange[] {
  function compareField(
    label: string,
    formatField: (wine: WineFields) => string | undefined,
  ): FieldChange {
    return { label, previous: previous && formatField(previous), next: formatField(next) };
  }
  const volumes = new Set(
    [next, previous ?? next].flatMap((wine) => [...formatPourPrices(wine, language).keys()]),
  );
  const pours = [...volumes].map((volume) =>
    compareField(volume, (wine) => formatPourPrices(wine, language).get(volume)),
  );
  const status = compareField(t("wineImport.field.status"), ({ active }) =>
    t(active ? "wineImport.field.active" : "wineImport.field.inactive"),
  );
  if (!previous) return next.active ? pours : [status, ...pours];

  return [
    status,
    compareField(t("wineImport.field.standardGlass"), ({ glassMl }) => formatVolume(glassMl)),
    ...pours,
    compareField(t("wineImport.field.description"), ({ description }) => description || undefined),
  ].filter((change) => change.previous !== change.next);
}

export function formatCellLocation(
  { sheet, row, column }: RowLocation & { column?: string | null },
  t: TFunction,
): string {
  return [
    sheet && t("wineImport.location.sheet", { sheet }),
    t("wineImport.location.row", { row }),
    column && t("wineImport.location.column", { column }),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function translateRowError({ code, value }: ImportError, t: TFunction): string {
  return t(`wineImport.errorCode.${isImportErrorCode(code) ? code : "invalid_value"}`, { value });
}

/** Says how to fix a refused file; other failures keep their usual text. */
export function translateFileError(error: Error, t: TFunction): string {
  if (hasErrorCode(error, "payload_too_large")) return t("wineImport.fileError.tooLarge");
  if (hasErrorCode(error, "unsupported_media_type")) return t("wineImport.fileError.unsupported");
  if (hasErrorCode(error, "wine_limit_reached"))
    return t("wineImport.fileError.tooManyWines", { limit: LIMITS.winesPerVenue });
  return translateError(error, t);
}
