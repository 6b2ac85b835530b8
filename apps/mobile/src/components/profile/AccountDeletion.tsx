import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Notice } from "@/components/Notice";
import { RowGroup } from "@/components/RowGroup";
import { ScreenFooter } from "@/components/ScreenFooter";
import { ScrollContent } from "@/components/ScrollContent";
import { WriteButton } from "@/components/WriteButton";
import { useDeleteAccountMutation } from "@/hooks/account/use-account-data";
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
  const user = useCurrentUser();
  const { mutate, isPending } = useDeleteAccountMutation();
  if (!user) return null;

  function confirmDeletion(): void {
    void requestConfirmation({
      title: t("profile.deletion.confirmTitle"),
      message: t("profile.deletion.confirmMessage"),
      confirmLabel: t("profile.deletion.confirm"),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && mutate());
  }

  return (
    <>
      <ScrollContent>
        <Text variant="bodyLarge">{t("profile.deletion.message", { email: user.email })}</Text>
        <View style={styles.list}>
          {DELETED_DATA.map(({ key, icon }) => (
            <Notice key={key} icon={icon} message={t(`profile.deletion.${key}`)} />
          ))}
        </View>
        {user.operatedVenueIds.length > 0 && (
          <Notice tone="warning" message={t("profile.deletion.operatorNote")} />
        )}
        <RowGroup>
          <ExportDataRow title={t("profile.deletion.exportFirst")} />
        </RowGroup>
      </ScrollContent>
      <ScreenFooter>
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

const styles = StyleSheet.create({ list: { gap: SPACING.xs } });
