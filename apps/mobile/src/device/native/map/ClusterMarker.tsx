import { PALETTE } from "@decivino/common";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";
import { Text } from "react-native-paper";
import type { MapMarker, MapViewProps } from "../../map-view";

type ClusterMarkerProps = MapMarker & Pick<MapViewProps, "colorScheme" | "onMarkerPress">;

const DIAMETER = 44;

export const ClusterMarker = memo(function ClusterMarker({
  id,
  lat,
  lng,
  accessibilityLabel,
  venueCount,
  colorScheme,
  onMarkerPress,
}: ClusterMarkerProps): ReactElement {
  const { primary, onPrimary } = PALETTE[colorScheme];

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
        style={[styles.circle, { backgroundColor: primary, borderColor: onPrimary }]}
      >
        <Text variant="labelLarge" allowFontScaling={false} style={{ color: onPrimary }}>
          {venueCount}
        </Text>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    borderWidth: 2.5,
    alignItems: "center",
    justifyContent: "center",
  },
});
