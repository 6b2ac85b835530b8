import type { OperatorVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useConfirmWineListMutation } from "@/hooks/operator/use-venue-mutations";
import { LIMITED_FONT_SCALE, SPACING } from "@/lib/theme";
import { formatConfirmationDate } from "@/lib/wine-list";
import { useIsOffline } from "@/stores/connectivity-store";
import { useLanguage } from "@/stores/preferences-store";

type ConfirmationStatusProps = { venue: OperatorVenue };

export function ConfirmationStatus({ venue }: ConfirmationStatusProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { mutate, isPending } = useConfirmWineListMutation();

  return (
    <View style={styles.row}>
      <SecondaryText
        variant="bodySmall"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.status}
      >
        {formatConfirmationDate(venue.wineListConfirmedAt, language, t)}
      </SecondaryText>
      <ActionButton
        mode="text"
        icon="check"
        label={t("operator.confirmation.confirm")}
        isPending={isPending}
        disabled={isOffline}
        onPress={() => mutate(venue.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  status: { flex: 1 },
});
