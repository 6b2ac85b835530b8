import { getLocalDateTime, type LocalDateTime } from "@decivino/common";
import { LIMITS, type OperatorVenue, type VenueEvent } from "@decivino/validators";
import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "@/components/kit/form/DateTimeField";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { Notice } from "@/components/kit/status/Notice";
import { useSaveEventMutation } from "@/hooks/operator/use-event-mutations";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { hasEditedField, pickEditedFields } from "@/lib/form/edited-fields";
import {
  changePeriodEnd,
  createEventFormSchema,
  createEventFormValues,
  isRescheduled,
  movePeriod,
  TIME_FIELD_NAMES,
  convertToEventFormValues,
  type EditedPeriod,
} from "@/lib/operator/event-form";
import { isValidTime } from "@/lib/time/time-of-day";
import { differsFromDeviceTime } from "@/lib/time/venue-time";
import { CancelEventButton } from "./CancelEventButton";
import { NewEventButton } from "./NewEventButton";
import { NotifiedCountText } from "./NotifiedCountText";
import { RepetitionField } from "./RepetitionField";

type EventFormProps = {
  venue: OperatorVenue;
  /** Undefined for a new event. */
  event?: VenueEvent;
  /** Prefills a new event. */
  template?: VenueEvent;
};

export function EventForm({ venue, event, template }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = venue;
  const now = useCurrentMinute();
  const venueNow = getLocalDateTime(now, timeZone);
  const schema = createEventFormSchema(timeZone, now, event);
  const mutation = useSaveEventMutation(venue.id, event?.id);
  const form = useAppForm({
    defaultValues: event
      ? convertToEventFormValues(event, timeZone)
      : createEventFormValues(timeZone, now, template),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit({ value, formApi }) {
      const fields = schema.parse(value);
      const editedFields = pickEditedFields(formApi.state, fields, {
        startsAt: TIME_FIELD_NAMES,
        endsAt: TIME_FIELD_NAMES,
      });
      mutation.mutate({ fields, editedFields });
    },
  });
  const change = useStore(form.store, (state) => {
    if (!event) return "published";
    return hasEditedField(state, TIME_FIELD_NAMES) && isRescheduled(state.values, event, timeZone)
      ? "rescheduled"
      : "edited";
  });
  const startDate = useStore(form.store, (state) => state.values.startsAt.date);
  const isSeries = useStore(form.store, (state) => state.values.weekCount > 1);
  // The start passes through other times while it is typed, so the duration is taken from here.
  const [referencePeriod, setReferencePeriod] = useState<EditedPeriod>(form.state.values);

  function changeStart(startsAt: LocalDateTime): void {
    form.setFieldValue("startsAt", startsAt);
    if (isValidTime(startsAt.time))
      form.setFieldValue("endsAt", movePeriod(referencePeriod, startsAt).endsAt);
  }

  function changeEnd(endsAt: LocalDateTime): void {
    const period = changePeriodEnd({ ...referencePeriod, ...form.state.values }, endsAt);
    form.setFieldValue("endsAt", period.endsAt);
    setReferencePeriod(period);
  }

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation} submitLabel={t(`operator.eventForm.submit.${change}`)}>
        <form.AppField name="title">
          {(field) => <field.TextField label={t("operator.eventForm.name")} />}
        </form.AppField>
        <form.AppField name="startsAt">
          {() => (
            <DateTimeField
              dateLabel={t("operator.eventForm.startDate")}
              timeLabel={t("operator.eventForm.startTime")}
              minDate={venueNow.date}
              onChange={changeStart}
            />
          )}
        </form.AppField>
        <form.AppField name="endsAt">
          {() => (
            <DateTimeField
              dateLabel={t("operator.eventForm.endDate")}
              timeLabel={t("operator.eventForm.endTime")}
              onChange={changeEnd}
              minDate={venueNow.date}
            />
          )}
        </form.AppField>
        {!event && (
          <form.AppField name="weekCount">
            {() => <RepetitionField startDate={startDate} />}
          </form.AppField>
        )}
        {differsFromDeviceTime(timeZone, now) && (
          <Notice
            icon="earth"
            message={t("operator.eventForm.timeZone", { time: venueNow.time })}
          />
        )}
        <form.AppField name="description">
          {(field) => (
            <field.TextField
              label={t("operator.description")}
              hint={t("operator.eventForm.descriptionHint")}
              characterLimit={LIMITS.descriptionLength}
              multiline
            />
          )}
        </form.AppField>
        <Notice
          tone={change === "edited" ? "neutral" : "accent"}
          icon={change === "edited" ? "bell-off-outline" : "bell-ring-outline"}
          message={t(`operator.eventForm.notification.${isSeries ? "series" : change}`)}
        >
          {change !== "edited" && <NotifiedCountText venueId={venue.id} />}
        </Notice>
        {event && (
          <>
            <NewEventButton venue={venue} templateId={event.id} mode="outlined" />
            <CancelEventButton event={event} isVenueListed={venue.status === "approved"} />
          </>
        )}
      </form.FormBody>
    </form.AppForm>
  );
}
