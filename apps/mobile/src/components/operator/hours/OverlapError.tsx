import { formatWeekday } from "@decivino/common";
import { findContainingInterval, type OpeningInterval } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldErrorText } from "@/components/kit/form/FieldErrorText";
import { useLanguage } from "@/stores/preferences-store";

type OverlapErrorProps = { hours: OpeningInterval[]; interval: OpeningInterval };

/** Names the element of `hours` that is still open when `interval` starts, if there is one. */
export function OverlapError({ hours, interval }: OverlapErrorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const containingInterval = findContainingInterval(hours, interval);

  return (
    <FieldErrorText
      text={
        containingInterval &&
        t("operator.hours.overlap", {
          day: formatWeekday(containingInterval.weekday, "weekdayLong", language),
          opens: containingInterval.opens,
          closes: containingInterval.closes,
        })
      }
    />
  );
}
