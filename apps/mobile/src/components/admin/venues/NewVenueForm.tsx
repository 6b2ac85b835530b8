import { emailSchema } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { Section } from "@/components/kit/layout/Section";
import { VenueContactFields } from "@/components/venue-form/VenueContactFields";
import { VenueLocationFields } from "@/components/venue-form/VenueLocationFields";
import { useCreateVenueMutation } from "@/hooks/admin/use-venue-lifecycle";
import { createVenueContactValues, venueContactSchema } from "@/lib/venue-form/venue-contact";

const formSchema = z.object({
  venue: venueContactSchema,
  isApproved: z.boolean(),
  ownerEmail: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

export function NewVenueForm(): ReactElement {
  const { t } = useTranslation();
  const mutation = useCreateVenueMutation();
  const form = useAppForm({
    defaultValues: { venue: createVenueContactValues(), isApproved: false, ownerEmail: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit({ value }) {
      const { venue, isApproved, ownerEmail } = formSchema.parse(value);
      mutation.mutate({
        venue: { ...venue, status: isApproved ? "approved" : "pending" },
        ownerEmail,
      });
    },
  });

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation}>
        <VenueContactFields form={form} fields="venue" submitError={mutation.error} />
        <VenueLocationFields form={form} fields="venue" />
        <Section title={t("admin.newVenue.listing")}>
          <form.AppField name="isApproved">
            {(field) => (
              <field.SwitchField
                label={t("admin.approve")}
                description={t("admin.newVenue.approvalHint")}
              />
            )}
          </form.AppField>
          <form.AppField name="ownerEmail">
            {(field) => (
              <field.TextField
                label={t("admin.newVenue.ownerEmail")}
                hint={t("admin.newVenue.ownerEmailHint")}
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
              />
            )}
          </form.AppField>
        </Section>
      </form.FormBody>
    </form.AppForm>
  );
}
