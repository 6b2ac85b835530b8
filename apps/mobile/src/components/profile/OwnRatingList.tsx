import type { RatingDetail, WineRatingDetail } from "@decivino/validators";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PagedList } from "@/components/kit/layout/PagedList";
import { EmptyCollectionMessage } from "@/components/kit/status/EmptyCollectionMessage";
import { Notice } from "@/components/kit/status/Notice";
import { WineRatingSheet } from "@/components/rating/WineRatingSheet";
import { useOwnRatingsQuery } from "@/hooks/account/use-own-ratings-query";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { OwnRatingListItem } from "./OwnRatingListItem";

export function OwnRatingList(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const query = useOwnRatingsQuery();
  const [editedRating, setEditedRating] = useState<WineRatingDetail | null>(null);

  function editRating(rating: RatingDetail): void {
    if (rating.type === "wine") setEditedRating(rating);
    else router.push(`/venue/${rating.venueId}/rate`);
  }

  return (
    <>
      {isOffline && Boolean(query.data?.length) && (
        <View style={styles.notice}>
          <Notice message={t("rating.unavailableOffline")} />
        </View>
      )}
      <PagedList
        query={query}
        renderItem={({ item }) => <OwnRatingListItem rating={item} onEdit={editRating} />}
        emptyMessage={
          <EmptyCollectionMessage
            icon="star-outline"
            title={t("profile.ratings.empty")}
            message={t("profile.ratings.emptyHint")}
            searchTarget="wines"
          />
        }
      />
      {editedRating && (
        <WineRatingSheet
          wineId={editedRating.wineId}
          wineName={editedRating.wineName}
          onDismiss={() => setEditedRating(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
