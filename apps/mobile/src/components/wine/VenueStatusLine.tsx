import { getOpenStatusLabel } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { useToneColors } from "@/hooks/use-tone-colors";
import { getPlannedInstant } from "@/lib/discovery/open-filter";
import { useLanguage } from "@/stores/preferences-store";
import { useOpenFilter } from "@/stores/search-store";

type VenueStatusLineProps = { venue: VenueSummary; label: string };

/** `label`, followed by the venue's open status now or at the planned time. */
export function VenueStatusLine({ venue, label }: VenueStatusLineProps): ReactElement {
  const { t } = useTranslation();
  const { color } = useToneColors("positive");
  const currentMinute = useCurrentMinute();
  const instant = getPlannedInstant(useOpenFilter(), venue.timeZone) ?? currentMinute;
  const { state, messageKey, day, time } = getOpenStatusLabel(venue, instant, useLanguage());

  return (
    <SecondaryText variant="bodySmall">
      {`${label} · `}
      <SecondaryText variant="bodySmall" style={state === "open" && { color }}>
        {t(`vocabulary.openStatus.${messageKey}`, { day, time })}
      </SecondaryText>
    </SecondaryText>
  );
}
