/** @jsxImportSource hono/jsx */
import {
  capitalizeFirstLetter,
  formatClosure,
  formatIntervals,
  formatWeekday,
  getDaySchedule,
  getWeekdayIntervals,
  WEEKDAYS_FROM_MONDAY,
} from "@decivino/common";
import type { OpeningSchedule } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";

type OpeningHoursProps = { schedule: OpeningSchedule; now: Date };

export function OpeningHours({ schedule, now }: OpeningHoursProps): JSX.Element {
  const { t, language } = usePageRequest();
  const today = getDaySchedule(schedule, now);

  return (
    <section>
      <h2>{t("pages.venue.hours")}</h2>
      {today.closures.map((closure) => (
        <p class="notice">{formatClosure(closure, language, t)}</p>
      ))}
      {schedule.hours.length === 0 ? (
        <p class="secondary">{t("venue.hours.unknown")}</p>
      ) : (
        <dl class="facts">
          {WEEKDAYS_FROM_MONDAY.map((weekday) => (
            <div aria-current={weekday === today.weekday ? "date" : undefined}>
              <dt>{capitalizeFirstLetter(formatWeekday(weekday, "weekdayLong", language))}</dt>
              <dd>{formatIntervals(getWeekdayIntervals(schedule.hours, weekday), "\n", t)}</dd>
            </div>
          ))}
        </dl>
      )}
    </section>
  );
}
