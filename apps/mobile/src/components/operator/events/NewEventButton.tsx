import type { OperatorVenue } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { Notice } from "@/components/kit/status/Notice";

type NewEventButtonProps = {
  venue: OperatorVenue;
  /** The ID of the event that prefills the form. */
  templateId?: string;
  mode?: "outlined";
};

export function NewEventButton({ venue, templateId, mode }: NewEventButtonProps): ReactElement {
  const { t } = useTranslation();
  const isApproved = venue.status === "approved";

  function openForm(): void {
    // Replacing the template's screen makes the saved form return to the list.
    if (templateId) router.replace(`/operator/${venue.id}/events/new?templateId=${templateId}`);
    else router.push(`/operator/${venue.id}/events/new`);
  }

  return (
    <>
      {!isApproved && <Notice message={t("errors.venue_not_approved")} />}
      <WriteButton
        mode={mode}
        icon={templateId ? "content-copy" : "plus"}
        label={t(templateId ? "operator.events.copy" : "operator.events.add")}
        disabled={!isApproved}
        onPress={openForm}
      />
    </>
  );
}
