import type { Place, VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { formatPlaceRegion } from "@/lib/discovery/search-labels";
import type { IconName } from "@/lib/icons";
import { addRecentVenue, selectPlace } from "@/stores/search-store";
import { CompactVenueRow } from "./CompactVenueRow";
import { GroupHeading } from "./GroupHeading";
import { SuggestionRow } from "./SuggestionRow";

type SuggestionGroupProps = {
  title: string;
  places?: Place[];
  placeIcon?: IconName;
  venues?: VenueSummary[];
  onSelect: () => void;
};

/** Renders nothing when it has neither places nor venues. */
export function SuggestionGroup({
  title,
  places = [],
  placeIcon = "map-marker-outline",
  venues = [],
  onSelect,
}: SuggestionGroupProps): ReactElement | null {
  if (places.length + venues.length === 0) return null;

  return (
    <>
      <GroupHeading title={title} />
      {places.map((place) => (
        <SuggestionRow
          key={`${place.name}:${place.lat}:${place.lng}`}
          thumbnail={placeIcon}
          title={place.name}
          description={formatPlaceRegion(place)}
          onPress={() => {
            selectPlace(place);
            onSelect();
          }}
        />
      ))}
      {venues.map((venue) => (
        <CompactVenueRow
          key={venue.id}
          venue={venue}
          onOpen={(venueId) => {
            addRecentVenue(venueId);
            onSelect();
          }}
        />
      ))}
    </>
  );
}
