import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/kit/form/TextField";
import { useFieldContext } from "@/lib/form/form-contexts";

type RatingTextFieldProps = {
  label: string;
  characterLimit: number;
  storedText: string;
  disabled?: boolean;
};

/** A rating's note or comment. It follows `storedText` until the user edits it. */
export function RatingTextField({ storedText, ...fieldProps }: RatingTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<string>();

  // The form ignores new default values once one field, such as the stars, is touched.
  useEffect(() => {
    if (field.state.meta.isPristine && field.state.value !== storedText)
      field.setValue(storedText, { dontUpdateMeta: true, dontValidate: true });
  }, [field, storedText]);

  return <TextField multiline hint={t("rating.publicTextHint")} {...fieldProps} />;
}
