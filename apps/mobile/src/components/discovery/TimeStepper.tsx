import type { LocalDateTime } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { IconAction } from "@/components/kit/controls/IconAction";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { useAnnouncement } from "@/hooks/use-announcement";
import { addMinutes, isEarlier } from "@/lib/discovery/open-filter";
import { SPACING } from "@/lib/theme";

export const STEP_MINUTES = 30;
const PRESET_TIMES = ["12:00", "17:00", "19:00", "22:00"];

type TimeStepperProps = {
  value: LocalDateTime;
  minValue: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
};

/** A step across midnight changes the date too. */
export function TimeStepper({ value, minValue, onChange }: TimeStepperProps): ReactElement {
  const { t } = useTranslation();
  const presetTimes = PRESET_TIMES.filter((time) => !isEarlier({ ...value, time }, minValue));
  useAnnouncement(value.time);

  return (
    <SurfaceCard isPadded={false} style={styles.card}>
      <View style={styles.stepper}>
        <IconAction
          icon="minus"
          label={t("discovery.filter.earlier")}
          onPress={() => onChange(addMinutes(value, -STEP_MINUTES))}
          disabled={isEarlier(addMinutes(value, -STEP_MINUTES), minValue)}
        />
        <View aria-live="polite">
          <Text variant="headlineLarge" style={styles.time}>
            {value.time}
          </Text>
        </View>
        <IconAction
          icon="plus"
          label={t("discovery.filter.later")}
          onPress={() => onChange(addMinutes(value, STEP_MINUTES))}
        />
      </View>
      <RadioChips
        layout="centered"
        label={t("discovery.filter.time")}
        choices={presetTimes.map((time) => ({ value: time, label: time }))}
        selectedValue={value.time}
        onSelect={(time) => onChange({ ...value, time })}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  time: { minWidth: 140, textAlign: "center" },
});
