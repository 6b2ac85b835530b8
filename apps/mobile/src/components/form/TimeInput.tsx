import { parseTimeOfDay } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TimePickerModal } from "react-native-paper-dates";
import "@/lib/picker-translations";
import { formatTimeOfDay } from "@/lib/time-of-day";
import { useLanguage } from "@/stores/preferences-store";
import { PickerButton, type PickerAppearanceProps } from "./PickerButton";

type TimeInputProps = PickerAppearanceProps & {
  /** `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
};

export function TimeInput({ time, onChange, ...buttonProps }: TimeInputProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const minuteOfDay = parseTimeOfDay(time);

  return (
    <>
      <PickerButton {...buttonProps} valueText={time} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale={language}
          label={buttonProps.label}
          cancelLabel={t("common.cancel")}
          confirmLabel={t("operator.confirmTime")}
          hours={Math.floor(minuteOfDay / 60)}
          minutes={minuteOfDay % 60}
          onDismiss={() => setIsOpen(false)}
          onConfirm={({ hours, minutes }) => {
            setIsOpen(false);
            onChange(formatTimeOfDay(hours * 60 + minutes));
          }}
        />
      )}
    </>
  );
}
