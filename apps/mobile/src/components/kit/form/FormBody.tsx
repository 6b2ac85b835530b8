import { useStore } from "@tanstack/react-form";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { useFormExit } from "@/hooks/use-form-exit";
import { useFormContext } from "@/lib/form/form-contexts";
import { FieldErrorText } from "./FieldErrorText";
import { FirstErrorScroller } from "./FirstErrorScroller";
import { SubmitControls, type SubmitControlsProps } from "./SubmitControls";

type FormBodyProps = SubmitControlsProps & { children: ReactNode };

/** Fills a `Screen` with a form. Asks before discarding edits, and goes back when the mutation succeeds. */
export function FormBody({ children, ...submitProps }: FormBodyProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);
  const isValid = useStore(form.store, (state) => state.isValid);
  useFormExit(isDirty, submitProps.mutation.isSuccess);

  return (
    <ScrollContent
      footer={
        <>
          {!isValid && <FieldErrorText text={t("validation.checkFields")} />}
          <SubmitControls {...submitProps} />
        </>
      }
    >
      {children}
      <FirstErrorScroller form={form} submissionError={submitProps.mutation.error} />
    </ScrollContent>
  );
}
