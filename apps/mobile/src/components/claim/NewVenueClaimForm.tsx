import { claimMessageSchema, similarVenueQuerySchema, type Claim } from "@decivino/validators";
import { revalidateLogic, useStore } from "@tanstack/react-form";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { Notice } from "@/components/kit/status/Notice";
import { VenueContactFields } from "@/components/venue-form/VenueContactFields";
import { VenueLocationFields } from "@/components/venue-form/VenueLocationFields";
import { useSaveClaimMutation, useSimilarVenues } from "@/hooks/claims/use-claims";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { parseCoordinates } from "@/lib/venue-form/coordinates-text";
import { createVenueContactValues, venueContactSchema } from "@/lib/venue-form/venue-contact";
import { ClaimMessageField } from "./ClaimMessageField";
import { SimilarVenueChoice } from "./SimilarVenueChoice";

const formSchema = z.object({ venue: venueContactSchema, message: claimMessageSchema });

type NewVenueClaimFormProps = {
  /** The pending or rejected claim to correct; it prefills the form. */
  earlierClaim?: Claim;
};

export function NewVenueClaimForm({ earlierClaim }: NewVenueClaimFormProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useSaveClaimMutation(earlierClaim);
  const [selectedVenueId, setSelectedVenueId] = useState<string | null>(null);
  const form = useAppForm({
    defaultValues: {
      venue: createVenueContactValues(earlierClaim?.submittedVenue),
      message: earlierClaim?.message ?? "",
    },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => submitClaim(formSchema.parse(value)),
  });
  const contact = useDebouncedValue(useStore(form.store, (state) => state.values.venue));
  const { data: similarVenueQuery } = similarVenueQuerySchema.safeParse({
    ...contact,
    ...parseCoordinates(contact.coordinates),
  });
  // Only an administrator moves a pending claim to another venue.
  const similarVenues = useSimilarVenues(
    earlierClaim?.status === "pending" ? undefined : similarVenueQuery,
  );

  function submitClaim({ venue, message }: z.output<typeof formSchema>): void {
    const listedVenue = similarVenues.find(({ id }) => id === selectedVenueId);
    mutation.mutate(
      listedVenue
        ? { venueId: listedVenue.id, message }
        : { venue, message, rejectedClaimId: earlierClaim?.id },
    );
  }

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation} submitLabel={t("claim.form.submit")}>
        <Notice
          tone="accent"
          icon="check-decagram-outline"
          message={t("claim.form.newVenueIntro")}
        />
        <VenueContactFields form={form} fields="venue" submitError={mutation.error} />
        <VenueLocationFields form={form} fields="venue" />
        {similarVenues.length > 0 && (
          <SimilarVenueChoice
            venues={similarVenues}
            selectedValue={selectedVenueId}
            onSelect={setSelectedVenueId}
          />
        )}
        <form.AppField name="message">{() => <ClaimMessageField />}</form.AppField>
      </form.FormBody>
    </form.AppForm>
  );
}
