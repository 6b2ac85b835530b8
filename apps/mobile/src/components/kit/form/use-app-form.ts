import { createFormHook } from "@tanstack/react-form";
import { fieldContext, formContext } from "@/lib/form/form-contexts";
import { ChoiceField } from "./ChoiceField";
import { FormBody } from "./FormBody";
import { FormSheet } from "./FormSheet";
import { StarField } from "./StarField";
import { SubmitControls } from "./SubmitControls";
import { SwitchField } from "./SwitchField";
import { TextField } from "./TextField";

export const { useAppForm, withForm, withFieldGroup } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { ChoiceField, StarField, SwitchField, TextField },
  formComponents: { FormBody, FormSheet, SubmitControls },
});
