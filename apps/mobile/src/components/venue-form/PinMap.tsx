import type { Coordinates } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Tag } from "@/components/kit/status/Tag";
import type { MapRegion } from "@/device/map-view";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { SPACING } from "@/lib/theme";
import { PinCheckButton } from "./PinCheckButton";

type PinMapProps = {
  camera: MapRegion;
  pin: Coordinates | undefined;
  onPress: (coordinates: Coordinates) => void;
};

/** On a device that cannot draw a map, it links to one. */
export function PinMap({ camera, pin, onPress }: PinMapProps): ReactElement | null {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const { MapView } = useAppRuntime();
  if (!MapView) return pin ? <PinCheckButton pin={pin} /> : null;

  const marker = {
    id: "pin",
    accessibilityLabel: t("claim.location.pin"),
    venueCount: 1,
    isSelected: true,
  };
  return (
    <SurfaceCard isPadded={false} style={styles.map}>
      <MapView
        camera={camera}
        markers={pin ? [{ ...marker, ...pin }] : []}
        colorScheme={dark ? "dark" : "light"}
        accessibilityLabel={t("claim.location.map")}
        onMapPress={onPress}
      />
      <View style={styles.hint}>
        <Tag tone="accent" icon="gesture-tap" label={t("claim.location.placePin")} />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  map: { height: 260 },
  hint: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    padding: SPACING.sm,
    pointerEvents: "none",
  },
});
