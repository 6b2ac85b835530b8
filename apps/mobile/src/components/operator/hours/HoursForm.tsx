import { getLocalDateTime } from "@decivino/common";
import type { OperatorVenue } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { useUpdateVenueMutation } from "@/hooks/operator/use-venue-mutations";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { pickEditedFields } from "@/lib/form/edited-fields";
import { hoursFormSchema, convertToHoursFormValues } from "@/lib/operator/hours-form";
import { ClosuresField } from "./ClosuresField";
import { WeeklyHoursField } from "./WeeklyHoursField";

type HoursFormProps = { venue: OperatorVenue };

export function HoursForm({ venue }: HoursFormProps): ReactElement {
  const today = getLocalDateTime(useCurrentMinute(), venue.timeZone).date;
  const mutation = useUpdateVenueMutation(venue.id);
  const form = useAppForm({
    defaultValues: convertToHoursFormValues(venue, today),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: hoursFormSchema },
    onSubmit: ({ value, formApi }) =>
      mutation.mutate(
        pickEditedFields(formApi.state, value, {
          previousHours: ["hours"],
          previousClosedDateRanges: ["closedDateRanges"],
        }),
      ),
  });

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation}>
        <form.AppField name="hours">{() => <WeeklyHoursField />}</form.AppField>
        <form.AppField name="closedDateRanges">
          {() => <ClosuresField today={today} />}
        </form.AppField>
      </form.FormBody>
    </form.AppForm>
  );
}
