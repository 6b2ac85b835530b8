import { AMENITIES, type Amenities, type AmenityChanges } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { Section } from "@/components/kit/layout/Section";
import { useBoundField } from "@/hooks/use-bound-field";

const ANSWERS = ["yes", "no", "unknown"] as const;
const VALUE_BY_ANSWER = { yes: true, no: false, unknown: null };

type AmenitiesFieldProps = { storedAmenities: Amenities };

/** The field holds only the changed answers, so that saving keeps a colleague's other changes. */
export function AmenitiesField({ storedAmenities }: AmenitiesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: changes, setValue } = useBoundField<AmenityChanges>();
  const amenities = { ...storedAmenities, ...changes };
  const choices = ANSWERS.map((value) => ({ value, label: t(`venue.amenities.answer.${value}`) }));

  return (
    <Section title={t("venue.amenities.title")} description={t("venue.amenities.hint")}>
      {AMENITIES.map((amenity) => (
        <View key={amenity}>
          <Text variant="titleSmall">{t(`venue.amenities.${amenity}.yes`)}</Text>
          <RadioChips
            layout="wrap"
            label={t(`venue.amenities.${amenity}.yes`)}
            choices={choices}
            selectedValue={
              ANSWERS.find((answer) => VALUE_BY_ANSWER[answer] === amenities[amenity]) ?? "unknown"
            }
            onSelect={(answer) => setValue({ ...changes, [amenity]: VALUE_BY_ANSWER[answer] })}
          />
        </View>
      ))}
    </Section>
  );
}
