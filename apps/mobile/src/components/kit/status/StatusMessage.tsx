import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useColors } from "@/hooks/use-colors";
import type { IconName } from "@/lib/icons";
import { RADIUS, SPACING } from "@/lib/theme";

type StatusMessageProps = {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step, usually a button. */
  children?: ReactNode;
};

/** The empty, error or offline state of a screen or a list. It scrolls when large text does not fit. */
export function StatusMessage({
  icon,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  const colors = useColors();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
        <Icon source={icon} size={36} color={colors.primary} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="titleLarge" style={styles.centered}>
          {title}
        </Text>
        {message !== undefined && <SecondaryText style={styles.centered}>{message}</SecondaryText>}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconCircle: { padding: 20, borderRadius: RADIUS.pill },
  texts: { maxWidth: 320, gap: SPACING.sm },
  centered: { textAlign: "center" },
});
