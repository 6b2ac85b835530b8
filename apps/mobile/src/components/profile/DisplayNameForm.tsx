import { LIMITS, updateUserSchema } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SubmitControlsProps } from "@/components/kit/form/SubmitControls";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { useUpdateUserMutation } from "@/hooks/account/use-account";
import { useCurrentUser } from "@/stores/session-store";

const displayNameFormSchema = updateUserSchema.pick({ displayName: true }).required();

type DisplayNameFormProps = {
  /** Lays out the field and the submit controls, inside the form's context. */
  children: (nameField: ReactElement, mutation: SubmitControlsProps["mutation"]) => ReactElement;
};

export function DisplayNameForm({ children }: DisplayNameFormProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const mutation = useUpdateUserMutation({ hasInlineError: true });
  const form = useAppForm({
    defaultValues: { displayName: user?.displayName ?? "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: displayNameFormSchema },
    onSubmit: ({ value }) => mutation.mutate(displayNameFormSchema.parse(value)),
  });

  const nameField = (
    <form.AppField name="displayName">
      {(field) => (
        <field.TextField
          autoFocus
          label={t("profile.displayName")}
          characterLimit={LIMITS.displayNameLength}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => void form.handleSubmit()}
        />
      )}
    </form.AppField>
  );

  return <form.AppForm>{children(nameField, mutation)}</form.AppForm>;
}
