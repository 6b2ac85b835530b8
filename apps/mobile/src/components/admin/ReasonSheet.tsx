import { LIMITS, rejectClaimSchema as reasonFormSchema } from "@decivino/validators";
import { revalidateLogic, useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioList } from "@/components/kit/controls/RadioList";
import type { SubmitControlsProps } from "@/components/kit/form/SubmitControls";
import { useAppForm } from "@/components/kit/form/use-app-form";

type ReasonSheetProps = Pick<SubmitControlsProps, "mutation"> & {
  /** The sheet's title and the label of its button. */
  actionLabel: string;
  hint: string;
  /** Selecting one puts it in the text field, where it can be edited. */
  commonReasons: string[];
  onSubmit: (reason: string) => void;
  onDismiss: () => void;
};

export function ReasonSheet({
  actionLabel,
  hint,
  commonReasons,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    defaultValues: { reason: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: reasonFormSchema },
    onSubmit: ({ value }) => onSubmit(reasonFormSchema.parse(value).reason),
  });
  const reason = useStore(form.store, (state) => state.values.reason);

  return (
    <form.AppForm>
      <form.FormSheet {...sheetProps} isDestructive title={actionLabel} submitLabel={actionLabel}>
        <form.AppField name="reason">
          {(field) => (
            <field.TextField
              multiline
              label={t("admin.reason")}
              hint={hint}
              characterLimit={LIMITS.reasonLength}
            />
          )}
        </form.AppField>
        <RadioList
          label={t("admin.commonReasons")}
          choices={commonReasons.map((value) => ({ value, label: value }))}
          selectedValue={reason}
          onSelect={(value) => form.setFieldValue("reason", value)}
        />
      </form.FormSheet>
    </form.AppForm>
  );
}
