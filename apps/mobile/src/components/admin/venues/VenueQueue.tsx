import { VENUE_STATUSES } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QueueList } from "@/components/admin/QueueList";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { SearchField } from "@/components/kit/controls/SearchField";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useAdminVenuesQuery } from "@/hooks/admin/use-admin-venues";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { SPACING } from "@/lib/theme";
import { AdminVenueCard } from "./AdminVenueCard";
import { BulkApprovalFooter } from "./BulkApprovalFooter";

const STATUS_FILTERS = [...VENUE_STATUSES, "all"] as const;

type VenueQueueProps = { initialFilter: (typeof STATUS_FILTERS)[number]; onShowClaims: () => void };

export function VenueQueue({ initialFilter, onShowClaims }: VenueQueueProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState("");
  const queryText = useDebouncedValue(searchText.trim());
  const venuesQuery = useAdminVenuesQuery({
    status: filter === "all" ? undefined : filter,
    q: queryText,
  });

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t("admin.venues.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <RadioChips
        label={t("admin.filter")}
        choices={STATUS_FILTERS.map((value) => ({
          value,
          label: t(`admin.venues.filter.${value}`),
        }))}
        selectedValue={filter}
        onSelect={setFilter}
      />
      <QueueList
        key={`${filter}:${queryText}`}
        query={venuesQuery}
        renderCard={(venue) => <AdminVenueCard venue={venue} onShowClaims={onShowClaims} />}
        emptyMessage={
          <StatusMessage
            icon="store-search-outline"
            title={t("admin.venues.empty")}
            message={t(`admin.venues.${filter === "all" ? "emptyHint" : "emptyFilterHint"}`)}
          >
            {filter !== "all" && (
              <ActionButton
                mode="tonal"
                label={t("admin.venues.clearFilter")}
                onPress={() => setFilter("all")}
              />
            )}
          </StatusMessage>
        }
      />
      {filter === "pending" && <BulkApprovalFooter searchText={queryText} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
