import { useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { Notice } from "@/components/kit/status/Notice";
import { translateError } from "@/lib/error-messages";
import { useFormContext } from "@/lib/form/form-contexts";

export type SubmitControlsProps = {
  /** The mutation that the form's `onSubmit` starts. Give it `meta.hasInlineError`. */
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  submitLabel?: string;
  isDestructive?: boolean;
};

/** The submit button, below the reason for the last failed attempt. */
export function SubmitControls({
  mutation,
  submitLabel,
  isDestructive,
}: SubmitControlsProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  const isValid = useStore(form.store, (state) => state.isValid);

  return (
    <>
      {isValid && mutation.error && (
        <Notice tone="negative" message={translateError(mutation.error, t)} />
      )}
      <WriteButton
        label={submitLabel ?? t("common.save")}
        isDestructive={isDestructive}
        isPending={mutation.isPending}
        onPress={() => void form.handleSubmit()}
      />
    </>
  );
}
