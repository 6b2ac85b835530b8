import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { PressableRow } from "@/components/kit/controls/PressableRow";
import { Icon } from "@/components/kit/primitives/Icon";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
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
  note?: string;
  onPress: () => void;
};

export function SuggestionRow({
  thumbnail,
  title,
  titleVariant = "bodyLarge",
  description,
  note,
  onPress,
}: SuggestionRowProps): ReactElement {
  const colors = useColors();

  return (
    <PressableRow
      leading={
        <View style={[styles.thumbnail, { backgroundColor: colors.primaryContainer }]}>
          {typeof thumbnail === "string" ? (
            <Icon source={thumbnail} size={22} color={colors.primary} />
          ) : (
            thumbnail
          )}
        </View>
      }
      style={styles.row}
      onPress={onPress}
    >
      <Text variant={titleVariant} numberOfLines={2}>
        {title}
      </Text>
      {description !== undefined && (
        <SecondaryText variant="bodySmall" numberOfLines={2}>
          {description}
        </SecondaryText>
      )}
      {note !== undefined && <Text variant="labelMedium">{note}</Text>}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
});
