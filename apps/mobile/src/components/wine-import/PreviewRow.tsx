import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/kit/layout/Section";
import { formatCellLocation, listFieldChanges } from "@/lib/wine-import-labels";
import { useLanguage } from "@/stores/preferences-store";
import type { PreviewItem } from "./preview-items";
import { PreviewWineCard } from "./PreviewWineCard";
import { RowMessageCard } from "./RowMessageCard";

type PreviewRowProps = { item: PreviewItem; deactivateMissing: boolean };

export function PreviewRow({ item, deactivateMissing }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  if (item.type === "wine") {
    const { wine, group } = item;
    const hasChanges = group === "created" || group === "updated";
    return (
      <PreviewWineCard
        wine={wine}
        changes={hasChanges ? listFieldChanges(wine.previous, wine, language, t) : []}
      />
    );
  }
  if (item.type === "skippedRow") {
    return (
      <RowMessageCard
        location={formatCellLocation(item.skippedRow, t)}
        message={item.skippedRow.value}
      />
    );
  }

  const descriptions: Partial<Record<PreviewItem["group"], string>> = {
    missing: t(
      deactivateMissing
        ? "wineImport.preview.missingDeactivated"
        : "wineImport.preview.missingKept",
    ),
    skippedRows: t("wineImport.preview.skippedRowsHint"),
  };
  return (
    <Section title={t(`wineImport.group.${item.group}`)} description={descriptions[item.group]} />
  );
}
