import { addDays, type LocalDateTime } from "@decivino/common";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { getDeviceDate } from "@/lib/time/device-time";
import { setOpenFilter } from "@/stores/search-store";
import { DayPicker } from "./DayPicker";
import { TimeStepper } from "./TimeStepper";

const DEFAULT_HOUR = 19;

type OpenAtSheetProps = { plannedTime: LocalDateTime | null; onDismiss: () => void };

export function OpenAtSheet({ plannedTime, onDismiss }: OpenAtSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const today = getDeviceDate(now);
  const defaultDate = now.getHours() < DEFAULT_HOUR ? today : addDays(today, 1);
  const [draft, setDraft] = useState(
    plannedTime ?? { date: defaultDate, time: `${DEFAULT_HOUR}:00` },
  );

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
        today={today}
        selectedDate={draft.date}
        onSelect={(date) => setDraft({ ...draft, date })}
      />
      <TimeStepper value={draft} minDate={today} onChange={setDraft} />
      <SecondaryText variant="bodySmall">{t("discovery.filter.localTimeHint")}</SecondaryText>
    </BottomSheet>
  );
}
