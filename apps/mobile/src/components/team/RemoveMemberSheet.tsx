import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReasonSheet } from "@/components/admin/ReasonSheet";
import { useRemoveMemberMutation } from "@/hooks/teams/use-team";

const COMMON_REASON_KEYS = ["leftVenue", "addedByMistake"] as const;

type RemoveMemberSheetProps = {
  venueId: string;
  member: { id: string; email: string };
  onDismiss: () => void;
};

export function RemoveMemberSheet({
  venueId,
  member,
  onDismiss,
}: RemoveMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useRemoveMemberMutation(venueId, member.id);

  return (
    <ReasonSheet
      actionLabel={t("team.removal.action")}
      hint={t("team.removal.hint", { email: member.email })}
      commonReasons={COMMON_REASON_KEYS.map((key) => t(`reasons.${key}`))}
      mutation={mutation}
      onSubmit={(reason) => mutation.mutate(reason, { onSuccess: onDismiss })}
      onDismiss={onDismiss}
    />
  );
}
