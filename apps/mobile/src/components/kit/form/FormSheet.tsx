import { useStore } from "@tanstack/react-form";
import { use, type ReactElement, type ReactNode } from "react";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { formContext as FormContext, useFormContext } from "@/lib/form/form-contexts";
import { FirstErrorScroller } from "./FirstErrorScroller";
import { SubmitControls, type SubmitControlsProps } from "./SubmitControls";

type FormSheetProps = SubmitControlsProps & {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
};

/** A form in a bottom sheet. Asks before discarding edits; the caller closes it on success. */
export function FormSheet({
  title,
  onDismiss,
  children,
  ...submitProps
}: FormSheetProps): ReactElement {
  const form = useFormContext();
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue);

  // The sheet's portal does not forward context.
  const footer = (
    <FormContext value={use(FormContext)}>
      <SubmitControls {...submitProps} />
    </FormContext>
  );

  return (
    <BottomSheet title={title} onDismiss={onDismiss} isDirty={isDirty} footer={footer}>
      {children}
      <FirstErrorScroller form={form} submissionError={submitProps.mutation.error} />
    </BottomSheet>
  );
}
