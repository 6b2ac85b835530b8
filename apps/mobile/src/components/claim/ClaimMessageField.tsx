import { LIMITS } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/kit/form/TextField";
import { Section } from "@/components/kit/layout/Section";

export function ClaimMessageField(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t("claim.form.verification")} description={t("claim.form.messageHint")}>
      <TextField multiline label={t("claim.form.message")} characterLimit={LIMITS.commentLength} />
    </Section>
  );
}
