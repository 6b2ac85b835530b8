import {
  formatWineOrigin,
  formatWineStyle,
  formatWineTitle,
  listWineTraitLabels,
} from "@decivino/common";
import type { OperatorVenue, Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WineSwitch } from "@/components/operator/wines/WineSwitch";
import { WineGlassIcon } from "@/components/wine/WineGlassIcon";
import { useAvailabilitySwitch } from "@/hooks/operator/use-wine-mutations";
import { useLanguage } from "@/stores/preferences-store";
import { ScreenLink } from "~/components/shell/ScreenLink";
import { PriceInput } from "./PriceInput";

type WineRowProps = {
  venue: OperatorVenue;
  wine: Wine;
  isSelected: boolean;
  onToggle: (wineId: string) => void;
};

export function WineRow({ venue, wine, isSelected, onToggle }: WineRowProps): ReactElement {
  const { t } = useTranslation();
  const origin = formatWineOrigin(wine, useLanguage());
  const switchProps = useAvailabilitySwitch(wine);
  const title = formatWineTitle(wine, t);

  return (
    <tr className={switchProps.isChecked ? undefined : "inactive"}>
      <td>
        <label>
          <input
            type="checkbox"
            aria-label={t("browser.wines.select", { name: title })}
            checked={isSelected}
            onChange={() => onToggle(wine.id)}
          />
        </label>
      </td>
      <th scope="row">
        <ScreenLink path={`/operator/${venue.id}/wines/${wine.id}`}>
          <WineGlassIcon wine={wine} />
          <span>
            <b>{title}</b>
            <small>{[wine.producer, origin].filter(Boolean).join(" · ")}</small>
          </span>
        </ScreenLink>
      </th>
      <td className="style">
        {formatWineStyle(wine, t)}
        <small>{listWineTraitLabels(wine, t).join(" · ")}</small>
      </td>
      <td className="prices">
        <div>
          {[wine, ...wine.extraPours].map(({ glassMl }, index) => (
            <PriceInput
              key={glassMl}
              venue={venue}
              wine={wine}
              glassMl={glassMl}
              fieldName={index === 0 ? "priceMinor" : `extraPours[${index - 1}].priceMinor`}
            />
          ))}
        </div>
      </td>
      <td>
        <WineSwitch {...switchProps} />
      </td>
    </tr>
  );
}
