import { capitalizeFirstLetter, formatEventPeriod } from "@decivino/common";
import type { EventWithVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { CoverScreen } from "@/components/kit/layout/CoverScreen";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { UserText } from "@/components/kit/primitives/UserText";
import { Tag } from "@/components/kit/status/Tag";
import { VenueCover } from "@/components/venue/VenueCover";
import { VenueLinkRow } from "@/components/venue/VenueLinkRow";
import { useLinkActions } from "@/hooks/use-link-actions";
import { useShareActions } from "@/hooks/use-share-actions";
import { LIMITED_FONT_SCALE, SPACING } from "@/lib/theme";
import { differsFromDeviceTime } from "@/lib/time/venue-time";
import { useLanguage } from "@/stores/preferences-store";
import { CalendarFooter } from "./CalendarFooter";
import { DateBlock } from "./DateBlock";

type EventOverviewProps = { event: EventWithVenue };

export function EventOverview({ event }: EventOverviewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { openDialer } = useLinkActions();
  const { shareEvent } = useShareActions();
  const { phone, timeZone } = event.venue;
  const isCancelled = event.status === "cancelled";
  // A time range gets its own line, or it could wrap at its dash.
  const period = formatEventPeriod(event, timeZone, "full", language).replace(/ (?=\S+–)/, "\n");

  return (
    <CoverScreen title={event.title} picture={<VenueCover venue={event.venue} />}>
      {(cover, scrollProps) => (
        <>
          <ScrollContent {...scrollProps}>
            {cover}
            <View style={styles.heading}>
              <DateBlock event={event} timeZone={timeZone} />
              <View style={styles.titles}>
                <Text
                  role="heading"
                  variant="headlineSmall"
                  maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                >
                  {event.title}
                </Text>
                {isCancelled && <Tag tone="negative" label={t("vocabulary.eventCancelled")} />}
              </View>
            </View>
            <RowGroup>
              <MenuRow
                icon="clock-outline"
                title={capitalizeFirstLetter(period)}
                description={
                  differsFromDeviceTime(timeZone, new Date(event.startsAt))
                    ? t("venue.localTime")
                    : undefined
                }
              />
              <VenueLinkRow venue={event.venue} />
            </RowGroup>
            <UserText selectable text={event.description} />
            <View style={styles.actions}>
              {phone !== null && !isCancelled && (
                <ActionButton
                  mode="outlined"
                  icon="phone-outline"
                  label={t("event.callToReserve")}
                  onPress={() => openDialer(phone)}
                  style={styles.action}
                />
              )}
              <ActionButton
                mode="outlined"
                icon="share-variant-outline"
                label={t("event.shareAndLike")}
                onPress={() => shareEvent(event)}
                style={styles.action}
              />
            </View>
          </ScrollContent>
          <CalendarFooter event={event} />
        </>
      )}
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
