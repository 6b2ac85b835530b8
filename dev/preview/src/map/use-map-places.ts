import type { BackendError } from "@decivino/common";
import { createDevClient, type MapPlace } from "@decivino/dev-server/dev-client";
import type { Map as LeafletMap } from "leaflet";
import { useEffect, useState } from "react";
import { useLanguage } from "@/stores/preferences-store";

/** A city's built-up area can be in view while its centre is this far outside. */
const CITY_MARGIN_METRES = 15_000;

function reportFailure(error: BackendError): void {
  // A reload cancels the request, which is not a fault.
  if (error.kind !== "network") console.error(error);
}

/** Returns the gazetteer's places in and around the view, most populous first. */
export function useMapPlaces(map: LeafletMap, backendUrl: string): MapPlace[] {
  const language = useLanguage();
  const [places, setPlaces] = useState<MapPlace[]>([]);

  useEffect(() => {
    let latestRequest: Promise<MapPlace[]> | undefined;
    function loadPlaces(): void {
      const bounds = map
        .getBounds()
        .pad(0.25)
        .extend(map.getCenter().toBounds(2 * CITY_MARGIN_METRES));
      const request = createDevClient(backendUrl).listMapPlaces({
        south: bounds.getSouth(),
        west: bounds.getWest(),
        north: bounds.getNorth(),
        east: bounds.getEast(),
        language,
      });
      latestRequest = request;
      request.then((loadedPlaces) => {
        if (request === latestRequest) setPlaces(loadedPlaces);
      }, reportFailure);
    }
    loadPlaces();
    map.on("moveend", loadPlaces);
    return () => void map.off("moveend", loadPlaces);
  }, [map, backendUrl, language]);

  return places;
}
