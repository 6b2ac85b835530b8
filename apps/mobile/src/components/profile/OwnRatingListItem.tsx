import type { RatingDetail } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { IconAction } from "@/components/kit/controls/IconAction";
import { Tag } from "@/components/kit/status/Tag";
import { CriterionScores } from "@/components/rating/CriterionScores";
import { RatingCard } from "@/components/rating/RatingCard";
import { RatingVisibilityNotice } from "@/components/rating/RatingVisibilityNotice";
import { WineGlassIcon } from "@/components/wine/WineGlassIcon";
import { getRatingTargetId } from "@/hooks/ratings/use-own-rating-query";
import { useRatingDeletion } from "@/hooks/ratings/use-rating-mutations";
import { useColors } from "@/hooks/use-colors";
import { useFindWineNearby } from "@/hooks/wines/use-find-wine-nearby";
import { formatRatingTarget } from "@/lib/own-ratings";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";

type OwnRatingListItemProps = { rating: RatingDetail; onEdit: (rating: RatingDetail) => void };

export function OwnRatingListItem({ rating, onEdit }: OwnRatingListItemProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const { requestDeletion, isPending } = useRatingDeletion(rating);
  const findWineNearby = useFindWineNearby();
  const name = formatRatingTarget(rating, t);
  const wine = rating.type === "wine" ? rating.wineSummary : null;
  const attributes = wine ? [t(`vocabulary.colour.${wine.colour}`), wine.producer] : [];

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
      icon={wine && <WineGlassIcon wine={wine} />}
      details={
        rating.type === "wine" ? [attributes.filter(Boolean).join(" · "), rating.venueName] : []
      }
      action={rating.isTargetPublic && openButton}
    >
      {rating.type === "venue" && <CriterionScores rating={rating} />}
      <RatingVisibilityNotice rating={rating} />
      {!rating.isTargetPublic && (
        <Tag label={t(`profile.ratings.targetUnavailable.${rating.type}`)} />
      )}
      <View style={styles.actions}>
        {rating.type === "wine" && (
          <ActionButton
            mode="text"
            icon="map-marker-radius-outline"
            label={t("profile.ratings.findNearby")}
            accessibilityLabel={t("profile.ratings.findWineNearby", { name })}
            onPress={() => findWineNearby(wine ?? { name: rating.wineName, producer: "" })}
            style={styles.findButton}
          />
        )}
        <IconAction
          icon="pencil-outline"
          color={colors.primary}
          label={t("profile.ratings.edit", { name })}
          disabled={isOffline || rating.isByOperator}
          onPress={() => onEdit(rating)}
        />
        <IconAction
          icon="trash-can-outline"
          color={colors.primary}
          label={t("profile.ratings.delete", { name })}
          disabled={isOffline || isPending}
          onPress={requestDeletion}
        />
      </View>
    </RatingCard>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    margin: -SPACING.md,
    marginTop: -SPACING.sm,
  },
  findButton: { flexShrink: 1, marginRight: "auto" },
});
