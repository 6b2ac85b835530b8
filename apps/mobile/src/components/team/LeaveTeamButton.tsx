import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { useLeaveTeamMutation } from "@/hooks/teams/use-team";
import { requestConfirmation } from "@/stores/confirmation-store";

type LeaveTeamButtonProps = { venueId: string; isLastOwner: boolean };

export function LeaveTeamButton({ venueId, isLastOwner }: LeaveTeamButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useLeaveTeamMutation();

  function requestDeparture(): void {
    requestConfirmation({
      title: t("team.leave.title"),
      message: t(isLastOwner ? "team.leave.lastOwnerMessage" : "team.leave.message"),
      confirmLabel: t("team.leave.confirm"),
      isDestructive: true,
      onConfirm: () => mutate(venueId),
    });
  }

  return (
    <WriteButton
      isDestructive
      mode="outlined"
      icon="logout"
      label={t("team.leave.action")}
      isPending={isPending}
      onPress={requestDeparture}
    />
  );
}
