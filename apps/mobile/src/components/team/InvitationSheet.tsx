import { createInvitationSchema } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { useSendInvitationMutation } from "@/hooks/teams/use-team";
import { useCurrentUser } from "@/stores/session-store";

type InvitationSheetProps = { venueId: string; onDismiss: () => void };

export function InvitationSheet({ venueId, onDismiss }: InvitationSheetProps): ReactElement {
  const { t } = useTranslation();
  const invitedRole = useCurrentUser()?.role === "admin" ? "owner" : "staff";
  const mutation = useSendInvitationMutation(venueId, { hasInlineError: true });
  const form = useAppForm({
    defaultValues: { email: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createInvitationSchema },
    onSubmit: ({ value }) => mutation.mutate(value, { onSuccess: onDismiss }),
  });

  return (
    <form.AppForm>
      <form.FormSheet
        title={t(`team.invite.action.${invitedRole}`)}
        submitLabel={t("team.invite.submit")}
        mutation={mutation}
        onDismiss={onDismiss}
      >
        <form.AppField name="email">
          {(field) => (
            <field.TextField
              autoFocus
              label={t("auth.email.label")}
              hint={t(`team.roleHint.${invitedRole}`)}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </form.FormSheet>
    </form.AppForm>
  );
}
