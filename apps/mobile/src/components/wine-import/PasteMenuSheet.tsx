import { revalidateLogic } from "@tanstack/react-form";
import type { UseMutationResult } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAppForm } from "@/components/kit/form/use-app-form";

// Not trimmed: a leading tab is an empty first cell.
const pastedMenuSchema = z.object({ text: z.string().min(1) });

type PasteMenuSheetProps = {
  mutation: UseMutationResult<void, Error, string>;
  onDismiss: () => void;
};

/** Opens with the text that was last submitted, so that an error in it can be corrected. */
export function PasteMenuSheet({ mutation, onDismiss }: PasteMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const [initialText] = useState(mutation.variables ?? "");
  const form = useAppForm({
    defaultValues: { text: initialText },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: pastedMenuSchema },
    onSubmit: ({ value }) => mutation.mutate(value.text, { onSuccess: onDismiss }),
  });

  return (
    <form.AppForm>
      <form.FormSheet
        title={t("wineImport.paste.title")}
        submitLabel={t("wineImport.paste.submit")}
        mutation={mutation}
        onDismiss={onDismiss}
      >
        <form.AppField name="text">
          {(field) => (
            <field.TextField
              label={t("wineImport.paste.label")}
              hint={t("wineImport.paste.hint")}
              multiline
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </form.FormSheet>
    </form.AppForm>
  );
}
