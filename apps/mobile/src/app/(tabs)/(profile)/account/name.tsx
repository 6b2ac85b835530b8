import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormBody } from "@/components/form/FormBody";
import { ProtectedScreen } from "@/components/layout/ProtectedScreen";
import { DisplayNameForm } from "@/components/profile/DisplayNameForm";
import { SecondaryText } from "@/components/SecondaryText";

export default function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("profile.displayName")}>
      <DisplayNameForm>
        {(nameField, mutation) => (
          <FormBody mutation={mutation}>
            <SecondaryText variant="bodyLarge">{t("auth.name.message")}</SecondaryText>
            {nameField}
          </FormBody>
        )}
      </DisplayNameForm>
    </ProtectedScreen>
  );
}
