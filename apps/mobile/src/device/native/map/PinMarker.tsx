import { memo, type ReactElement } from "react";
import { Image, Platform, type ImageRequireSource } from "react-native";
import { Marker } from "react-native-maps";
import type { MapMarker, MapViewProps } from "../../map-view";

type PinMarkerProps = MapMarker & Pick<MapViewProps, "colorScheme" | "onMarkerPress">;

const NORMAL_PIN = {
  size: { width: 44, height: 55 },
  zIndex: 1,
  light: require<ImageRequireSource>("../../../../assets/map/pin-light.png"),
  dark: require<ImageRequireSource>("../../../../assets/map/pin-dark.png"),
};

const SELECTED_PIN = {
  size: { width: 56, height: 70 },
  zIndex: 2,
  light: require<ImageRequireSource>("../../../../assets/map/pin-selected-light.png"),
  dark: require<ImageRequireSource>("../../../../assets/map/pin-selected-dark.png"),
};

export const PinMarker = memo(function PinMarker({
  id,
  lat,
  lng,
  accessibilityLabel,
  isSelected,
  colorScheme,
  onMarkerPress,
}: PinMarkerProps): ReactElement {
  const pin = isSelected ? SELECTED_PIN : NORMAL_PIN;

  // Android rasterises a child before its image loads. iOS loads the `image` prop through
  // RCTBridge, which React Native no longer provides. Each platform gets the form that it can draw.
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      centerOffset={{ x: 0, y: -pin.size.height / 2 }}
      zIndex={pin.zIndex}
      image={Platform.OS === "android" ? pin[colorScheme] : undefined}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onMarkerPress?.(id)}
    >
      {Platform.OS === "ios" && (
        <Image source={pin[colorScheme]} style={pin.size} alt={accessibilityLabel} />
      )}
    </Marker>
  );
});
