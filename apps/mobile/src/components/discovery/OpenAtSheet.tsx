import { addDays, type LocalDateTime } from "@decivino/common";
import { parseTimeOfDay } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { addMinutes, isEarlier } from "@/lib/discovery/open-filter";
import { setOpenFilter } from "@/stores/search-store";
import { DayPicker } from "./DayPicker";
import { STEP_MINUTES, TimeStepper } from "./TimeStepper";

const DEFAULT_TIME = "19:00";

type OpenAtSheetProps = {
  /** The current date and time at the search centre. */
  now: LocalDateTime;
  plannedTime: LocalDateTime | null;
  onDismiss: () => void;
};

export function OpenAtSheet({ now, plannedTime, onDismiss }: OpenAtSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(
    plannedTime ?? { date: addDays(now.date, now.time < DEFAULT_TIME ? 0 : 1), time: DEFAULT_TIME },
  );
  const minValue = addMinutes(now, STEP_MINUTES - (parseTimeOfDay(now.time) % STEP_MINUTES));
  const draft = isEarlier(selection, minValue) ? minValue : selection;

  function applyFilter(openFilter: LocalDateTime | null): void {
    setOpenFilter(openFilter);
    onDismiss();
  }

  return (
    <BottomSheet
      title={t("discovery.filter.title")}
      onDismiss={onDismiss}
      footer={
        <>
          <ActionButton label={t("discovery.filter.apply")} onPress={() => applyFilter(draft)} />
          {plannedTime && (
            <ActionButton
              mode="text"
              label={t("discovery.filter.anyTime")}
              onPress={() => applyFilter(null)}
            />
          )}
        </>
      }
    >
      <DayPicker
        today={now.date}
        selectedDate={draft.date}
        onSelect={(date) => setSelection({ ...draft, date })}
      />
      <TimeStepper value={draft} minValue={minValue} onChange={setSelection} />
      <SecondaryText variant="bodySmall">{t("discovery.filter.localTimeHint")}</SecondaryText>
    </BottomSheet>
  );
}
