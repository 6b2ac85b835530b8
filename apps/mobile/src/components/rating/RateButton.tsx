import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton, type ActionButtonProps } from "@/components/kit/controls/ActionButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useRatingAccess } from "@/hooks/ratings/use-rating-access";
import { SPACING } from "@/lib/theme";

type RateButtonProps = Pick<ActionButtonProps, "label" | "mode"> & {
  venueId: string;
  onOpenForm: () => void;
  /** A secondary button on the same line. */
  children?: ReactNode;
};

/** Disabled, with the reason, while offline and for the venue's own operators. */
export function RateButton({
  venueId,
  onOpenForm,
  children,
  ...buttonProps
}: RateButtonProps): ReactElement {
  const { restrictionText, startRating } = useRatingAccess(venueId);

  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        {children}
        <ActionButton
          {...buttonProps}
          icon="star-outline"
          disabled={restrictionText !== undefined}
          onPress={() => startRating(onOpenForm)}
          style={styles.button}
        />
      </View>
      {restrictionText !== undefined && (
        <SecondaryText variant="bodySmall" style={styles.restriction}>
          {restrictionText}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 3 },
  restriction: { textAlign: "center" },
});
