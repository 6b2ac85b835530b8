import { requestCodeSchema } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { useRequestCodeMutation } from "@/hooks/auth/use-sign-in-mutations";
import { LegalConsent } from "./LegalConsent";
import { SignInStep } from "./SignInStep";

const emailFormSchema = requestCodeSchema.pick({ email: true });

type EmailStepProps = {
  defaultEmail: string;
  isExpired: boolean;
  onCodeSent: (email: string) => void;
  children: ReactNode;
};

export function EmailStep({
  defaultEmail,
  isExpired,
  onCodeSent,
  children,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useRequestCodeMutation();
  const form = useAppForm({
    defaultValues: { email: defaultEmail },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: emailFormSchema },
    onSubmit({ value }) {
      const { email } = emailFormSchema.parse(value);
      // A second request would replace the code that is being sent.
      if (!mutation.isPending) mutation.mutate(email, { onSuccess: () => onCodeSent(email) });
    },
  });

  return (
    <form.AppForm>
      <SignInStep
        title={t(isExpired ? "auth.email.expiredTitle" : "auth.email.title")}
        message={t(isExpired ? "auth.email.expiredMessage" : "auth.email.message")}
        footer={<form.SubmitControls mutation={mutation} submitLabel={t("auth.email.submit")} />}
      >
        <form.AppField name="email">
          {(field) => (
            <field.TextField
              autoFocus
              label={t("auth.email.label")}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
        {children}
        <LegalConsent />
      </SignInStep>
    </form.AppForm>
  );
}
