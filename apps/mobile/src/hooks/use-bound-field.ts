import { useStore } from "@tanstack/react-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useFieldContext } from "@/lib/form/form-contexts";
import { translateIssue } from "@/lib/form/validation-messages";

type BoundField<Value> = {
  value: Value;
  setValue: (value: Value) => void;
  errorText: string | undefined;
};

/** Returns the value and the translated error of the enclosing `form.AppField`. */
export function useBoundField<Value>(): BoundField<Value> {
  const { t } = useTranslation();
  const field = useFieldContext<Value>();
  const value = useStore(field.store, (state) => state.value);
  const issue = useStore(
    field.store,
    (state) => state.meta.errors[0] as z.core.$ZodIssue | undefined,
  );

  return { value, setValue: field.handleChange, errorText: issue && translateIssue(issue, t) };
}
