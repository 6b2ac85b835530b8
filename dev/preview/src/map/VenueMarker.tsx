import type { ReactElement } from "react";
import type { MapMarker } from "@/device/map-view";

type VenueMarkerProps = { marker: MapMarker; onPress: () => void };

export function VenueMarker({ marker, onPress }: VenueMarkerProps): ReactElement {
  const { accessibilityLabel, venueCount, isSelected, isClosed } = marker;

  return (
    <button
      className={venueCount > 1 ? "map-cluster" : "map-pin"}
      aria-label={accessibilityLabel}
      aria-pressed={isSelected}
      data-closed={isClosed}
      onClick={onPress}
    >
      {venueCount > 1 ? (
        venueCount
      ) : (
        <svg viewBox="12 9.5 24 24" aria-hidden>
          <path
            className="map-pin-glass"
            d="M20 13h8c2.5 6 1 11-4 11s-6.5-5-4-11Zm4 11v6m-3.5 0h7"
          />
          <path fill="currentColor" d="M19 18h10c.5 4-1.5 6-5 6s-5.5-2-5-6Z" />
        </svg>
      )}
    </button>
  );
}
