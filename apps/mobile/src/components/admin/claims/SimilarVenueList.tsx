import type { AdminClaim } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { Notice } from "@/components/kit/status/Notice";
import { useClaimReassignment } from "@/hooks/admin/use-claim-decisions";
import { useIsOffline } from "@/stores/connectivity-store";

type SimilarVenueListProps = { claim: AdminClaim };

export function SimilarVenueList({ claim }: SimilarVenueListProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requestReassignment = useClaimReassignment(claim);

  return (
    <Notice tone="warning" icon="content-copy" message={t("admin.claims.similarVenues")}>
      <RowGroup>
        {claim.similarVenues.map((venue) => (
          <MenuRow
            key={venue.id}
            title={venue.name}
            description={
              venue.isListed ? venue.address : `${venue.address} · ${t("admin.claims.notListed")}`
            }
            disabled={isOffline}
            onPress={() => requestReassignment(venue)}
          />
        ))}
      </RowGroup>
    </Notice>
  );
}
