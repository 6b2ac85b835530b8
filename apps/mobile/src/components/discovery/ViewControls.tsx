import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { IconAction } from "@/components/kit/controls/IconAction";
import { useMyLocation } from "@/hooks/discovery/use-my-location";
import { useColors } from "@/hooks/use-colors";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";
import { useSearchCenter } from "@/stores/search-store";

type ViewControlsProps = { viewToggle: ReactElement | null };

/** The row at the bottom of the map and the list. */
export function ViewControls({ viewToggle }: ViewControlsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  const isCenteredOnUser = useSearchCenter()?.kind === "position";
  const { isLocating, requestLocation } = useMyLocation();

  return (
    <View style={styles.row}>
      <View style={styles.spacer} />
      {viewToggle}
      <View>
        <IconAction
          isFloating
          icon={isCenteredOnUser ? "crosshairs-gps" : "crosshairs"}
          color={colors.primary}
          label={t("discovery.myLocation")}
          disabled={isLocating}
          onPress={requestLocation}
        />
        {isLocating && (
          <ActivityIndicator
            animating={!isMotionReduced}
            hidesWhenStopped={false}
            size={TOUCH_TARGET_SIZE}
            aria-label={t("discovery.locating")}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: "box-none",
  },
  spacer: { width: TOUCH_TARGET_SIZE },
});
