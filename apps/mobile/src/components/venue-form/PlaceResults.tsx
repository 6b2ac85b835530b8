import type { Place } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/MenuRow";
import { Notice } from "@/components/Notice";
import { QueryBoundary } from "@/components/QueryBoundary";
import { RowGroup } from "@/components/RowGroup";
import { Skeleton } from "@/components/Skeleton";
import { usePlaceSearchQuery } from "@/hooks/places/use-place-search-query";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { formatPlaceRegion } from "@/lib/discovery/search-labels";

const MAX_PLACE_COUNT = 5;

type PlaceResultsProps = { text: string; onSelect: (place: Place) => void };

export function PlaceResults({ text, onSelect }: PlaceResultsProps): ReactElement {
  const { t } = useTranslation();
  const placesQuery = usePlaceSearchQuery(useDebouncedValue(text));

  return (
    <QueryBoundary query={placesQuery} skeleton={<Skeleton rowCount={1} isPadded={false} />}>
      {(places) =>
        places.length === 0 ? (
          <Notice icon="map-marker-question-outline" message={t("discovery.search.notFound")} />
        ) : (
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
        )
      }
    </QueryBoundary>
  );
}
