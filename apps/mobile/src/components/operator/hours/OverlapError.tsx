import { formatWeekday } from "@decivino/common";
import { findContainingInterval, type OpeningInterval } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FieldError } from "@/components/form/FieldError";
import { useLanguage } from "@/stores/preferences-store";

type OverlapErrorProps = { hours: OpeningInterval[]; interval: OpeningInterval };

/** Names the element of `hours` that is still open when `interval` starts, if there is one. */
export function OverlapError({ hours, interval }: OverlapErrorProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const container = findContainingInterval(hours, interval);

  return (
    <FieldError
      text={
        container &&
        t("operator.hours.overlap", {
          day: formatWeekday(container.weekday, "weekdayLong", language),
          opens: container.opens,
          closes: container.closes,
        })
      }
    />
  );
}
