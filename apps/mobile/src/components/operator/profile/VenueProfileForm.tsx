import { LIMITS, updateVenueSchema, type OperatorVenue } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "@/components/form/use-app-form";
import { Section } from "@/components/Section";
import { VenueContactFields } from "@/components/venue-form/VenueContactFields";
import { useUpdateVenueMutation } from "@/hooks/operator/use-venue-mutations";
import { createVenueContactValues, venueContactSchema } from "@/lib/venue-form/venue-contact";
import { PhotoEditor } from "./PhotoEditor";

const profileFormSchema = updateVenueSchema
  .pick({ description: true })
  .required()
  .extend({ contact: venueContactSchema });

type VenueProfileFormProps = { venue: OperatorVenue };

export function VenueProfileForm({ venue }: VenueProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useUpdateVenueMutation(venue.id);
  const form = useAppForm({
    defaultValues: { contact: createVenueContactValues(venue), description: venue.description },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: profileFormSchema },
    onSubmit({ value }) {
      const { contact, description } = profileFormSchema.parse(value);
      mutation.mutate({ ...contact, description });
    },
  });

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation}>
        <PhotoEditor venue={venue} />
        <VenueContactFields form={form} fields="contact" submitError={mutation.error} />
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
      </form.FormBody>
    </form.AppForm>
  );
}
