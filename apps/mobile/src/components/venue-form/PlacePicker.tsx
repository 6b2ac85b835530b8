import type { Place } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { SearchField } from "@/components/kit/controls/SearchField";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { LoadingSkeleton } from "@/components/kit/status/LoadingSkeleton";
import { Notice } from "@/components/kit/status/Notice";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { usePlaceSearchQuery } from "@/hooks/places/use-place-search-query";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { formatPlaceRegion } from "@/lib/discovery/search-labels";
import { SPACING } from "@/lib/theme";

const MAX_PLACE_COUNT = 5;

type PlacePickerProps = { onSelect: (place: Place) => void };

export function PlacePicker({ onSelect }: PlacePickerProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const placesQuery = usePlaceSearchQuery(useDebouncedValue(text));

  function renderPlaces(places: Place[]): ReactElement {
    if (places.length === 0)
      return <Notice icon="map-marker-question-outline" message={t("claim.location.notFound")} />;
    return (
      <RowGroup>
        {places.slice(0, MAX_PLACE_COUNT).map((place) => (
          <MenuRow
            key={`${place.name}:${place.lat}:${place.lng}`}
            icon="map-marker-outline"
            title={place.name}
            description={formatPlaceRegion(place)}
            trailing={null}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <View style={styles.picker}>
      <SearchField
        autoFocus
        label={t("claim.location.search")}
        value={text}
        onChangeText={setText}
      />
      {text.trim() !== "" && (
        <QueryBoundary
          query={placesQuery}
          skeleton={<LoadingSkeleton rowCount={2} isPadded={false} />}
        >
          {renderPlaces}
        </QueryBoundary>
      )}
    </View>
  );
}

// The minimum height keeps the search field still while the number of results changes.
const styles = StyleSheet.create({ picker: { minHeight: 410, gap: SPACING.md } });
