import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useBoundField } from "@/hooks/use-bound-field";
import { useColors } from "@/hooks/use-colors";
import { STAR_VALUES } from "@/lib/stars";
import { RADIUS, SPACING } from "@/lib/theme";
import { FieldErrorText } from "./FieldErrorText";

type StarFieldProps = { label: string };

/** The value is 1 to 5, or 0 before the user has chosen. */
export function StarField({ label }: StarFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { haptics } = useAppRuntime();
  const { value, setValue, errorText } = useBoundField<number>();
  const selectedStars = STAR_VALUES[value - 1];

  function selectStars(stars: number): void {
    haptics.playSelection();
    setValue(stars);
  }

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="titleSmall">{label}</Text>
        {selectedStars !== undefined && (
          <SecondaryText>{t(`common.starMeaning.${selectedStars}`)}</SecondaryText>
        )}
      </View>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {STAR_VALUES.map((stars) => (
          <TouchableRipple
            key={stars}
            borderless
            role="radio"
            aria-checked={stars === value}
            aria-label={t("common.starCount", { count: stars })}
            onPress={() => selectStars(stars)}
            style={styles.star}
          >
            <Icon
              source={stars <= value ? "star" : "star-outline"}
              size={42}
              color={stars <= value ? colors.star : colors.outline}
            />
          </TouchableRipple>
        ))}
      </View>
      <FieldErrorText text={errorText && t("validation.starsRequired")} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  stars: { flexDirection: "row" },
  star: {
    flex: 1,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
});
