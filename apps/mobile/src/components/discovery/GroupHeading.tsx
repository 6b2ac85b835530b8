import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SPACING } from "@/lib/theme";

type GroupHeadingProps = { title: string };

export function GroupHeading({ title }: GroupHeadingProps): ReactElement {
  return (
    <SecondaryText role="heading" variant="labelMedium" style={styles.heading}>
      {title}
    </SecondaryText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
