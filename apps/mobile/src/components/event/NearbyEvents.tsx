import type { Coordinates } from "@decivino/validators";
import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { RadiusChip } from "@/components/discovery/RadiusChip";
import { WidenRadiusButton } from "@/components/discovery/WidenRadiusButton";
import { ChipRow } from "@/components/kit/controls/ChipRow";
import { PagedList } from "@/components/kit/layout/PagedList";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useNearbyEvents, type EventInArea } from "@/hooks/events/use-nearby-events";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { SPACING } from "@/lib/theme";
import { formatEventDay } from "@/lib/time/event-day";
import { useLanguage } from "@/stores/preferences-store";
import { useCenterRevision, useSearchRadius } from "@/stores/search-store";
import { NearbyEventCard } from "./NearbyEventCard";

type NearbyEventsProps = { center: Coordinates };

export function NearbyEvents({ center }: NearbyEventsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useCurrentMinute();
  const radiusKm = useSearchRadius();
  const centerRevision = useCenterRevision();
  const query = useNearbyEvents({ center, radiusKm });
  const dayLabels = query.data?.map(({ startsAt, venue: { timeZone } }) =>
    formatEventDay({ startsAt, timeZone }, now, language, t),
  );

  function renderEvent({ item, index }: ListRenderItemInfo<EventInArea>): ReactElement {
    return (
      <>
        {dayLabels?.[index] !== dayLabels?.[index - 1] && (
          <Text role="heading" variant="titleSmall" style={styles.heading}>
            {dayLabels?.[index]}
          </Text>
        )}
        <NearbyEventCard event={item} now={now} />
      </>
    );
  }

  return (
    <>
      <ChipRow>
        <RadiusChip />
      </ChipRow>
      <PagedList
        key={`${centerRevision} ${radiusKm}`}
        query={query}
        renderItem={renderEvent}
        emptyMessage={
          <StatusMessage
            icon="calendar-blank-outline"
            title={t("event.nearby.empty", { radiusKm })}
            message={t("event.nearby.emptyHint")}
          >
            <WidenRadiusButton />
          </StatusMessage>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: SPACING.sm } });
