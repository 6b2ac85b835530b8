import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";
import { SecondaryText } from "./SecondaryText";
import { UserText } from "./UserText";

type QuoteBlockProps = { caption: string; text: string };

export function QuoteBlock({ caption, text }: QuoteBlockProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.block, { backgroundColor: colors.surfaceVariant }]}>
      <SecondaryText variant="labelSmall">{caption}</SecondaryText>
      <UserText selectable variant="bodyMedium" text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.control },
});
