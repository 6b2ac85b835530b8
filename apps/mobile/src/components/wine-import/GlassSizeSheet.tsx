import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { wineFormSchema } from "@/lib/operator/wine-form";
import { LOCAL_SUBMISSION } from "./local-submission";

const glassSizeSchema = z.object({ glassMl: wineFormSchema.shape.glassMl });

type GlassSizeSheetProps = { onSubmit: (glassMl: number) => void; onDismiss: () => void };

export function GlassSizeSheet({ onSubmit, onDismiss }: GlassSizeSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { glassMl: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: glassSizeSchema },
    onSubmit({ value }) {
      onDismiss();
      onSubmit(glassSizeSchema.parse(value).glassMl);
    },
  });

  return (
    <form.AppForm>
      <form.FormSheet
        title={t("wineImport.answer.otherSize")}
        submitLabel={t("wineImport.answer.done")}
        mutation={LOCAL_SUBMISSION}
        onDismiss={onDismiss}
      >
        <form.AppField name="glassMl">
          {(field) => (
            <field.TextField label={t("operator.wineForm.volume")} inputMode="numeric" autoFocus />
          )}
        </form.AppField>
      </form.FormSheet>
    </form.AppForm>
  );
}
