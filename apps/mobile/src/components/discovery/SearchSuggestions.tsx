import { isUnavailableError, normalizeSearchText } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LoadingSkeleton } from "@/components/kit/status/LoadingSkeleton";
import { Notice } from "@/components/kit/status/Notice";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useVenueSuggestions } from "@/hooks/discovery/use-venue-suggestions";
import { usePlaceSearchQuery } from "@/hooks/places/use-place-search-query";
import { listLeadingVenues } from "@/lib/discovery/search-results";
import { translateError } from "@/lib/error-messages";
import { SPACING } from "@/lib/theme";
import { useSearchCenter, useSearchStore } from "@/stores/search-store";
import { SuggestionGroup } from "./SuggestionGroup";

/** Keeps the second group visible above the keyboard. */
const MAX_LEADING_ROW_COUNT = 5;
const MAX_VENUE_COUNT = 10;

type SearchSuggestionsProps = { text: string; onSelect: () => void };

export function SearchSuggestions({ text, onSelect }: SearchSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, isFetching } = usePlaceSearchQuery(text);
  const { venues, isFetching: isFetchingVenues } = useVenueSuggestions(text);
  const center = useSearchCenter();
  const recentPlaces = useSearchStore((state) => state.recentPlaces);
  const places =
    data ??
    recentPlaces.filter(({ name }) =>
      normalizeSearchText(name).includes(normalizeSearchText(text)),
    );
  const hasFuzzyPlaces = data?.[0]?.isFuzzyMatch;
  const leadingVenues = listLeadingVenues({ text, center, places, venues });
  const venueGroup = (
    <SuggestionGroup
      title={t("common.tabs.venues")}
      venues={[...new Set([...leadingVenues, ...venues])].slice(
        0,
        leadingVenues.length > 0 && places.length > 0 ? MAX_LEADING_ROW_COUNT : MAX_VENUE_COUNT,
      )}
      onSelect={onSelect}
    />
  );

  if (!error && places.length + venues.length === 0)
    return isFetching || isFetchingVenues ? (
      <LoadingSkeleton rowCount={2} />
    ) : (
      <View role="alert">
        <StatusMessage
          icon="map-marker-question-outline"
          title={t("discovery.search.notFound")}
          message={t("discovery.search.notFoundHint")}
        />
      </View>
    );

  return (
    <>
      {error && (
        <View style={styles.notice}>
          <Notice
            message={
              isUnavailableError(error) ? t("discovery.search.offline") : translateError(error, t)
            }
          />
        </View>
      )}
      {leadingVenues.length > 0 && venueGroup}
      {(!hasFuzzyPlaces || venues.length === 0) && (
        <SuggestionGroup
          title={t(`discovery.search.${hasFuzzyPlaces ? "didYouMean" : "places"}`)}
          places={venues.length > 0 ? places.slice(0, MAX_LEADING_ROW_COUNT) : places}
          onSelect={onSelect}
        />
      )}
      {leadingVenues.length === 0 && venueGroup}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
