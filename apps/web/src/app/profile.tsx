import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { Screen } from "@/components/kit/layout/Screen";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { AboutSection } from "@/components/profile/AboutSection";
import { AccountCard } from "@/components/profile/AccountCard";
import { ExportDataRow } from "@/components/profile/ExportDataRow";
import { LanguageRow } from "@/components/profile/LanguageRow";
import { VenueManagementSection } from "@/components/profile/VenueManagementSection";
import { MailSettings } from "@/components/team/MailSettings";
import { ReceivedInvitationCards } from "@/components/team/ReceivedInvitationCards";
import { useRefreshUserOnFocus } from "@/hooks/account/use-account";
import { useCurrentUser } from "@/stores/session-store";
import { Columns } from "~/components/shell/Columns";

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  useRefreshUserOnFocus();

  return (
    <Screen title={t("common.tabs.profile")}>
      <ScrollContent>
        {user && <AccountCard user={user} />}
        <Columns aside={<AboutSection />}>
          <ReceivedInvitationCards />
          <VenueManagementSection user={user} />
          <MailSettings />
          <Section title={t("profile.sections.account")}>
            <RowGroup>
              <LanguageRow />
              <ExportDataRow title={t("profile.exportData")} />
              <MenuRow
                isDestructive
                icon="trash-can-outline"
                title={t("profile.deletion.title")}
                onPress={() => router.push("/account/deletion")}
              />
            </RowGroup>
          </Section>
        </Columns>
      </ScrollContent>
    </Screen>
  );
}
