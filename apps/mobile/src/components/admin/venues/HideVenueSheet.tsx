import type { AdminVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReasonSheet } from "@/components/admin/ReasonSheet";
import { useHideVenueMutation } from "@/hooks/admin/use-admin-venues";

const COMMON_REASON_KEYS = ["noSystem", "closed", "duplicate", "termsBroken"] as const;

type HideVenueSheetProps = { venue: AdminVenue; onDismiss: () => void };

export function HideVenueSheet({ venue, onDismiss }: HideVenueSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useHideVenueMutation(venue.name);

  return (
    <ReasonSheet
      actionLabel={t("admin.reports.hideVenue.action")}
      hint={t("admin.venues.hideHint", { name: venue.name })}
      commonReasons={COMMON_REASON_KEYS.map((key) => t(`reasons.${key}`))}
      mutation={mutation}
      onSubmit={(reason) =>
        mutation.mutate(
          { venueIds: [venue.id], status: "hidden", previousStatus: venue.status, reason },
          { onSuccess: onDismiss },
        )
      }
      onDismiss={onDismiss}
    />
  );
}
