import { WINE_SWEETNESS_LEVELS, WINE_TAGS } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ChipRow } from "@/components/kit/controls/ChipRow";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
import { withForm } from "@/components/kit/form/use-app-form";
import { Section } from "@/components/kit/layout/Section";
import { EMPTY_WINE } from "@/lib/operator/wine-form";
import { WineCountryField } from "./WineCountryField";

export const WineDetailFields = withForm({
  defaultValues: EMPTY_WINE,
  render: function WineDetailFields({ form }): ReactElement {
    const { t } = useTranslation();

    return (
      <Section
        title={t("operator.wineForm.details")}
        description={t("operator.wineForm.detailsHint")}
      >
        <form.Field name="sweetness">
          {({ state, handleChange }) => (
            <View>
              <Text variant="titleSmall">{t("wineSearch.filter.sweetness")}</Text>
              <ChipRow layout="wrap">
                {WINE_SWEETNESS_LEVELS.map((level) => (
                  <ToggleChip
                    key={level}
                    label={t(`vocabulary.sweetness.${level}`)}
                    isSelected={state.value === level}
                    onPress={() => handleChange(state.value === level ? null : level)}
                  />
                ))}
              </ChipRow>
            </View>
          )}
        </form.Field>
        <form.AppField name="designation">
          {(field) => (
            <field.TextField
              label={t("operator.wineForm.designation")}
              placeholder={t("operator.wineForm.designationExamples")}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="country">{() => <WineCountryField />}</form.AppField>
        <form.AppField name="region">
          {(field) => <field.TextField label={t("operator.wineForm.region")} autoCorrect={false} />}
        </form.AppField>
        <form.Field name="tags">
          {({ state: { value: tags }, handleChange }) => (
            <ChipRow layout="wrap">
              {WINE_TAGS.map((tag) => (
                <ToggleChip
                  key={tag}
                  label={t(`vocabulary.tag.${tag}`)}
                  isSelected={tags.includes(tag)}
                  onPress={() =>
                    handleChange(WINE_TAGS.filter((item) => tags.includes(item) !== (item === tag)))
                  }
                />
              ))}
            </ChipRow>
          )}
        </form.Field>
      </Section>
    );
  },
});
