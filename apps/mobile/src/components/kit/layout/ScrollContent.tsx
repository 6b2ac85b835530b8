import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { useHasLimitedHeight } from "@/hooks/use-available-height";
import { createFieldScroller, FieldScrollerContext } from "@/lib/form/field-scroller";
import { SPACING } from "@/lib/theme";
import { ScreenFooter } from "./ScreenFooter";

type ScrollContentProps = ScrollViewProps & {
  /** Fixed below the content, or its last item when the height is limited. */
  footer?: ReactNode;
  isInSheet?: boolean;
};

/** A scrolling column with the screen's edge padding. It keeps a focused input above the keyboard. */
export function ScrollContent({
  footer,
  isInSheet,
  contentContainerStyle,
  children,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const [fieldScroller] = useState(createFieldScroller);
  const hasLimitedHeight = useHasLimitedHeight();

  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentContainerStyle]}
        {...fieldScroller.scrollViewProps}
        {...scrollViewProps}
      >
        <FieldScrollerContext value={fieldScroller}>{children}</FieldScrollerContext>
        {hasLimitedHeight && footer}
      </ScrollView>
      {!hasLimitedHeight && footer !== undefined && (
        <ScreenFooter isInSheet={isInSheet}>{footer}</ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
