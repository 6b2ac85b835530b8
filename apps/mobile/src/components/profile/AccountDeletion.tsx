import { isUnavailableError } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { Icon } from "@/components/kit/primitives/Icon";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Notice } from "@/components/kit/status/Notice";
import { useDeleteAccountMutation } from "@/hooks/account/use-account-data";
import { useColors } from "@/hooks/use-colors";
import { translateError } from "@/lib/error-messages";
import { SPACING } from "@/lib/theme";
import { requestConfirmation } from "@/stores/confirmation-store";
import { useCurrentUser } from "@/stores/session-store";
import { ExportDataRow } from "./ExportDataRow";

const DELETED_DATA = [
  { key: "identity", icon: "account-outline" },
  { key: "ratings", icon: "star-outline" },
  { key: "savedVenues", icon: "heart-outline" },
  { key: "requests", icon: "flag-outline" },
] as const;

export function AccountDeletion(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const user = useCurrentUser();
  const { mutate, isPending, error } = useDeleteAccountMutation();
  if (!user) return null;

  function confirmDeletion(): void {
    requestConfirmation({
      title: t("profile.deletion.confirmTitle"),
      message: t("profile.deletion.confirmMessage"),
      confirmLabel: t("profile.deletion.confirm"),
      isDestructive: true,
      onConfirm: () => mutate(),
    });
  }

  return (
    <>
      <ScrollContent>
        <Text variant="bodyLarge">{t("profile.deletion.message", { email: user.email })}</Text>
        <SurfaceCard>
          {DELETED_DATA.map(({ key, icon }) => (
            <View key={key} style={styles.item}>
              <Icon source={icon} size={22} color={colors.onSurfaceVariant} />
              <Text variant="bodyLarge" style={styles.label}>
                {t(`profile.deletion.${key}`)}
              </Text>
            </View>
          ))}
        </SurfaceCard>
        {user.operatedVenueIds.length > 0 && (
          <Notice tone="warning" message={t("profile.deletion.operatorNote")} />
        )}
        <RowGroup>
          <ExportDataRow title={t("profile.deletion.exportFirst")} />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
        {error && (
          <Notice
            tone="negative"
            message={
              isUnavailableError(error)
                ? t("profile.deletion.unconfirmed")
                : translateError(error, t)
            }
          />
        )}
        <WriteButton
          isDestructive
          label={t("profile.deletion.submit")}
          isPending={isPending}
          onPress={confirmDeletion}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});
