import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOperatedVenuesQuery, useOperatorVenueQuery } from "@/hooks/operator/use-operator-venue";
import { formatBranchLabel } from "@/lib/operator/branch-label";
import { selectOperatedVenue } from "@/stores/operator-store";

type VenueSwitcherProps = { venueId: string; onSelect: (venueId: string) => void };

export function VenueSwitcher({ venueId, onSelect }: VenueSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { data: operatedVenues = [] } = useOperatedVenuesQuery();
  const { data: venue } = useOperatorVenueQuery(venueId);
  const isOperated = operatedVenues.some(({ id }) => id === venueId);
  // An administrator can open any venue.
  const venues = venue && !isOperated ? [venue, ...operatedVenues] : operatedVenues;

  useEffect(() => {
    if (isOperated) selectOperatedVenue(venueId);
  }, [isOperated, venueId]);

  if (venues.length < 2) return <p className="venue-name truncated">{venue?.name}</p>;
  return (
    <select
      className="venue-name truncated"
      aria-label={t("operator.venues")}
      value={venueId}
      onChange={({ target }) => onSelect(target.value)}
    >
      {venues.map((option) => (
        <option key={option.id} value={option.id}>
          {formatBranchLabel(option, venues)}
        </option>
      ))}
    </select>
  );
}
