import type { Claim } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { CardList } from "@/components/kit/layout/CardList";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useOwnClaimsQuery } from "@/hooks/claims/use-claims";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { OwnClaimCard } from "./OwnClaimCard";

/** A later claim on the same venue supersedes a rejected one. */
function canResubmitClaim({ status, venueId, createdAt }: Claim, claims: Claim[]): boolean {
  return (
    status === "rejected" &&
    !claims.some((claim) => claim.venueId === venueId && claim.createdAt > createdAt)
  );
}

export function OwnClaimList(): ReactElement {
  const { t } = useTranslation();
  const claimsQuery = useOwnClaimsQuery();
  const pullToRefreshProps = usePullToRefresh(claimsQuery.refetch);

  return (
    <QueryBoundary query={claimsQuery}>
      {(claims) => (
        <>
          <CardList
            {...pullToRefreshProps}
            data={claims}
            renderItem={({ item }) => (
              <OwnClaimCard claim={item} canResubmit={canResubmitClaim(item, claims)} />
            )}
            ListEmptyComponent={
              <StatusMessage
                icon="storefront-outline"
                title={t("claim.empty")}
                message={t("claim.emptyHint")}
              />
            }
          />
          <ScreenFooter>
            <WriteButton
              mode={claims.length === 0 ? "contained" : "tonal"}
              icon="plus"
              label={t("profile.listVenue")}
              onPress={() => router.push("/claims/new")}
            />
          </ScreenFooter>
        </>
      )}
    </QueryBoundary>
  );
}
