/** @jsxImportSource hono/jsx */
import { formatLocalDate, getLocalDateTime } from "@decivino/common";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";

type DateBadgeProps = { timestamp: string; timeZone: string };

export function DateBadge({ timestamp, timeZone }: DateBadgeProps): JSX.Element {
  const { language } = usePageRequest();
  const { date } = getLocalDateTime(new Date(timestamp), timeZone);

  return (
    <div class="date-badge" aria-hidden="true">
      <b>{Number(date.slice(-2))}</b>
      {formatLocalDate(date, "monthShort", language)}
    </div>
  );
}
