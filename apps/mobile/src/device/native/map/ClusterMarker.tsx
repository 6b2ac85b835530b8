import { PALETTE } from "@decivino/common";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";
import { Text } from "react-native-paper";
import { MARKER_DIAMETER, type MapMarker, type MapViewProps } from "../../map-view";

type ClusterMarkerProps = MapMarker & Pick<MapViewProps, "colorScheme" | "onMarkerPress">;

export const ClusterMarker = memo(function ClusterMarker({
  id,
  lat,
  lng,
  accessibilityLabel,
  venueCount,
  isSelected,
  isClosed,
  colorScheme,
  onMarkerPress,
}: ClusterMarkerProps): ReactElement {
  const { primary, onPrimary, surface, onSurface, onSurfaceVariant } = PALETTE[colorScheme];
  const unselectedColors = isClosed ? [surface, onSurfaceVariant] : [primary, onPrimary];
  const [backgroundColor, color] = isSelected ? [onSurface, surface] : unselectedColors;

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onMarkerPress?.(id)}
    >
      {/* Android sizes the bitmap from the first native child, so this view must not be flattened. */}
      <View
        collapsable={false}
        accessible
        accessibilityLabel={accessibilityLabel}
        style={[styles.circle, { backgroundColor, borderColor: color }]}
      >
        <Text variant="labelSmall" allowFontScaling={false} style={{ color }}>
          {venueCount}
        </Text>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  circle: {
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    borderRadius: MARKER_DIAMETER / 2,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
