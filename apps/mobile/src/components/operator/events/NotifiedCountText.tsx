import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useVenueAudience } from "@/hooks/operator/use-venue-audience";

type NotifiedCountTextProps = { venueId: string };

export function NotifiedCountText({ venueId }: NotifiedCountTextProps): ReactElement | null {
  const { t } = useTranslation();
  const audience = useVenueAudience(venueId);
  if (!audience) return null;

  const { subscriberCount, notifiedSubscriberCount: notifiedCount } = audience;
  const key = notifiedCount < subscriberCount ? "someNotified" : "allNotified";
  return (
    <Text variant="titleSmall">
      {t(`operator.audience.${key}`, { notifiedCount, subscriberCount })}
    </Text>
  );
}
