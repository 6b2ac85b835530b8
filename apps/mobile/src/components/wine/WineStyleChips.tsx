import { WINE_COLOURS, type WineColour, type WineSearchQuery } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipRow } from "@/components/kit/controls/ChipRow";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";

export type WineStyleFilter = Pick<WineSearchQuery, "colour" | "sparkling">;

type WineStyleChipsProps<Filter> = {
  colours?: readonly WineColour[];
  filter: Filter;
  onChange: (filter: Filter) => void;
};

export function WineStyleChips<Filter extends WineStyleFilter>({
  colours = WINE_COLOURS,
  filter,
  onChange,
}: WineStyleChipsProps<Filter>): ReactElement {
  const { t } = useTranslation();

  function toggleFilter<Key extends keyof WineStyleFilter>(
    key: Key,
    value: WineStyleFilter[Key],
  ): void {
    onChange({ ...filter, [key]: filter[key] === value ? undefined : value });
  }

  return (
    <ChipRow>
      {colours.map((colour) => (
        <ToggleChip
          key={colour}
          label={t(`vocabulary.colour.${colour}`)}
          isSelected={filter.colour === colour}
          onPress={() => toggleFilter("colour", colour)}
        />
      ))}
      {[true, false].map((sparkling) => (
        <ToggleChip
          key={String(sparkling)}
          label={t(sparkling ? "vocabulary.sparkling" : "vocabulary.still")}
          isSelected={filter.sparkling === sparkling}
          onPress={() => toggleFilter("sparkling", sparkling)}
        />
      ))}
    </ChipRow>
  );
}
