import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "@/components/kit/controls/IconAction";
import { OperatorScreen } from "@/components/operator/OperatorScreen";
import { DraftReview } from "@/components/wine-import/DraftReview";
import { ImportSourcePicker } from "@/components/wine-import/ImportSourcePicker";
import { PasteMenuSheet } from "@/components/wine-import/PasteMenuSheet";
import { useImportDiscard } from "@/hooks/wine-import/use-import-discard";
import { useWineImport } from "@/hooks/wine-import/use-wine-import";

export default function WineImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const isFocused = useIsFocused();
  const requestDiscard = useImportDiscard();
  const { isRestored, session, fileDraft, textDraft, redraft, publication } =
    useWineImport(venueId);
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false);
  const hasNoRows = session?.draft.rows.length === 0;
  // The published review stays visible while the screen closes.
  const review = publication.isSuccess ? publication.variables : session;
  const isReviewing = review !== undefined && !hasNoRows && !fileDraft.isPending;
  const sourceName = isReviewing ? review.source.name : undefined;

  useEffect(() => {
    if (publication.isSuccess && isFocused) router.dismissTo(`/operator/${venueId}/wines`);
  }, [publication.isSuccess, isFocused, venueId]);

  return (
    <OperatorScreen
      title={t(isReviewing ? "wineImport.review.title" : "wineImport.title")}
      subject={sourceName}
      actions={
        isReviewing && (
          <IconAction
            icon="trash-can-outline"
            label={t("wineImport.discard.label")}
            onPress={() => requestDiscard(venueId)}
          />
        )
      }
    >
      {isReviewing ? (
        <DraftReview
          venueId={venueId}
          session={review}
          redraft={redraft}
          publication={publication}
        />
      ) : (
        isRestored && (
          <ImportSourcePicker
            venueId={venueId}
            fileDraft={fileDraft}
            hasNoRows={hasNoRows}
            onPaste={() => setIsPasteSheetOpen(true)}
          />
        )
      )}
      {isPasteSheetOpen && (
        <PasteMenuSheet mutation={textDraft} onDismiss={() => setIsPasteSheetOpen(false)} />
      )}
    </OperatorScreen>
  );
}
