import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/kit/layout/Screen";
import { ImportErrorList } from "@/components/wine-import/ImportErrorList";
import { ImportSourcePicker } from "@/components/wine-import/ImportSourcePicker";
import { PasteCellsSheet } from "@/components/wine-import/PasteCellsSheet";
import { WineImportPreview } from "@/components/wine-import/WineImportPreview";
import { useOperatorVenueQuery } from "@/hooks/operator/use-operator-venue";
import { useBackAction } from "@/hooks/use-back-action";
import { useFormExit } from "@/hooks/use-form-exit";
import { useWineImport } from "@/hooks/wine-import/use-wine-import";

export default function WineImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const { data: venue } = useOperatorVenueQuery(venueId);
  const { preview, closePreview, filePreview, textPreview, confirmation } = useWineImport(venueId);
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false);
  const sourceName = preview && (preview.fileName ?? t("wineImport.paste.sourceName"));
  const hasUnsavedInput = preview !== undefined || textPreview.variables !== undefined;

  useFormExit(hasUnsavedInput, confirmation.data?.errorCount === 0);
  useBackAction(preview !== undefined, closePreview);

  return (
    <Screen
      title={t(preview ? "wineImport.preview.title" : "wineImport.title")}
      subtitle={[venue?.name, sourceName].filter(Boolean).join(" · ")}
      onBack={preview && closePreview}
    >
      {!preview && (
        <ImportSourcePicker
          venueId={venueId}
          filePreview={filePreview}
          onPaste={() => setIsPasteSheetOpen(true)}
        />
      )}
      {preview?.result.errorCount === 0 && (
        <WineImportPreview
          result={preview.result}
          confirmation={confirmation}
          onConfirm={(deactivateMissing) =>
            confirmation.mutate({ source: preview, deactivateMissing })
          }
        />
      )}
      {preview && preview.result.errorCount > 0 && (
        <ImportErrorList
          result={preview.result}
          retryLabel={t(
            preview.fileName ? "wineImport.errors.pickAgain" : "wineImport.errors.editCells",
          )}
          onRetry={preview.fileName ? filePreview.mutate : () => setIsPasteSheetOpen(true)}
        />
      )}
      {isPasteSheetOpen && (
        <PasteCellsSheet mutation={textPreview} onDismiss={() => setIsPasteSheetOpen(false)} />
      )}
    </Screen>
  );
}
