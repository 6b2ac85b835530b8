import { getOpenStatusLabel } from "@decivino/common";
import type { OpeningSchedule } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Tag } from "@/components/kit/status/Tag";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { useLanguage } from "@/stores/preferences-store";

type OpenStatusTagProps = {
  schedule: OpeningSchedule;
  /** Defaults to the current time. */
  instant?: Date;
};

export function OpenStatusTag({ schedule, instant }: OpenStatusTagProps): ReactElement {
  const { t } = useTranslation();
  const currentMinute = useCurrentMinute();
  const { state, messageKey, day, time } = getOpenStatusLabel(
    schedule,
    instant ?? currentMinute,
    useLanguage(),
  );

  return (
    <Tag
      tone={state === "open" ? "positive" : "neutral"}
      label={t(`vocabulary.openStatus.${messageKey}`, { day, time })}
    />
  );
}
