import { WEEKDAYS_FROM_MONDAY } from "@decivino/common";
import type { OpeningInterval } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useBoundField } from "@/hooks/use-bound-field";
import { DayHoursSheet } from "./DayHoursSheet";
import { DayRow } from "./DayRow";

export function WeeklyHoursField(): ReactElement {
  const { t } = useTranslation();
  const { value: hours, setValue } = useBoundField<OpeningInterval[]>();
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);

  return (
    <>
      <SecondaryText>{t("operator.hours.hint")}</SecondaryText>
      <RowGroup>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <DayRow
            key={weekday}
            hours={hours}
            weekday={weekday}
            onPress={() => setEditedWeekday(weekday)}
          />
        ))}
      </RowGroup>
      {editedWeekday !== null && (
        <DayHoursSheet
          hours={hours}
          weekday={editedWeekday}
          onApply={setValue}
          onDismiss={() => setEditedWeekday(null)}
        />
      )}
    </>
  );
}
