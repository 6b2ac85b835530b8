import { useEffectEvent, useId, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Modal, Portal, Text } from "react-native-paper";
import Animated, { type CSSAnimationProperties } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "@/components/kit/controls/IconAction";
import { AccessibilityLayer } from "@/components/kit/layout/AccessibilityLayer";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { useColors } from "@/hooks/use-colors";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { useAreBarsHidden } from "@/hooks/use-available-height";
import { useIsWideWindow } from "@/hooks/use-is-wide-window";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { useUnsavedInput } from "@/hooks/use-unsaved-input";
import { LIMITED_FONT_SCALE, MAX_DIALOG_WIDTH, RADIUS, SPACING } from "@/lib/theme";
import { confirmDiscard } from "@/runtime/discard-confirmation";
import { pushSheet } from "@/stores/sheet-store";
import { dismissToast } from "@/stores/toast-store";

const ENTER_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 160 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 180,
  animationTimingFunction: "ease-out",
} satisfies CSSAnimationProperties;

type BottomSheetProps = {
  title: string;
  onDismiss: () => void;
  /** Asks for confirmation before the sheet is dismissed. */
  isDirty?: boolean;
  /** Stays visible while the children scroll, where there is room. */
  footer?: ReactNode;
  children: ReactNode;
};

/**
 * Open while mounted, and a centred dialog in a wide window. Its content renders in a portal,
 * outside the screen's route context.
 */
export function BottomSheet({
  title,
  onDismiss,
  isDirty,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const areBarsHidden = useAreBarsHidden();
  const isDialog = useIsWideWindow();
  const paddingBottom = useKeyboardHeight() > 0 ? 0 : insets.bottom;
  const marginTop = insets.top + (areBarsHidden ? 0 : SPACING.xl);
  const sheetId = useId();
  useUnsavedInput(isDirty === true);
  const hasUnsavedInput = useEffectEvent(() => isDirty === true);
  const dismissSheet = useEffectEvent(onDismiss);

  // A layout effect runs before the portal mounts a field with `autoFocus`.
  useLayoutEffect(() => {
    // `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    dismissToast();
    return pushSheet({
      id: sheetId,
      hasUnsavedInput: () => hasUnsavedInput(),
      dismiss: () => dismissSheet(),
    });
  }, [sheetId]);

  function requestDismissal(): void {
    if (isDirty) confirmDiscard(onDismiss);
    else onDismiss();
  }

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <AccessibilityLayer sheetId={sheetId}>
          <Modal
            visible
            onDismiss={requestDismissal}
            overlayAccessibilityLabel={t("common.dismissSheet")}
            style={[styles.modal, isDialog && styles.dialogModal, { marginTop }]}
            contentContainerStyle={[styles.container, isDialog && styles.dialogContainer]}
          >
            <Animated.View
              role="dialog"
              aria-label={title}
              aria-modal
              style={[
                styles.sheet,
                isDialog && styles.dialog,
                { backgroundColor: colors.background, paddingBottom },
                // In the dark scheme, the backdrop is almost the colour of the sheet.
                { boxShadow: `0 -1px 0 ${colors.outlineVariant}` },
                !isMotionReduced && !isDialog && ENTER_ANIMATION,
              ]}
            >
              <View style={styles.header}>
                <Text
                  role="heading"
                  variant="titleLarge"
                  numberOfLines={areBarsHidden ? 1 : undefined}
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconAction icon="close" label={t("common.close")} onPress={requestDismissal} />
              </View>
              <ScrollContent isInSheet footer={footer} contentContainerStyle={styles.content}>
                {children}
              </ScrollContent>
            </Animated.View>
          </Modal>
        </AccessibilityLayer>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { justifyContent: "flex-end", marginBottom: 0 },
  container: { flexShrink: 1, maxHeight: "100%", borderRadius: RADIUS.sheet },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  dialogModal: { justifyContent: "center", marginBottom: SPACING.xl },
  dialogContainer: { width: MAX_DIALOG_WIDTH, alignSelf: "center" },
  dialog: { borderRadius: RADIUS.sheet, overflow: "hidden" },
  header: {
    flexDirection: "row",
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: SPACING.md },
  content: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
