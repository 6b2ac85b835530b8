import type { AdminUser } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UserSummary } from "@/components/admin/UserSummary";
import { ActionMenu } from "@/components/kit/sheets/ActionMenu";
import { useSuspensionAction } from "@/hooks/admin/use-suspension-action";
import { SPACING } from "@/lib/theme";

type ReporterListProps = { reporters: AdminUser[] };

export function ReporterList({ reporters }: ReporterListProps): ReactElement {
  const { t } = useTranslation();
  const createSuspensionAction = useSuspensionAction();

  return (
    <View style={styles.row}>
      <View style={styles.users}>
        {reporters.map((user) => (
          <UserSummary key={user.id} user={user} relation="reporter" />
        ))}
      </View>
      <ActionMenu
        label={t("moderation.reporters")}
        title={t("moderation.reporters")}
        actions={reporters.map((user) => createSuspensionAction(user, "reporter"))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  users: { flex: 1, gap: SPACING.xs },
});
