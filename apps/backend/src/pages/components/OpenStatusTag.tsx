/** @jsxImportSource hono/jsx */
import { getOpenStatusLabel } from "@decivino/common";
import type { OpeningSchedule } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";

type OpenStatusTagProps = { schedule: OpeningSchedule; now: Date };

export function OpenStatusTag({ schedule, now }: OpenStatusTagProps): JSX.Element {
  const { t, language } = usePageRequest();
  const { state, messageKey, day, time } = getOpenStatusLabel(schedule, now, language);

  return (
    <span class={state === "open" ? "tag positive" : "tag"}>
      {t(`vocabulary.openStatus.${messageKey}`, { day, time })}
    </span>
  );
}
