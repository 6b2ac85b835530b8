import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from "react-native";
import { Text } from "react-native-paper";
import Animated, { type CSSTransitionProperties } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "@/components/kit/controls/IconAction";
import { useColors } from "@/hooks/use-colors";
import { navigateBack } from "@/lib/navigation";
import { LIMITED_FONT_SCALE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";
import { DeferredContent } from "./DeferredContent";

const COVER_ASPECT_RATIO = 16 / 10;
const MAX_COVER_HEIGHT = 400;
const BAR_HEIGHT = TOUCH_TARGET_SIZE + 2 * SPACING.sm;

const FADE_TRANSITION = {
  transitionProperty: "opacity",
  transitionDuration: 150,
} satisfies CSSTransitionProperties;

type ScrollProps = Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle">;

type CoverScreenProps = {
  /** Appears in the top bar once the cover has scrolled away. */
  title: string;
  /** Fills the cover. It must be dark enough for a light status bar. */
  picture: ReactNode;
  renderActions?: (isFloating: boolean) => ReactNode;
  /** Renders `cover` first inside a `ScrollContent` or a `CardList` that receives `scrollProps`. */
  children: (cover: ReactElement, scrollProps: ScrollProps) => ReactNode;
};

/** A screen that starts with an edge-to-edge picture, under controls that turn into a top bar. */
export function CoverScreen({
  title,
  picture,
  renderActions,
  children,
}: CoverScreenProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const pictureHeight = Math.min(
    useWindowDimensions().width / COVER_ASPECT_RATIO,
    MAX_COVER_HEIGHT,
  );
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const background = { backgroundColor: colors.background };

  const scrollProps: ScrollProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) =>
      setIsCoverVisible(nativeEvent.contentOffset.y < pictureHeight - BAR_HEIGHT - SPACING.xl),
  };
  const cover = (
    <View style={[styles.cover, { height: pictureHeight + insets.top }]}>
      <View style={StyleSheet.absoluteFill}>{picture}</View>
      <View
        style={[styles.statusBarScrim, { height: insets.top, backgroundColor: colors.scrim }]}
      />
      <View style={[styles.contentEdge, background]} />
    </View>
  );

  return (
    <View style={[styles.fill, background]}>
      {isFocused && isCoverVisible && <StatusBar style="light" />}
      <View style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
        <DeferredContent>
          <Animated.View
            style={[
              styles.barBackground,
              background,
              { borderColor: colors.outlineVariant, opacity: isCoverVisible ? 0 : 1 },
              isCoverVisible && styles.inert,
              FADE_TRANSITION,
            ]}
          />
        </DeferredContent>
        <IconAction
          icon="arrow-left"
          label={t("common.back")}
          isFloating={isCoverVisible}
          onPress={navigateBack}
        />
        <View aria-hidden style={[styles.fill, styles.inert]}>
          {!isCoverVisible && (
            <Text
              variant="titleMedium"
              numberOfLines={1}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {title}
            </Text>
          )}
        </View>
        {renderActions?.(isCoverVisible)}
      </View>
      {children(cover, scrollProps)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: "none" },
  cover: {
    justifyContent: "space-between",
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.lg,
  },
  statusBarScrim: { opacity: 0.25 },
  contentEdge: {
    height: SPACING.xl,
    marginBottom: -1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  bar: {
    position: "absolute",
    zIndex: 1,
    width: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    pointerEvents: "box-none",
  },
  barBackground: { ...StyleSheet.absoluteFill, borderBottomWidth: StyleSheet.hairlineWidth },
});
