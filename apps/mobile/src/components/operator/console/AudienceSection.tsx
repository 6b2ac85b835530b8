import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { useVenueAudience } from "@/hooks/operator/use-venue-audience";

const AUDIENCE_ROWS = [
  { name: "favouriteCount", icon: "heart-outline" },
  { name: "subscriberCount", icon: "bell-outline" },
] as const;

type AudienceSectionProps = { venueId: string };

export function AudienceSection({ venueId }: AudienceSectionProps): ReactElement {
  const { t } = useTranslation();
  const audience = useVenueAudience(venueId);

  return (
    <Section title={t("operator.audience.title")}>
      <RowGroup>
        {AUDIENCE_ROWS.map(({ name, icon }) => (
          <MenuRow
            key={name}
            icon={icon}
            title={t(`operator.audience.${name}`)}
            trailing={<Text variant="titleMedium">{audience?.[name] ?? "–"}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
