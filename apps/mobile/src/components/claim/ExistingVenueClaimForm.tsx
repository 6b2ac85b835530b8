import { claimMessageSchema, type Claim } from "@decivino/validators";
import { revalidateLogic } from "@tanstack/react-form";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAppForm } from "@/components/kit/form/use-app-form";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { Notice } from "@/components/kit/status/Notice";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useOwnClaimsQuery, useSaveClaimMutation } from "@/hooks/claims/use-claims";
import { useIsVenueOperator } from "@/stores/session-store";
import { ClaimMessageField } from "./ClaimMessageField";
import { OpenConsoleButton } from "./OpenConsoleButton";
import { OwnClaimCard } from "./OwnClaimCard";

const formSchema = z.object({ message: claimMessageSchema });

type ExistingVenueClaimFormProps = {
  venueId: string;
  /** The pending or rejected claim to correct; it prefills the form. */
  earlierClaim?: Claim;
};

/** Renders the user's pending claim or a link to the console instead, because the backend would refuse a second claim. */
export function ExistingVenueClaimForm({
  venueId,
  earlierClaim,
}: ExistingVenueClaimFormProps): ReactElement {
  const { t } = useTranslation();
  const isOperator = useIsVenueOperator(venueId);
  const pendingClaim = useOwnClaimsQuery().data?.find(
    (claim) => claim.venueId === venueId && claim.status === "pending",
  );
  const mutation = useSaveClaimMutation(earlierClaim);
  const form = useAppForm({
    defaultValues: { message: earlierClaim?.message ?? "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: formSchema },
    onSubmit: ({ value }) => mutation.mutate({ ...formSchema.parse(value), venueId }),
  });

  if (isOperator)
    return (
      <StatusMessage icon="storefront-outline" title={t("errors.already_operator")}>
        <OpenConsoleButton venueId={venueId} />
      </StatusMessage>
    );
  if (pendingClaim && pendingClaim.id !== earlierClaim?.id && mutation.isIdle)
    return (
      <ScrollContent>
        <OwnClaimCard claim={pendingClaim} />
      </ScrollContent>
    );

  return (
    <form.AppForm>
      <form.FormBody mutation={mutation} submitLabel={t("claim.form.submit")}>
        <Notice
          tone="accent"
          icon="storefront-outline"
          message={t("claim.form.existingVenueIntro")}
        />
        <form.AppField name="message">{() => <ClaimMessageField />}</form.AppField>
      </form.FormBody>
    </form.AppForm>
  );
}
