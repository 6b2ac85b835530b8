import { limitLineBreaks } from "@decivino/validators";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";
import { SecondaryText } from "./SecondaryText";

type QuoteBlockProps = { caption: string; text: string };

export function QuoteBlock({ caption, text }: QuoteBlockProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.block, { backgroundColor: colors.surfaceVariant }]}>
      <SecondaryText variant="labelSmall">{caption}</SecondaryText>
      <Text selectable variant="bodyMedium">
        {limitLineBreaks(text)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.control },
});
