import { LIMITS, WINE_COLOURS } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { InputRow } from "@/components/kit/form/InputRow";
import { withForm } from "@/components/kit/form/use-app-form";
import { EMPTY_WINE } from "@/lib/operator/wine-form";
import { PourFields } from "./PourFields";
import { WineDetailFields } from "./WineDetailFields";

/** `children` are shown above the pours. */
export const WineFormFields = withForm({
  defaultValues: EMPTY_WINE,
  render: function WineFormFields({ form, children }): ReactElement {
    const { t } = useTranslation();
    // A new wine starts with the short form.
    const [hasDetailFields, setHasDetailFields] = useState(form.state.values.name !== "");
    const colourChoices = WINE_COLOURS.map((value) => ({
      value,
      label: t(`vocabulary.colour.${value}`),
    }));

    return (
      <>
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
        <PourFields form={form}>{children}</PourFields>
        <form.AppField name="description">
          {(field) => (
            <field.TextField
              label={t("operator.description")}
              characterLimit={LIMITS.descriptionLength}
              multiline
            />
          )}
        </form.AppField>
        {hasDetailFields ? (
          <WineDetailFields form={form} />
        ) : (
          <ActionButton
            mode="text"
            icon="chevron-down"
            label={t("operator.wineForm.details")}
            onPress={() => setHasDetailFields(true)}
          />
        )}
      </>
    );
  },
});

const styles = StyleSheet.create({ producer: { flex: 1.8 }, vintage: { flex: 1 } });
