import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Text } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { useToneColors } from "@/hooks/use-tone-colors";
import { RADIUS, SPACING } from "@/lib/theme";

const REMOVAL_THRESHOLD = 96;

type SwipeToRemoveProps = {
  onRemove: () => void;
  /** Pressable children must be disabled while swiping: the end of a mouse drag presses them. */
  children: (isSwiping: boolean) => ReactNode;
};

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const { color, backgroundColor } = useToneColors("negative");
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function handleSwipeEnd(): void {
    onRemove();
    // A row that stays mounted, because the removal was refused, slides back.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_THRESHOLD}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleSwipeEnd}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor }]}>
          <Icon source="trash-can-outline" size={22} color={color} />
          <Text variant="labelLarge" style={{ color }}>
            {t("favourites.removeShort")}
          </Text>
        </View>
      )}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.card,
  },
});
