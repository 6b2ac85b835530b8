import { LIMITS, updateVenueSchema, type OperatorVenue } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { Section } from "@/components/kit/layout/Section";
import { PinReminder } from "@/components/operator/console/PinReminder";
import { VenueContactFields } from "@/components/venue-form/VenueContactFields";
import { VenueLocationFields } from "@/components/venue-form/VenueLocationFields";
import { useUpdateVenueMutation } from "@/hooks/operator/use-venue-mutations";
import { pickEditedFields } from "@/lib/form/edited-fields";
import { createVenueContactValues, venueContactSchema } from "@/lib/venue-form/venue-contact";
import { AmenitiesField } from "./AmenitiesField";
import { PhotoEditor } from "./PhotoEditor";

const profileFormSchema = updateVenueSchema
  .pick({ description: true, amenities: true })
  .required()
  .extend({ contact: venueContactSchema });

const LOCATION_FIELD_NAMES = ["contact.place", "contact.coordinates"];
const FIELD_NAMES_BY_KEY = {
  name: ["contact.name"],
  address: ["contact.address"],
  phone: ["contact.phone"],
  website: ["contact.website"],
  lat: LOCATION_FIELD_NAMES,
  lng: LOCATION_FIELD_NAMES,
  country: LOCATION_FIELD_NAMES,
};

type VenueProfileFormProps = { venue: OperatorVenue };

export function VenueProfileForm({ venue }: VenueProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useUpdateVenueMutation(venue.id);
  const form = useAppForm({
    defaultValues: {
      contact: createVenueContactValues(venue),
      description: venue.description,
      amenities: {},
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: profileFormSchema },
    onSubmit({ value, formApi }) {
      const { contact, ...otherFields } = profileFormSchema.parse(value);
      mutation.mutate(
        pickEditedFields(formApi.state, { ...contact, ...otherFields }, FIELD_NAMES_BY_KEY),
      );
    },
  });

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation}>
        <PhotoEditor venue={venue} />
        <VenueContactFields form={form} fields="contact" submitError={mutation.error} />
        {venue.isPositionApproximate ? (
          <PinReminder venueId={venue.id} />
        ) : (
          <VenueLocationFields form={form} fields="contact" />
        )}
        <Section title={t("operator.profile.about")}>
          <form.AppField name="description">
            {(field) => (
              <field.TextField
                label={t("operator.description")}
                hint={t("operator.profile.descriptionHint")}
                characterLimit={LIMITS.descriptionLength}
                multiline
              />
            )}
          </form.AppField>
        </Section>
        <form.AppField name="amenities">
          {() => <AmenitiesField storedAmenities={venue.amenities} />}
        </form.AppField>
      </form.FormBody>
    </form.AppForm>
  );
}
