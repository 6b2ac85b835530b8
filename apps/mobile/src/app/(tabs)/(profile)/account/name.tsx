import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormBody } from "@/components/kit/form/FormBody";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { DisplayNameForm } from "@/components/profile/DisplayNameForm";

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
