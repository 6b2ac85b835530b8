import type { VenueDetail } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { WineSummaryRow } from "@/components/wine/WineSummaryRow";
import { formatConfirmationDate, selectFeaturedWines } from "@/lib/wine-list";
import { useLanguage } from "@/stores/preferences-store";
import { ShowAllRow } from "./ShowAllRow";

const FEATURED_WINE_COUNT = 5;

type VenueWinesSectionProps = { venue: VenueDetail };

export function VenueWinesSection({
  venue: { id, wines, wineListConfirmedAt },
}: VenueWinesSectionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasWines = wines.length > 0;

  return (
    <Section
      title={t("wine.list.title")}
      description={hasWines ? formatConfirmationDate(wineListConfirmedAt, language, t) : undefined}
    >
      <RowGroup>
        {selectFeaturedWines(wines, FEATURED_WINE_COUNT).map((wine) => (
          <WineSummaryRow key={wine.id} wine={wine} />
        ))}
        {hasWines ? (
          <ShowAllRow
            label={t("wine.list.showAll", { count: wines.length })}
            href={`/venue/${id}/wines`}
          />
        ) : (
          <MenuRow
            icon="glass-wine"
            title={t("wine.list.empty")}
            description={t("wine.list.emptyHint")}
          />
        )}
      </RowGroup>
    </Section>
  );
}
