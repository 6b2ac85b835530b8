import type { LocalDateTime } from "@decivino/common";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useBoundField } from "@/hooks/use-bound-field";
import { SPACING } from "@/lib/theme";
import { DateInput } from "./DateInput";
import { FieldErrorText } from "./FieldErrorText";
import { InputRow } from "./InputRow";
import { TimeInput } from "./TimeInput";

type DateTimeFieldProps = {
  dateLabel: string;
  timeLabel: string;
  minDate: string;
  /** Stores the value, together with any field that depends on it. */
  onChange: (value: LocalDateTime) => void;
};

export function DateTimeField({
  dateLabel,
  timeLabel,
  minDate,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const { value, errorText } = useBoundField<LocalDateTime>();
  const hasError = errorText !== undefined;

  return (
    <View style={styles.field}>
      <InputRow>
        <DateInput
          label={dateLabel}
          date={value.date}
          minDate={minDate}
          hasError={hasError}
          onChange={(date) => onChange({ ...value, date })}
          style={styles.date}
        />
        <TimeInput
          label={timeLabel}
          time={value.time}
          hasError={hasError}
          onChange={(time) => onChange({ ...value, time })}
        />
      </InputRow>
      <FieldErrorText text={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs }, date: { flex: 1.8 } });
