import { filterWines, groupWinesByCategory } from "@decivino/common";
import type { OperatorVenue, Page, Wine } from "@decivino/validators";
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useCachedRecords } from "@/hooks/use-cached-records";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useSeededQuery } from "@/hooks/use-seeded-query";
import {
  createPagedQueryOptions,
  flattenPages,
  type PagedQuery,
} from "@/runtime/query-cache/paged-query";
import type { QueryResult } from "@/runtime/query-cache/query-result";
import { useLanguage } from "@/stores/preferences-store";
import { OPERATOR_KEY_PREFIX } from "./use-operator-venue";

const OLDER_WINES_KEY_PREFIX = [...OPERATOR_KEY_PREFIX, "olderWines"];
const SCOPES = ["all", "inactive"] as const;

type ListFilter = { query: string; scope: (typeof SCOPES)[number] };
export const EMPTY_LIST_FILTER: ListFilter = { query: "", scope: "all" };

type OperatorWineList = {
  filter: ListFilter;
  setFilter: (filter: ListFilter) => void;
  scopeChoices: { value: ListFilter["scope"]; label: string }[];
  /** The matches of `venue.wines` in list order, then the loaded older ones. */
  wines: Wine[];
  olderWinesQuery: PagedQuery<Wine>;
};

export function useOperatorWineList(venue: OperatorVenue): OperatorWineList {
  const { t } = useTranslation();
  const { backendClient } = useAppRuntime();
  const language = useLanguage();
  const [filter, setFilter] = useState(EMPTY_LIST_FILTER);
  const q = useDebouncedValue(filter.query.trim());
  const firstCursor = venue.olderWinesCursor ?? undefined;
  const olderWinesQuery = useInfiniteQuery({
    ...createPagedQueryOptions([...OLDER_WINES_KEY_PREFIX, venue.id, firstCursor, q], (page) =>
      backendClient.operatorWines.listInactive(venue.id, { q, cursor: page.cursor ?? firstCursor }),
    ),
    ...(firstCursor ? { placeholderData: keepPreviousData } : { enabled: false }),
  });
  // Sorting up to 2,000 names must not repeat on each keystroke.
  const loadedWines = useMemo(() => {
    const recentIds = new Set(venue.wines.map(({ id }) => id));
    return [
      ...groupWinesByCategory(venue.wines, language).flatMap((section) => section.wines),
      ...(olderWinesQuery.data ?? []).filter(({ id }) => !recentIds.has(id)),
    ];
  }, [venue.wines, olderWinesQuery.data, language]);
  const matches = filterWines(loadedWines, { q: filter.query });
  const winesByScope = { all: matches, inactive: matches.filter((wine) => !wine.active) };

  return {
    filter,
    setFilter,
    scopeChoices: SCOPES.map((value) => ({
      value,
      label: t(`operator.wines.${value}`, {
        wineCount: `${winesByScope[value].length}${olderWinesQuery.hasNextPage ? "+" : ""}`,
      }),
    })),
    wines: winesByScope[filter.scope],
    olderWinesQuery,
  };
}

export function useOperatorWineQuery(venue: OperatorVenue, wineId: string): QueryResult<Wine> {
  const { backendClient } = useAppRuntime();
  const olderWines = useCachedRecords<InfiniteData<Page<Wine>>>(OLDER_WINES_KEY_PREFIX);
  const listedWines = [...venue.wines, ...olderWines.flatMap(({ data }) => flattenPages(data))];

  return useSeededQuery(
    {
      queryKey: [...OPERATOR_KEY_PREFIX, "wine", wineId],
      queryFn: () => backendClient.operatorWines.getWine(wineId),
      gcTime: 0,
    },
    // The earliest time that counts as data lets the response replace the listed wine.
    listedWines.filter(({ id }) => id === wineId).map((data) => ({ data, updatedAt: 1 })),
  );
}
