import { StyleSheet, View } from "react-native";
import type { MapViewProps } from "@/device/map-view";

export const MAP_TEST_ID = "map";

/** Native code lays out a map's markers, so the driver reads them from this view's props. */
export function MapView(mapProps: MapViewProps) {
  return <View {...mapProps} testID={MAP_TEST_ID} style={StyleSheet.absoluteFill} />;
}
