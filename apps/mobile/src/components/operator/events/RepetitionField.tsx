import { addDays, formatLocalDate } from "@decivino/common";
import { LIMITS } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioList, type Choice } from "@/components/kit/controls/RadioList";
import { InputRow } from "@/components/kit/form/InputRow";
import { PickerButton } from "@/components/kit/form/PickerButton";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { useBoundField } from "@/hooks/use-bound-field";
import { useLanguage } from "@/stores/preferences-store";

const WEEK_COUNTS = Array.from({ length: LIMITS.eventWeekCount }, (_, index) => index + 1);

type RepetitionFieldProps = { startDate: string };

export function RepetitionField({ startDate }: RepetitionFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, setValue } = useBoundField<number>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("operator.eventForm.repetition.title");

  function createChoice(weekCount: number): Choice<number> {
    if (weekCount === 1) return { value: 1, label: t("operator.eventForm.repetition.once") };
    const lastDate = addDays(startDate, 7 * (weekCount - 1));
    return {
      value: weekCount,
      label: t("operator.eventForm.repetition.weekly", { weekCount }),
      description: t("operator.eventForm.repetition.lastDate", {
        date: formatLocalDate(lastDate, "weekdayDayMonth", language),
      }),
    };
  }

  return (
    <>
      <InputRow>
        <PickerButton
          label={title}
          valueText={createChoice(value).label}
          onPress={() => setIsSheetOpen(true)}
        />
      </InputRow>
      {isSheetOpen && (
        <BottomSheet title={title} onDismiss={() => setIsSheetOpen(false)}>
          <RadioList
            label={title}
            choices={WEEK_COUNTS.map(createChoice)}
            selectedValue={value}
            onSelect={(weekCount) => {
              setIsSheetOpen(false);
              setValue(weekCount);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
