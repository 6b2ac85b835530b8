import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/controls/MenuRow";
import { RowGroup } from "@/components/layout/RowGroup";
import { Section } from "@/components/layout/Section";
import { runMemberAction } from "@/lib/member-action";
import { useIsVenueOperator } from "@/stores/session-store";
import { ReportRow } from "./ReportRow";

type VenueListingSectionProps = { venueId: string };

export function VenueListingSection({ venueId }: VenueListingSectionProps): ReactElement {
  const { t } = useTranslation();
  const isOperator = useIsVenueOperator(venueId);

  return (
    <Section title={t("venue.listing.title")}>
      <RowGroup>
        {!isOperator && <ReportRow targetType="venue" targetId={venueId} />}
        {isOperator ? (
          <MenuRow
            icon="store-cog-outline"
            title={t("venue.listing.manage")}
            onPress={() => router.push(`/operator/${venueId}`, { withAnchor: true })}
          />
        ) : (
          <MenuRow
            icon="storefront-outline"
            title={t("venue.listing.claim")}
            description={t("venue.listing.claimHint")}
            onPress={() => runMemberAction(() => router.push(`/venue/${venueId}/claim`))}
          />
        )}
      </RowGroup>
    </Section>
  );
}
