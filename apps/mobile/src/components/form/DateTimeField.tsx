import type { LocalDateTime } from "@decivino/common";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useBoundField } from "@/hooks/use-bound-field";
import { SPACING } from "@/lib/theme";
import { DateInput } from "./DateInput";
import { FieldError } from "./FieldError";
import { InputRow } from "./InputRow";
import { TimeInput } from "./TimeInput";

type DateTimeFieldProps = {
  dateLabel: string;
  timeLabel: string;
  minDate: string;
  /** Called while the form still holds the previous value. */
  onBeforeChange?: (value: LocalDateTime) => void;
};

export function DateTimeField({
  dateLabel,
  timeLabel,
  minDate,
  onBeforeChange,
}: DateTimeFieldProps): ReactElement {
  const { value, setValue, errorText } = useBoundField<LocalDateTime>();
  const hasError = errorText !== undefined;

  function changeValue(nextValue: LocalDateTime): void {
    onBeforeChange?.(nextValue);
    setValue(nextValue);
  }

  return (
    <View style={styles.field}>
      <InputRow>
        <DateInput
          label={dateLabel}
          date={value.date}
          minDate={minDate}
          hasError={hasError}
          onChange={(date) => changeValue({ ...value, date })}
          style={styles.date}
        />
        <TimeInput
          label={timeLabel}
          time={value.time}
          hasError={hasError}
          onChange={(time) => changeValue({ ...value, time })}
        />
      </InputRow>
      <FieldError text={errorText} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs }, date: { flex: 1.8 } });
