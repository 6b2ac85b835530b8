import {
  formatIntervals,
  formatWeekday,
  getLocalDateTime,
  getWeekdayIntervals,
  hasErrorCode,
  mergeClosures,
  mergeHours,
  WEEKDAYS_FROM_MONDAY,
} from "@decivino/common";
import type { OperatorVenue } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { Notice } from "@/components/kit/status/Notice";
import { useOperatorVenueQuery } from "@/hooks/operator/use-operator-venue";
import { useUpdateVenueMutation } from "@/hooks/operator/use-venue-mutations";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { pickEditedFields } from "@/lib/form/edited-fields";
import { hoursFormSchema, convertToHoursFormValues } from "@/lib/operator/hours-form";
import { useLanguage } from "@/stores/preferences-store";
import { ClosuresField } from "./ClosuresField";
import { WeeklyHoursField } from "./WeeklyHoursField";

type HoursFormProps = { venue: OperatorVenue };

export function HoursForm({ venue }: HoursFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { refetch } = useOperatorVenueQuery(venue.id);
  const [conflictingWeekdays, setConflictingWeekdays] = useState<number[]>([]);
  const today = getLocalDateTime(useCurrentMinute(), venue.timeZone).date;
  const mutation = useUpdateVenueMutation(venue.id);
  const form = useAppForm({
    defaultValues: convertToHoursFormValues(venue, today),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: hoursFormSchema },
    onSubmit({ value, formApi }) {
      /** Applies this form's edits to the other operator's version, so that they can be saved. */
      async function recoverFromConflict(error: Error): Promise<void> {
        if (!hasErrorCode(error, "edit_conflict")) return;
        const { data: storedVenue, isSuccess } = await refetch();
        const { data: values } = hoursFormSchema.safeParse(formApi.state.values);
        if (!isSuccess || !values) return;
        const hours = mergeHours({
          storedItems: storedVenue.hours,
          submittedItems: values.hours,
          previousItems: values.previousHours,
        });
        const closures = mergeClosures({
          storedItems: storedVenue.closedDateRanges,
          submittedItems: values.closedDateRanges,
          previousItems: values.previousClosedDateRanges,
        });
        formApi.setFieldValue("previousHours", storedVenue.hours);
        formApi.setFieldValue("previousClosedDateRanges", storedVenue.closedDateRanges);
        formApi.setFieldValue("hours", hours.items);
        formApi.setFieldValue("closedDateRanges", closures.items);
        setConflictingWeekdays(
          WEEKDAYS_FROM_MONDAY.filter((day) => hours.conflictingKeys.includes(day)),
        );
      }

      const changes = pickEditedFields(formApi.state, value, {
        previousHours: ["hours"],
        previousClosedDateRanges: ["closedDateRanges"],
      });
      mutation.mutate(changes, { onError: (error) => void recoverFromConflict(error) });
    },
  });
  const conflictingHours = conflictingWeekdays.map((weekday) => {
    const intervals = formatIntervals(getWeekdayIntervals(venue.hours, weekday), ", ", t);
    return `${formatWeekday(weekday, "weekdayLong", language)} · ${intervals}`;
  });

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation}>
        {conflictingHours.length > 0 && (
          <Notice
            message={t("operator.conflictingValue", { value: conflictingHours.join("\n") })}
          />
        )}
        <form.AppField name="hours">{() => <WeeklyHoursField />}</form.AppField>
        <form.AppField name="closedDateRanges">
          {() => <ClosuresField today={today} />}
        </form.AppField>
      </form.FormBody>
    </form.AppForm>
  );
}
