import { capitalizeFirstLetter, formatEventPeriod } from "@decivino/common";
import type { OperatorVenue, VenueEvent } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { UserText } from "@/components/kit/primitives/UserText";
import { Tag } from "@/components/kit/status/Tag";
import { useLanguage } from "@/stores/preferences-store";
import { NewEventButton } from "./NewEventButton";

type ReadOnlyEventProps = { venue: OperatorVenue; event: VenueEvent };

/** A cancelled or past event, which can only be copied. */
export function ReadOnlyEvent({ venue, event }: ReadOnlyEventProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <>
      <ScrollContent>
        <SurfaceCard>
          {event.status === "cancelled" ? (
            <Tag tone="negative" label={t("vocabulary.eventCancelled")} />
          ) : (
            <Tag label={t("operator.events.ended")} />
          )}
          <Text role="heading" variant="headlineSmall">
            {event.title}
          </Text>
          <SecondaryText>
            {capitalizeFirstLetter(formatEventPeriod(event, venue.timeZone, "full", language))}
          </SecondaryText>
          <UserText text={event.description} />
        </SurfaceCard>
      </ScrollContent>
      <ScreenFooter>
        <NewEventButton venue={venue} templateId={event.id} />
      </ScreenFooter>
    </>
  );
}
