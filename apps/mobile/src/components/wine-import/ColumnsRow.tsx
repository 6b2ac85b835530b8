import { COLUMN_FIELDS, type DraftColumn } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { ChoiceSheet } from "@/components/kit/sheets/ChoiceSheet";
import { Notice } from "@/components/kit/status/Notice";
import type { WineImport } from "@/hooks/wine-import/use-wine-import";
import { translateFileError } from "@/lib/wine-import/labels";

type ColumnsRowProps = { columns: DraftColumn[]; redraft: WineImport["redraft"] };

function getField(column: DraftColumn): (typeof COLUMN_FIELDS)[number] {
  return COLUMN_FIELDS.find((field) => field === column.field) ?? "ignored";
}

/** Names the columns that are not imported, and opens a sheet that assigns a field to any column. */
export function ColumnsRow({ columns, redraft }: ColumnsRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedColumn, setSelectedColumn] = useState<DraftColumn>();
  const formatTitle = ({ title }: DraftColumn): string => title || t("wineImport.columns.untitled");
  const ignoredTitles = columns.filter((column) => getField(column) === "ignored").map(formatTitle);

  return (
    <>
      <RowGroup>
        <MenuRow
          icon="file-table-outline"
          title={t("wineImport.columns.title")}
          description={
            ignoredTitles.length > 0
              ? t("wineImport.columns.ignored", { columns: ignoredTitles.join(", ") })
              : t("wineImport.columns.allRead")
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <BottomSheet title={t("wineImport.columns.title")} onDismiss={() => setIsSheetOpen(false)}>
          {redraft.error && (
            <Notice tone="negative" message={translateFileError(redraft.error, t)} />
          )}
          <RowGroup>
            {columns.map((column) => (
              <MenuRow
                key={column.key}
                title={`${formatTitle(column)} → ${t(`wineImport.field.${getField(column)}`)}`}
                description={column.example}
                disabled={redraft.isPending}
                onPress={() => setSelectedColumn(column)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
      {selectedColumn && (
        <ChoiceSheet
          title={formatTitle(selectedColumn)}
          choices={COLUMN_FIELDS.map((value) => ({ value, label: t(`wineImport.field.${value}`) }))}
          selectedValue={getField(selectedColumn)}
          onSelect={(field) => redraft.request({ [selectedColumn.key]: field })}
          onDismiss={() => setSelectedColumn(undefined)}
        />
      )}
    </>
  );
}
