import type { WineImportResult } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { CardList } from "@/components/kit/layout/CardList";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { Notice } from "@/components/kit/status/Notice";
import { translateFileError } from "@/lib/wine-import-labels";
import { listPreviewItems } from "./preview-items";
import { PreviewRow } from "./PreviewRow";
import { PreviewSummary } from "./PreviewSummary";

type WineImportPreviewProps = {
  result: WineImportResult;
  confirmation: { isPending: boolean; error: Error | null };
  onConfirm: (deactivateMissing: boolean) => void;
};

export function WineImportPreview({
  result,
  confirmation,
  onConfirm,
}: WineImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [deactivateMissing, setDeactivateMissing] = useState(false);
  const changeCount =
    result.created.length + result.updated.length + (deactivateMissing ? result.missing.length : 0);

  return (
    <>
      <CardList
        data={listPreviewItems(result)}
        tabIndex={0}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <PreviewRow item={item} deactivateMissing={deactivateMissing} />}
        ListHeaderComponent={
          <PreviewSummary
            result={result}
            deactivateMissing={deactivateMissing}
            onDeactivateMissingChange={setDeactivateMissing}
          />
        }
      />
      <ScreenFooter>
        {confirmation.error && (
          <Notice tone="negative" message={translateFileError(confirmation.error, t)} />
        )}
        <WriteButton
          label={
            changeCount > 0
              ? t("wineImport.preview.apply", { count: changeCount })
              : t("wineImport.preview.confirmUnchanged")
          }
          isPending={confirmation.isPending}
          onPress={() => onConfirm(deactivateMissing)}
        />
      </ScreenFooter>
    </>
  );
}
