import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { runMemberAction } from "@/runtime/member-action";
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
