import type { ReactElement } from "react";
import type { MapMarker } from "@/device/map-view";

type VenueMarkerProps = { marker: MapMarker; onPress: () => void };

export function VenueMarker({ marker, onPress }: VenueMarkerProps): ReactElement {
  const { accessibilityLabel, venueCount, isSelected } = marker;

  if (venueCount > 1) {
    return (
      <button className="map-cluster" aria-label={accessibilityLabel} onClick={onPress}>
        <span>{venueCount}</span>
      </button>
    );
  }
  return (
    <button
      className="map-pin"
      aria-label={accessibilityLabel}
      aria-pressed={isSelected}
      onClick={onPress}
    >
      <svg viewBox="0 0 48 48" aria-hidden>
        <path
          className="map-pin-body"
          d="M24 46C18 39 9 32 9 21a15 15 0 0 1 30 0c0 11-9 18-15 25Z"
        />
        <path className="map-pin-glass" d="M20 13h8c2.5 6 1 11-4 11s-6.5-5-4-11Zm4 11v6m-3.5 0h7" />
        <path fill="currentColor" d="M19 18h10c.5 4-1.5 6-5 6s-5.5-2-5-6Z" />
      </svg>
    </button>
  );
}
