import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { useSignOut } from "@/hooks/auth/use-sign-out";
import { ExportDataRow } from "./ExportDataRow";

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <Section title={t("profile.sections.account")}>
      <RowGroup>
        <MenuRow
          icon="account-cancel-outline"
          title={t("profile.blocked.title")}
          onPress={() => router.push("/account/blocked")}
        />
        <ExportDataRow title={t("profile.exportData")} />
        <MenuRow icon="logout" title={t("profile.signOut")} trailing={null} onPress={signOut} />
        <MenuRow
          isDestructive
          icon="trash-can-outline"
          title={t("profile.deletion.title")}
          onPress={() => router.push("/account/deletion")}
        />
      </RowGroup>
    </Section>
  );
}
