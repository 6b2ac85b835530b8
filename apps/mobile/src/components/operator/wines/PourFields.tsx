import { CURRENCIES, LIMITS } from "@decivino/validators";
import { useStore } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { InputRow } from "@/components/kit/form/InputRow";
import { withForm } from "@/components/kit/form/use-app-form";
import { Section } from "@/components/kit/layout/Section";
import { EMPTY_POUR, EMPTY_WINE } from "@/lib/operator/wine-form";

const CURRENCY_CHOICES = CURRENCIES.map((value) => ({ value, label: value }));

export const PourFields = withForm({
  defaultValues: EMPTY_WINE,
  render: function PourFields({ form, children }): ReactElement {
    const { t } = useTranslation();
    const currency = useStore(form.store, (state) => state.values.currency);

    const renderPourInputs = (prefix: "" | `extraPours[${number}].`): ReactElement => (
      <>
        <form.AppField name={`${prefix}glassMl`}>
          {(field) => (
            <field.TextField
              label={t("operator.wineForm.volume")}
              inputMode="numeric"
              style={styles.input}
            />
          )}
        </form.AppField>
        <form.AppField name={`${prefix}priceMinor`}>
          {(field) => (
            <field.TextField
              label={t("operator.wineForm.price", { currency })}
              inputMode="decimal"
              style={styles.input}
            />
          )}
        </form.AppField>
      </>
    );

    return (
      <Section title={t("operator.wineForm.pours")} description={t("operator.wineForm.poursHint")}>
        {children}
        <form.Field name="extraPours" mode="array">
          {(field) => (
            <>
              <InputRow removal={field.state.value.length > 0 ? null : undefined}>
                {renderPourInputs("")}
              </InputRow>
              {field.state.value.map((_, index) => (
                <InputRow
                  key={index}
                  removal={{
                    label: t("operator.wineForm.removePour", { number: index + 2 }),
                    onPress: () => field.removeValue(index),
                  }}
                >
                  {renderPourInputs(`extraPours[${index}].`)}
                </InputRow>
              ))}
              {field.state.value.length < LIMITS.extraPourCount && (
                <ActionButton
                  mode="tonal"
                  icon="plus"
                  label={t("operator.wineForm.addPour")}
                  onPress={() => field.pushValue(EMPTY_POUR)}
                />
              )}
            </>
          )}
        </form.Field>
        <form.AppField name="currency">
          {(field) => (
            <field.ChoiceField label={t("operator.wineForm.currency")} choices={CURRENCY_CHOICES} />
          )}
        </form.AppField>
      </Section>
    );
  },
});

const styles = StyleSheet.create({ input: { flex: 1 } });
