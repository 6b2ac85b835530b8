import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";
import { ReceivedInvitationList } from "@/components/team/ReceivedInvitationList";

export default function InvitationsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("team.invitations")}>
      <ReceivedInvitationList />
    </ProtectedScreen>
  );
}
