import type { OperatorVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconAction } from "@/components/kit/controls/IconAction";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { VenuePhoto } from "@/components/venue/VenuePhoto";
import {
  useDeletePhotoMutation,
  useUploadPhotoMutation,
} from "@/hooks/operator/use-venue-mutations";
import { RADIUS, SPACING } from "@/lib/theme";
import { requestConfirmation } from "@/stores/confirmation-store";
import { useIsOffline } from "@/stores/connectivity-store";

type PhotoEditorProps = { venue: OperatorVenue };

/** Saves at once, independently of the form around it. */
export function PhotoEditor({ venue }: PhotoEditorProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const uploadMutation = useUploadPhotoMutation(venue.id);
  const deleteMutation = useDeletePhotoMutation(venue.id);
  const hasPhoto = venue.photoUrl !== null;
  const isPending = uploadMutation.isPending || deleteMutation.isPending;

  function requestDeletion(): void {
    requestConfirmation({
      title: t("operator.photo.deletion.title"),
      message: t("operator.photo.deletion.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      onConfirm: () => deleteMutation.mutate(),
    });
  }

  return (
    <View style={styles.editor}>
      <VenuePhoto venue={venue} style={styles.photo} />
      {hasPhoto && (
        <View style={styles.deleteButton}>
          <IconAction
            icon="trash-can-outline"
            label={t("operator.photo.deletion.action")}
            isFloating
            disabled={isOffline || isPending}
            onPress={requestDeletion}
          />
        </View>
      )}
      <SecondaryText variant="bodySmall">{t("operator.photo.hint")}</SecondaryText>
      <WriteButton
        mode="tonal"
        icon="camera-outline"
        label={t(hasPhoto ? "operator.photo.replace" : "operator.photo.add")}
        isPending={isPending}
        onPress={uploadMutation.mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { maxWidth: 400, gap: SPACING.sm },
  photo: { aspectRatio: 16 / 10, borderRadius: RADIUS.card },
  deleteButton: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
});
