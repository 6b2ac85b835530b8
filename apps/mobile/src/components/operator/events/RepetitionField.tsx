import { addDays, formatLocalDate } from "@decivino/common";
import { LIMITS } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Choice } from "@/components/kit/controls/RadioList";
import { SelectInput } from "@/components/operator/SelectInput";
import { useBoundField } from "@/hooks/use-bound-field";
import { useLanguage } from "@/stores/preferences-store";

const WEEK_COUNTS = Array.from({ length: LIMITS.eventWeekCount }, (_, index) => index + 1);

type RepetitionFieldProps = { startDate: string };

export function RepetitionField({ startDate }: RepetitionFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, setValue } = useBoundField<number>();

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
    <SelectInput
      label={t("operator.eventForm.repetition.title")}
      choices={WEEK_COUNTS.map(createChoice)}
      selectedValue={value}
      onSelect={setValue}
    />
  );
}
