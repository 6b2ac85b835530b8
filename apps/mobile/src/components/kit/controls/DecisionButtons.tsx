import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { ActionButton, type ActionButtonProps } from "./ActionButton";

type DecisionButtonsProps = { secondary: ActionButtonProps; primary?: ActionButtonProps };

/** The two answers to a card, side by side where they fit. Disabled while offline. */
export function DecisionButtons({ secondary, primary }: DecisionButtonsProps): ReactElement {
  const isOffline = useIsOffline();

  return (
    <View style={styles.row}>
      <ActionButton mode="outlined" disabled={isOffline} style={styles.button} {...secondary} />
      {primary && (
        <ActionButton mode="tonal" disabled={isOffline} style={styles.button} {...primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
