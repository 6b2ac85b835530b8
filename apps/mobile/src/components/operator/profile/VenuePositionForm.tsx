import type { OperatorVenue } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { Notice } from "@/components/kit/status/Notice";
import { VenueLocationFields } from "@/components/venue-form/VenueLocationFields";
import { useUpdateVenueMutation } from "@/hooks/operator/use-venue-mutations";
import { createVenueContactValues, venueContactSchema } from "@/lib/venue-form/venue-contact";

const formSchema = z.object({ contact: venueContactSchema });

type VenuePositionFormProps = { venue: OperatorVenue };

/** Starts at the venue's town, with no pin. */
export function VenuePositionForm({ venue }: VenuePositionFormProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useUpdateVenueMutation(venue.id);
  const form = useAppForm({
    defaultValues: { contact: { ...createVenueContactValues(venue), coordinates: "" } },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit({ value }) {
      const { lat, lng, country } = formSchema.parse(value).contact;
      mutation.mutate({ lat, lng, country });
    },
  });

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation}>
        <Notice
          tone="accent"
          icon="map-marker-outline"
          message={t("operator.position.introduction", { address: venue.address })}
        />
        <VenueLocationFields form={form} fields="contact" />
      </form.FormBody>
    </form.AppForm>
  );
}
