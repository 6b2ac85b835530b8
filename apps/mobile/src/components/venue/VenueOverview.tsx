import type { VenueDetail, VenueSummary } from "@decivino/validators";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet } from "react-native";
import { UpcomingEventGroup } from "@/components/event/UpcomingEventGroup";
import { FavouriteButton } from "@/components/favourites/FavouriteButton";
import { IconAction } from "@/components/kit/controls/IconAction";
import { CoverScreen } from "@/components/kit/layout/CoverScreen";
import { DeferredContent } from "@/components/kit/layout/DeferredContent";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { Section } from "@/components/kit/layout/Section";
import { UserText } from "@/components/kit/primitives/UserText";
import { LoadingSkeleton } from "@/components/kit/status/LoadingSkeleton";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { useRecordRefresh } from "@/hooks/use-record-refresh";
import { useShareActions } from "@/hooks/use-share-actions";
import { AmenityTags } from "./AmenityTags";
import { VenueActions } from "./VenueActions";
import { VenueHeading } from "./VenueHeading";
import { VenueInformation } from "./VenueInformation";
import { VenueListingSection } from "./VenueListingSection";
import { VenuePhoto } from "./VenuePhoto";
import { VenueRatingsSection } from "./VenueRatingsSection";
import { VenueWinesSection } from "./VenueWinesSection";

const FEATURED_EVENT_COUNT = 2;

type VenueOverviewProps = {
  /** Shown until the detail loads. The cover starts from its thumbnail, which a list has loaded. */
  summary: VenueSummary;
  detailQuery: UseQueryResult<VenueDetail>;
};

export function VenueOverview({ summary, detailQuery }: VenueOverviewProps): ReactElement {
  const { t } = useTranslation();
  const venue = detailQuery.data ?? summary;
  const { shareVenue } = useShareActions();
  const pullToRefreshProps = useRecordRefresh(venue.id);

  return (
    <CoverScreen
      title={venue.name}
      picture={
        <VenuePhoto
          venue={summary}
          largePhotoUrl={detailQuery.data?.photoUrl}
          style={StyleSheet.absoluteFill}
        />
      }
      renderActions={(isFloating) => (
        <>
          <FavouriteButton venue={venue} isFloating={isFloating} />
          <IconAction
            icon="share-variant-outline"
            label={t("common.share")}
            isFloating={isFloating}
            onPress={() => shareVenue(venue)}
          />
        </>
      )}
    >
      {(cover, scrollProps) => (
        <ScrollContent {...scrollProps} refreshControl={<RefreshControl {...pullToRefreshProps} />}>
          {cover}
          <VenueHeading venue={venue} />
          <VenueActions
            venue={venue}
            phone={detailQuery.isLoadingError ? null : detailQuery.data?.phone}
          />
          <VenueInformation venue={venue} />
          <AmenityTags amenities={venue.amenities} />
          <DeferredContent>
            <QueryBoundary
              query={detailQuery}
              skeleton={<LoadingSkeleton rowCount={3} isPadded={false} />}
            >
              {(detail) => (
                <>
                  <UserText text={detail.description} />
                  <VenueWinesSection venue={detail} />
                  <Section title={t("event.list.title")}>
                    <UpcomingEventGroup venue={detail} maxEventCount={FEATURED_EVENT_COUNT} />
                  </Section>
                </>
              )}
            </QueryBoundary>
            <VenueRatingsSection venue={venue} />
            <VenueListingSection venueId={venue.id} />
          </DeferredContent>
        </ScrollContent>
      )}
    </CoverScreen>
  );
}
