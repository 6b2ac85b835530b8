import { capitalizeFirstLetter, formatWeekday } from "@decivino/common";
import { LIMITS, type OpeningInterval } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SwitchRow } from "@/components/kit/controls/SwitchRow";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import {
  addSuggestedRange,
  getInitialRanges,
  isValidRange,
  replaceDayHours,
  type TimeRange,
} from "@/lib/operator/hours-form";
import { useLanguage } from "@/stores/preferences-store";
import { IntervalEditor } from "./IntervalEditor";
import { WeekdayChips } from "./WeekdayChips";

const MAX_INTERVALS_PER_DAY = LIMITS.openingIntervalCount / 7;

type DayHoursSheetProps = {
  hours: OpeningInterval[];
  weekday: number;
  onApply: (hours: OpeningInterval[]) => void;
  onDismiss: () => void;
};

export function DayHoursSheet({
  hours,
  weekday,
  onApply,
  onDismiss,
}: DayHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [editedRanges, setEditedRanges] = useState<TimeRange[] | null>(null);
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const [showsTimeErrors, setShowsTimeErrors] = useState(false);
  const ranges = editedRanges ?? getInitialRanges(hours, weekday);
  const draftHours = replaceDayHours(hours, [weekday, ...targetWeekdays], ranges);
  // In the order of `ranges`, so that a row does not move while it is edited.
  const intervals = draftHours.filter(
    (interval) => interval.weekday === weekday && !interval.closed,
  );
  const isOpen = ranges.length > 0;

  function validateRanges(): boolean {
    const isValid = ranges.every(isValidRange);
    setShowsTimeErrors(!isValid);
    return isValid;
  }

  function addRange(): void {
    if (validateRanges()) setEditedRanges(addSuggestedRange(ranges));
  }

  function applyDraft(): void {
    if (!validateRanges()) return;
    onApply(draftHours);
    onDismiss();
  }

  return (
    <BottomSheet
      title={capitalizeFirstLetter(formatWeekday(weekday, "weekdayLong", language))}
      isDirty={editedRanges !== null || targetWeekdays.length > 0}
      onDismiss={onDismiss}
      footer={<ActionButton label={t("operator.hours.apply")} onPress={applyDraft} />}
    >
      <SurfaceCard isPadded={false}>
        <SwitchRow
          title={t("operator.hours.isOpen")}
          isChecked={isOpen}
          onChange={() => (isOpen ? setEditedRanges([]) : addRange())}
        />
      </SurfaceCard>
      {intervals.map((interval, index) => (
        <IntervalEditor
          key={index}
          hours={draftHours.filter(isValidRange)}
          interval={interval}
          showsTimeErrors={showsTimeErrors}
          onChange={(range) =>
            setEditedRanges(intervals.map((other) => (other === interval ? range : other)))
          }
          onRemove={() => setEditedRanges(intervals.filter((other) => other !== interval))}
        />
      ))}
      {isOpen && ranges.length < MAX_INTERVALS_PER_DAY && (
        <ActionButton mode="tonal" icon="plus" label={t("operator.hours.add")} onPress={addRange} />
      )}
      <WeekdayChips
        sourceWeekday={weekday}
        selectedWeekdays={targetWeekdays}
        onChange={setTargetWeekdays}
      />
    </BottomSheet>
  );
}
