import { claimMessageSchema, type Claim } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { Notice } from "@/components/kit/status/Notice";
import { VenueContactFields } from "@/components/venue-form/VenueContactFields";
import { useCreateClaimMutation } from "@/hooks/claims/use-claims";
import { createVenueContactValues, venueContactSchema } from "@/lib/venue-form/venue-contact";
import { ClaimMessageField } from "./ClaimMessageField";

const formSchema = z.object({ venue: venueContactSchema, message: claimMessageSchema });

type NewVenueClaimFormProps = {
  /** The claim to correct; it prefills the form. */
  rejectedClaim?: Claim;
};

export function NewVenueClaimForm({ rejectedClaim }: NewVenueClaimFormProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useCreateClaimMutation();
  const form = useAppForm({
    defaultValues: {
      venue: createVenueContactValues(rejectedClaim?.submittedVenue),
      message: rejectedClaim?.message ?? "",
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) =>
      mutation.mutate({ ...formSchema.parse(value), rejectedClaimId: rejectedClaim?.id }),
  });

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation} submitLabel={t("claim.form.submit")}>
        <Notice
          tone="accent"
          icon="check-decagram-outline"
          message={t("claim.form.newVenueIntro")}
        />
        <VenueContactFields form={form} fields="venue" submitError={mutation.error} />
        <form.AppField name="message">{() => <ClaimMessageField />}</form.AppField>
      </form.FormBody>
    </form.AppForm>
  );
}
