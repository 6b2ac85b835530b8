import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessGuard } from "@/components/AccessGuard";
import { FormBody } from "@/components/form/FormBody";
import { DisplayNameForm } from "@/components/profile/DisplayNameForm";
import { Screen } from "@/components/Screen";
import { SecondaryText } from "@/components/SecondaryText";

export default function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AccessGuard minimumRole="member">
      <Screen title={t("profile.displayName")}>
        <DisplayNameForm>
          {(nameField, mutation) => (
            <FormBody mutation={mutation}>
              <SecondaryText variant="bodyLarge">{t("auth.name.message")}</SecondaryText>
              {nameField}
            </FormBody>
          )}
        </DisplayNameForm>
      </Screen>
    </AccessGuard>
  );
}
