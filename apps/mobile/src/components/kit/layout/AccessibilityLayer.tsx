import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTopSheetId } from "@/stores/sheet-store";

type AccessibilityLayerProps = {
  /** Undefined for the screens, which are below every sheet. */
  sheetId?: string;
  children: ReactNode;
};

/** Hidden from screen readers while a sheet covers it. Android ignores `aria-modal`. */
export function AccessibilityLayer({ sheetId, children }: AccessibilityLayerProps): ReactElement {
  const isCovered = useTopSheetId() !== sheetId;

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
