import type { RatingDetail, WineRatingDetail } from "@decivino/validators";
import { router } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { SearchField } from "@/components/kit/controls/SearchField";
import { CardList } from "@/components/kit/layout/CardList";
import { EmptyCollectionMessage } from "@/components/kit/status/EmptyCollectionMessage";
import { Notice } from "@/components/kit/status/Notice";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { WineRatingSheet } from "@/components/rating/WineRatingSheet";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { createRatingSearch, formatRatingTarget } from "@/lib/own-ratings";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { OwnRatingListItem } from "./OwnRatingListItem";

const RATING_TYPES = ["wine", "venue"] as const;

type OwnRatingListProps = {
  ratings: RatingDetail[];
  isComplete: boolean;
  onRefresh: () => Promise<unknown>;
};

export function OwnRatingList({
  ratings,
  isComplete,
  onRefresh,
}: OwnRatingListProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const pullToRefreshProps = usePullToRefresh(onRefresh);
  const [inputText, setInputText] = useState("");
  const searchText = useDeferredValue(inputText);
  const [selectedType, setSelectedType] = useState<RatingDetail["type"]>();
  const [editedRating, setEditedRating] = useState<WineRatingDetail | null>(null);

  const searchRatings = useMemo(() => createRatingSearch(ratings, t), [ratings, t]);
  const matches = searchRatings(searchText);
  const listMatches = (type: RatingDetail["type"]): RatingDetail[] =>
    matches.filter((rating) => rating.type === type);
  const visibleType =
    selectedType ?? RATING_TYPES.find((type) => listMatches(type).length > 0) ?? "wine";

  const notice = (isOffline || !isComplete) && (
    <Notice message={t(isComplete ? "rating.unavailableOffline" : "profile.ratings.incomplete")} />
  );

  function editRating(rating: RatingDetail): void {
    if (rating.type === "wine") setEditedRating(rating);
    else router.push(`/venue/${rating.venueId}/rate`);
  }

  if (ratings.length === 0) {
    return (
      <EmptyCollectionMessage
        icon="star-outline"
        title={t("profile.ratings.empty")}
        message={t("profile.ratings.emptyHint")}
        searchTarget="wines"
      />
    );
  }

  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label={t("profile.ratings.search")}
          value={inputText}
          onChangeText={setInputText}
        />
      </View>
      <RadioChips
        label={t("profile.ratings.title")}
        choices={RATING_TYPES.map((value) => ({
          value,
          label: `${t(`common.tabs.${value}s`)} (${listMatches(value).length})`,
        }))}
        selectedValue={visibleType}
        onSelect={setSelectedType}
      />
      <CardList
        // The key returns a changed list to its top.
        key={visibleType + searchText}
        data={listMatches(visibleType)}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <OwnRatingListItem rating={item} onEdit={editRating} />}
        ListHeaderComponent={notice || null}
        ListHeaderComponentStyle={notice && styles.notice}
        ListEmptyComponent={
          searchText === "" ? (
            <EmptyCollectionMessage
              icon="star-outline"
              title={t(`profile.ratings.emptyByType.${visibleType}`)}
              searchTarget={`${visibleType}s`}
            />
          ) : (
            <StatusMessage
              icon="magnify"
              title={t("profile.ratings.noMatch")}
              message={t("profile.ratings.noMatchHint")}
            />
          )
        }
        {...pullToRefreshProps}
      />
      {editedRating && (
        <WineRatingSheet
          wineId={editedRating.wineId}
          wineName={formatRatingTarget(editedRating, t)}
          onDismiss={() => setEditedRating(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  notice: { paddingBottom: SPACING.md },
});
