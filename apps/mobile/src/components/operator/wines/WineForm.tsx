import { LIMITS, WINE_COLOURS, type OperatorVenue, type Wine } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { InputRow } from "@/components/kit/form/InputRow";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { useSaveWineMutation } from "@/hooks/operator/use-wine-mutations";
import { pickEditedFields } from "@/lib/form/edited-fields";
import {
  createWineFormValues,
  convertToWineFormValues,
  wineFormSchema,
} from "@/lib/operator/wine-form";
import { useLanguage } from "@/stores/preferences-store";
import { PourFields } from "./PourFields";

type WineFormProps = {
  venue: OperatorVenue;
  /** Undefined for a new wine. */
  wine?: Wine;
};

export function WineForm({ venue, wine }: WineFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const mutation = useSaveWineMutation(venue.id, wine?.id);
  const form = useAppForm({
    defaultValues: wine ? convertToWineFormValues(wine, language) : createWineFormValues(venue),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: wineFormSchema },
    onSubmit({ value, formApi }) {
      const fields = wineFormSchema.parse(value);
      const editedFields = pickEditedFields(formApi.state, fields, {
        previousExtraPours: ["extraPours"],
      });
      mutation.mutate({ fields, editedFields });
    },
  });
  const colourChoices = WINE_COLOURS.map((value) => ({
    value,
    label: t(`vocabulary.colour.${value}`),
  }));

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation}>
        <form.AppField name="name">
          {(field) => <field.TextField label={t("operator.wineForm.name")} autoCorrect={false} />}
        </form.AppField>
        <InputRow>
          <form.AppField name="producer">
            {(field) => (
              <field.TextField
                label={t("operator.wineForm.producer")}
                autoCapitalize="words"
                autoCorrect={false}
                style={styles.producer}
              />
            )}
          </form.AppField>
          <form.AppField name="vintage">
            {(field) => (
              <field.TextField
                label={t("operator.wineForm.vintage")}
                placeholder={t("vocabulary.nonVintage")}
                inputMode="numeric"
                style={styles.vintage}
              />
            )}
          </form.AppField>
        </InputRow>
        <form.AppField name="colour">
          {(field) => (
            <field.ChoiceField label={t("operator.wineForm.colour")} choices={colourChoices} />
          )}
        </form.AppField>
        <form.AppField name="sparkling">
          {(field) => <field.SwitchField label={t("vocabulary.sparkling")} />}
        </form.AppField>
        <PourFields form={form} />
        <form.AppField name="description">
          {(field) => (
            <field.TextField
              label={t("operator.description")}
              characterLimit={LIMITS.descriptionLength}
              multiline
            />
          )}
        </form.AppField>
      </form.FormBody>
    </form.AppForm>
  );
}

const styles = StyleSheet.create({ producer: { flex: 1.8 }, vintage: { flex: 1 } });
