import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SPACING } from "@/lib/theme";

type SectionProps = { title: string; description?: string; children?: ReactNode };

export function Section({ title, description, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        {description !== undefined && (
          <SecondaryText variant="bodySmall">{description}</SecondaryText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.sm },
  heading: { gap: SPACING.xs },
});
