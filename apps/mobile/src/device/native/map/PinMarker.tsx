import { memo, type ReactElement } from "react";
import { Image, Platform, type ImageRequireSource } from "react-native";
import { Marker } from "react-native-maps";
import { MARKER_DIAMETER, type MapMarker, type MapViewProps } from "../../map-view";

type PinMarkerProps = MapMarker & Pick<MapViewProps, "colorScheme" | "onMarkerPress">;

const OPEN_PIN = {
  size: { width: MARKER_DIAMETER, height: MARKER_DIAMETER },
  anchorY: 0.5,
  zIndex: 1,
  light: require<ImageRequireSource>("../../../../assets/map/pin-light.png"),
  dark: require<ImageRequireSource>("../../../../assets/map/pin-dark.png"),
};

const CLOSED_PIN = {
  ...OPEN_PIN,
  light: require<ImageRequireSource>("../../../../assets/map/pin-closed-light.png"),
  dark: require<ImageRequireSource>("../../../../assets/map/pin-closed-dark.png"),
};

const SELECTED_PIN = {
  size: { width: 36, height: 45 },
  anchorY: 1,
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
  isClosed,
  colorScheme,
  onMarkerPress,
}: PinMarkerProps): ReactElement {
  const unselectedPin = isClosed ? CLOSED_PIN : OPEN_PIN;
  const pin = isSelected ? SELECTED_PIN : unselectedPin;

  // Android rasterises a child before its image loads. iOS loads the `image` prop through
  // RCTBridge, which React Native no longer provides. Each platform gets the form that it can draw.
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={{ x: 0.5, y: pin.anchorY }}
      centerOffset={{ x: 0, y: pin.size.height * (0.5 - pin.anchorY) }}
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
