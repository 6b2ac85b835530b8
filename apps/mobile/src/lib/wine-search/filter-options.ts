import { formatMoney } from "@decivino/common";
import {
  WINE_COLOURS,
  WINE_SWEETNESS_LEVELS,
  WINE_TAGS,
  type Currency,
  type Language,
  type WineFilter,
} from "@decivino/validators";
import type { TFunction } from "i18next";

export const FILTER_GROUPS = ["colour", "sweetness", "sparkling", "maxPriceMinor", "tags"] as const;

export type FilterOption = {
  group: (typeof FILTER_GROUPS)[number];
  value: string | number | boolean;
  label: string;
  isSelected: boolean;
  /** The whole filter after a press on this option. */
  toggledFilter: WineFilter;
};

const PRICE_LIMITS: Record<Currency, number[]> = {
  CZK: [80, 100, 120, 150, 200, 300],
  PLN: [20, 25, 30, 40, 50, 70],
  EUR: [4, 5, 7, 10, 15, 20],
};

/** A venue summary has a time zone but no country. */
export function getLocalCurrency(timeZone: string): Currency {
  if (timeZone === "Europe/Prague") return "CZK";
  return timeZone === "Europe/Warsaw" ? "PLN" : "EUR";
}

function listValueOptions<Value extends string>(
  filter: WineFilter,
  group: "colour" | "sweetness" | "tags",
  values: readonly Value[],
  getLabel: (value: Value) => string,
): FilterOption[] {
  const selectedValues: string[] = filter[group] ?? [];
  return values.map((value) => {
    const toggledValues = values.filter(
      (item) => selectedValues.includes(item) !== (item === value),
    );
    return {
      group,
      label: getLabel(value),
      isSelected: selectedValues.includes(value),
      value,
      toggledFilter: { ...filter, [group]: toggledValues.length > 0 ? toggledValues : undefined },
    };
  });
}

/** Offers price limits in `localCurrency`, and the selected limit in any currency. */
export function listFilterOptions(
  filter: WineFilter,
  language: Language,
  t: TFunction,
  localCurrency?: Currency,
): FilterOption[] {
  const priceLimits = localCurrency
    ? PRICE_LIMITS[localCurrency].map((amount) => ({
        currency: localCurrency,
        maxPriceMinor: 100 * amount,
      }))
    : [];
  const { currency, maxPriceMinor } = filter;
  if (currency && maxPriceMinor && currency !== localCurrency)
    priceLimits.unshift({ currency, maxPriceMinor });

  return [
    ...listValueOptions(filter, "colour", WINE_COLOURS, (value) => t(`vocabulary.colour.${value}`)),
    ...[true, false].map((sparkling): FilterOption => {
      const isSelected = filter.sparkling === sparkling;
      return {
        group: "sparkling",
        label: t(sparkling ? "vocabulary.sparkling" : "vocabulary.still"),
        isSelected,
        value: sparkling,
        toggledFilter: { ...filter, sparkling: isSelected ? undefined : sparkling },
      };
    }),
    ...listValueOptions(filter, "sweetness", WINE_SWEETNESS_LEVELS, (value) =>
      t(`vocabulary.sweetness.${value}`),
    ),
    ...listValueOptions(filter, "tags", WINE_TAGS, (value) => t(`vocabulary.tag.${value}`)),
    ...priceLimits.map((limit): FilterOption => {
      const isSelected = limit.currency === currency && limit.maxPriceMinor === maxPriceMinor;
      const price = formatMoney(limit.maxPriceMinor, limit.currency, language);
      return {
        group: "maxPriceMinor",
        label: t("wineSearch.priceLimit", { price }),
        isSelected,
        value: limit.maxPriceMinor,
        toggledFilter: {
          ...filter,
          ...(isSelected ? { currency: undefined, maxPriceMinor: undefined } : limit),
        },
      };
    }),
  ];
}

export function isFilterActive(filter: WineFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined && value !== "");
}
