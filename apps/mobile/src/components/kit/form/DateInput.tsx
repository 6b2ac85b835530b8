import { capitalizeFirstLetter, formatLocalDate } from "@decivino/common";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-paper-dates";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { getDeviceDate } from "@/lib/time/device-time";
import "@/lib/form/picker-translations";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { PickerButton, type PickerAppearanceProps } from "./PickerButton";

const SELECTABLE_YEAR_COUNT = 10;

/** The calendar works in the device's time zone, where noon exists on every date. */
function convertToCalendarDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

type DateInputProps = PickerAppearanceProps & {
  /** `YYYY-MM-DD`, as is `minDate`. */
  date: string;
  minDate: string;
  onChange: (date: string) => void;
};

export function DateInput({
  date,
  minDate,
  onChange,
  ...buttonProps
}: DateInputProps): ReactElement {
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const dateStyle = date.slice(0, 4) === minDate.slice(0, 4) ? "weekdayDayMonth" : "dayMonthYear";
  const selectedDate = convertToCalendarDate(date);
  const startDate = convertToCalendarDate(minDate);

  return (
    <>
      <PickerButton
        {...buttonProps}
        valueText={capitalizeFirstLetter(formatLocalDate(date, dateStyle, language))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={buttonProps.label} onDismiss={() => setIsOpen(false)}>
          <View testID="calendar" style={styles.calendar}>
            <Calendar
              mode="single"
              locale={language}
              startWeekOnMonday
              date={selectedDate}
              validRange={{ startDate }}
              startYear={Math.min(startDate.getFullYear(), selectedDate.getFullYear())}
              endYear={selectedDate.getFullYear() + SELECTABLE_YEAR_COUNT}
              onChange={(selection) => {
                setIsOpen(false);
                if (selection.date) onChange(getDeviceDate(selection.date));
              }}
            />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 430, marginHorizontal: -SPACING.lg, marginBottom: -SPACING.lg },
});
