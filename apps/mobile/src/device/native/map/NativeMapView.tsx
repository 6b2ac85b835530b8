import { PALETTE } from "@decivino/common";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Circle, type Region } from "react-native-maps";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import type { MapRegion, MapViewProps } from "../../map-view";
import { ClusterMarker } from "./ClusterMarker";
import { PinMarker } from "./PinMarker";

const CAMERA_ANIMATION_MS = 350;
/** Apple Maps also reports a tap on a marker as a map press, once it has ruled out a double tap. */
const MAP_PRESS_DELAY_MS = 600;
const SEARCH_AREA_ALPHA_HEX = "0F";

function convertToNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function convertFromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

export function NativeMapView({
  camera,
  insets,
  markers,
  searchArea,
  userPosition,
  colorScheme,
  accessibilityLabel,
  onMarkerPress,
  onMapPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const markerPressTimeRef = useRef(0);
  // Google Maps reads `userInterfaceStyle` only at mount.
  const mapKey = Platform.OS === "android" ? colorScheme : Platform.OS;
  const [readyMapKey, setReadyMapKey] = useState<string>();
  const [hasLayout, setHasLayout] = useState(false);
  // Google Maps drops a camera move before it is ready, and cannot fit a region into a zero size.
  const canMoveCamera = readyMapKey === mapKey && hasLayout;
  const animationMs = useIsMotionReduced() ? 0 : CAMERA_ANIMATION_MS;
  const { primary } = PALETTE[colorScheme];

  useEffect(() => {
    if (canMoveCamera) mapRef.current?.animateToRegion(convertToNativeRegion(camera), animationMs);
  }, [animationMs, camera, canMoveCamera]);

  function reportMarkerPress(markerId: string): void {
    markerPressTimeRef.current = Date.now();
    onMarkerPress?.(markerId);
  }

  return (
    <MapView
      key={mapKey}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      initialRegion={convertToNativeRegion(camera)}
      mapPadding={insets && { ...insets, left: 0, right: 0 }}
      userInterfaceStyle={colorScheme}
      showsUserLocation={userPosition !== undefined}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setReadyMapKey(mapKey)}
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.height > 0) setHasLayout(true);
      }}
      onRegionChangeComplete={(region) => onRegionChange?.(convertFromNativeRegion(region))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        // A marker's press event bubbles up to the map.
        if (action === "marker-press") return;
        if (Date.now() - markerPressTimeRef.current > MAP_PRESS_DELAY_MS)
          onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
      // Google Maps reports a press on one of its own labels separately.
      onPoiClick={({ nativeEvent: { coordinate } }) =>
        onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {searchArea && (
        <Circle
          center={{ latitude: searchArea.center.lat, longitude: searchArea.center.lng }}
          radius={searchArea.radiusKm * 1000}
          strokeColor={primary}
          strokeWidth={1.5}
          fillColor={primary + SEARCH_AREA_ALPHA_HEX}
        />
      )}
      {markers.map((marker) => {
        const MarkerComponent = marker.venueCount > 1 ? ClusterMarker : PinMarker;
        // Native markers keep their first size and bitmap, so a new appearance is a new marker.
        const key = [marker.id, marker.venueCount, marker.isSelected, marker.isClosed].join();
        return (
          <MarkerComponent
            key={key}
            {...marker}
            colorScheme={colorScheme}
            onMarkerPress={reportMarkerPress}
          />
        );
      })}
    </MapView>
  );
}
