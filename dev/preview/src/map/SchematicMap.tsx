import type { ReactElement } from "react";
import type { MapViewProps } from "@/device/map-view";
import { Basemap } from "./Basemap";
import { MapOverlay } from "./MapOverlay";
import "./schematic-map.css";
import { useLeafletMap } from "./use-leaflet-map";
import { VenueMarker } from "./VenueMarker";

type SchematicMapProps = MapViewProps & { backendUrl: string };

export function SchematicMap(props: SchematicMapProps): ReactElement {
  const { markers, userPosition, colorScheme, onMarkerPress } = props;
  const [map, setContainer] = useLeafletMap(props);

  return (
    <div
      className="map"
      role="region"
      aria-label={props.accessibilityLabel}
      style={{ colorScheme }}
    >
      {map && <Basemap {...props} map={map} />}
      <div ref={setContainer} />
      {map && userPosition && (
        <MapOverlay map={map} position={userPosition} zIndexOffset={-1000}>
          <div className="map-user-position" />
        </MapOverlay>
      )}
      {map &&
        markers.map((marker) => (
          <MapOverlay
            key={marker.id}
            map={map}
            position={marker}
            zIndexOffset={marker.isSelected ? 1000 : 0}
          >
            <VenueMarker marker={marker} onPress={() => onMarkerPress?.(marker.id)} />
          </MapOverlay>
        ))}
      <small className="map-credit" lang="en" style={{ marginBottom: props.insets?.bottom }}>
        Schematic map · places © GeoNames
      </small>
    </div>
  );
}
