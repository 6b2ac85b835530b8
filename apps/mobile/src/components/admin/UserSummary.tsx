import type { AdminUser } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/kit/primitives/Icon";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Tag } from "@/components/kit/status/Tag";
import type { UserRelation } from "@/hooks/admin/use-suspension-action";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";

type UserSummaryProps = { user: AdminUser; relation: UserRelation };

export function UserSummary({ user, relation }: UserSummaryProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.row}>
      <Icon source="account-outline" size={16} color={colors.onSurfaceVariant} />
      <View style={styles.texts}>
        <SecondaryText variant="bodySmall">
          {t(`admin.users.summary.${relation}`, { email: user.email })}
        </SecondaryText>
        {user.suspended && <Tag tone="negative" label={t("admin.users.suspendedTag")} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs },
  texts: { flex: 1, gap: SPACING.xs },
});
