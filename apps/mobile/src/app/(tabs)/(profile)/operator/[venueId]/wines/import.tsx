import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "@/components/kit/controls/IconAction";
import { Screen } from "@/components/kit/layout/Screen";
import { DraftReview } from "@/components/wine-import/DraftReview";
import { ImportSourcePicker } from "@/components/wine-import/ImportSourcePicker";
import { PasteMenuSheet } from "@/components/wine-import/PasteMenuSheet";
import { useOperatorVenueQuery } from "@/hooks/operator/use-operator-venue";
import { useFormExit } from "@/hooks/use-form-exit";
import { useWineImport } from "@/hooks/wine-import/use-wine-import";
import { requestConfirmation } from "@/stores/confirmation-store";
import { setImportSession } from "@/stores/wine-import-store";

export default function WineImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const { data: venue } = useOperatorVenueQuery(venueId);
  const { session, fileDraft, textDraft, columnChange, publication } = useWineImport(venueId);
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false);
  const hasNoRows = session?.draft.rows.length === 0;
  // The published review stays visible while the screen closes.
  const review = publication.isSuccess ? publication.variables : session;
  const isReviewing = review !== undefined && !hasNoRows && !fileDraft.isPending;
  const sourceName = isReviewing && (review.source.name ?? t("wineImport.paste.sourceName"));

  useFormExit(false, publication.isSuccess);

  function confirmRestart(): void {
    requestConfirmation({
      title: t("wineImport.restart.title"),
      message: t("wineImport.restart.message"),
      confirmLabel: t("wineImport.restart.action"),
      isDestructive: true,
      onConfirm: () => setImportSession(venueId, undefined),
    });
  }

  return (
    <Screen
      title={t(isReviewing ? "wineImport.review.title" : "wineImport.title")}
      subtitle={[venue?.name, sourceName].filter(Boolean).join(" · ")}
      actions={
        isReviewing && (
          <IconAction
            icon="trash-can-outline"
            label={t("wineImport.restart.label")}
            onPress={confirmRestart}
          />
        )
      }
    >
      {isReviewing ? (
        <DraftReview
          venueId={venueId}
          session={review}
          fileDraft={fileDraft}
          columnChange={columnChange}
          publication={publication}
        />
      ) : (
        <ImportSourcePicker
          venueId={venueId}
          fileDraft={fileDraft}
          hasNoRows={hasNoRows}
          onPaste={() => setIsPasteSheetOpen(true)}
        />
      )}
      {isPasteSheetOpen && (
        <PasteMenuSheet mutation={textDraft} onDismiss={() => setIsPasteSheetOpen(false)} />
      )}
    </Screen>
  );
}
