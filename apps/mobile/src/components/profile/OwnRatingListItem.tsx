import type { RatingDetail } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { IconAction } from "@/components/kit/controls/IconAction";
import { Notice } from "@/components/kit/status/Notice";
import { RatingCard } from "@/components/rating/RatingCard";
import { getRatingTargetId } from "@/hooks/ratings/use-own-rating-query";
import { useRatingDeletion } from "@/hooks/ratings/use-rating-mutations";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";

type OwnRatingListItemProps = { rating: RatingDetail; onEdit: (rating: RatingDetail) => void };

export function OwnRatingListItem({ rating, onEdit }: OwnRatingListItemProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const { requestDeletion, isPending } = useRatingDeletion(rating);
  const [name, subtitle] =
    rating.type === "wine"
      ? [rating.wineName, rating.venueName]
      : [rating.venueName, t("profile.ratings.venueRating")];
  const hiddenMessage = rating.hiddenReason
    ? t("profile.ratings.hiddenWithReason", { reason: rating.hiddenReason })
    : t("profile.ratings.hidden");

  const openButton = (
    <IconAction
      icon="chevron-right"
      color={colors.outline}
      label={t("profile.ratings.openTarget", { name })}
      onPress={() => router.push(`/${rating.type}/${getRatingTargetId(rating)}`)}
    />
  );

  return (
    <RatingCard
      rating={rating}
      title={name}
      subtitle={subtitle}
      action={rating.isTargetPublic && openButton}
    >
      {rating.hidden && <Notice tone="warning" icon="eye-off-outline" message={hiddenMessage} />}
      {!rating.isTargetPublic && <Notice message={t("profile.ratings.targetUnavailable")} />}
      <View style={styles.actions}>
        {rating.isTargetPublic && (
          <ActionButton
            mode="text"
            icon="pencil-outline"
            label={t("common.edit")}
            accessibilityLabel={t("profile.ratings.edit", { name })}
            disabled={isOffline}
            onPress={() => onEdit(rating)}
          />
        )}
        <ActionButton
          mode="text"
          icon="trash-can-outline"
          label={t("common.delete")}
          accessibilityLabel={t("profile.ratings.delete", { name })}
          disabled={isOffline}
          isPending={isPending}
          onPress={requestDeletion}
        />
      </View>
    </RatingCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.md, marginTop: -SPACING.sm },
});
