import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SubmitControls } from "@/components/kit/form/SubmitControls";
import { DisplayNameForm } from "@/components/profile/DisplayNameForm";
import { SignInStep } from "./SignInStep";

export function NameStep(): ReactElement {
  const { t } = useTranslation();

  return (
    <DisplayNameForm>
      {(nameField, mutation) => (
        <SignInStep
          title={t("auth.name.title")}
          message={t("auth.name.message")}
          footer={<SubmitControls mutation={mutation} submitLabel={t("auth.name.submit")} />}
        >
          {nameField}
        </SignInStep>
      )}
    </DisplayNameForm>
  );
}
