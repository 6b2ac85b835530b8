import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Icon } from "@/components/Icon";
import { SecondaryText } from "@/components/SecondaryText";
import { useColors } from "@/hooks/use-colors";
import type { IconName } from "@/lib/icons";
import { RADIUS, SPACING } from "@/lib/theme";

const THUMBNAIL_SIZE = 44;

type SuggestionRowProps = {
  /** An icon, or an image that fills the thumbnail. */
  thumbnail: IconName | ReactElement;
  title: string;
  titleVariant?: "bodyLarge" | "titleMedium";
  description?: string;
  trailingText?: string;
  onPress: () => void;
};

export function SuggestionRow({
  thumbnail,
  title,
  titleVariant = "bodyLarge",
  description,
  trailingText,
  onPress,
}: SuggestionRowProps): ReactElement {
  const colors = useColors();

  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      <View style={styles.row}>
        <View style={[styles.thumbnail, { backgroundColor: colors.primaryContainer }]}>
          {typeof thumbnail === "string" ? (
            <Icon source={thumbnail} size={22} color={colors.primary} />
          ) : (
            thumbnail
          )}
        </View>
        <View style={styles.texts}>
          <Text variant={titleVariant} numberOfLines={2}>
            {title}
          </Text>
          {description !== undefined && (
            <SecondaryText variant="bodySmall" numberOfLines={2}>
              {description}
            </SecondaryText>
          )}
        </View>
        {trailingText !== undefined && <Text variant="labelMedium">{trailingText}</Text>}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  texts: { flex: 1 },
});
