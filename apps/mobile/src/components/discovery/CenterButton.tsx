import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import type { SearchCenter } from "@/lib/discovery/search-area";
import { formatCenterName } from "@/lib/discovery/search-labels";
import { useLanguage } from "@/stores/preferences-store";

type CenterButtonProps = { center: SearchCenter; onPress: () => void };

export function CenterButton({ center, onPress }: CenterButtonProps): ReactElement {
  const { t } = useTranslation();
  const name = formatCenterName(center, useLanguage(), t);

  return (
    <ActionButton
      mode="text"
      icon={center.kind === "position" ? "crosshairs-gps" : "map-marker-outline"}
      label={name}
      accessibilityLabel={t("wineSearch.changePlace", { name })}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { maxWidth: "100%" } });
