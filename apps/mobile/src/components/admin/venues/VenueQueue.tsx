import type { AdminVenue, AdminVenueQuery } from "@decivino/validators";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QueueList } from "@/components/admin/QueueList";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { DecisionButtons } from "@/components/kit/controls/DecisionButtons";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { SearchField } from "@/components/kit/controls/SearchField";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useAdminVenuesQuery } from "@/hooks/admin/use-admin-venues";
import { useHasLimitedHeight } from "@/hooks/use-available-height";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { SPACING } from "@/lib/theme";
import { AdminVenueCard } from "./AdminVenueCard";
import { BulkApprovalFooter } from "./BulkApprovalFooter";
import { HideVenueSheet } from "./HideVenueSheet";

const FILTERS = ["all", "pending", "noOperator", "noPin", "approved", "hidden"] as const;
type VenueFilter = (typeof FILTERS)[number];

const QUERY_BY_FILTER: Record<VenueFilter, AdminVenueQuery> = {
  pending: { status: "pending" },
  approved: { status: "approved" },
  hidden: { status: "hidden" },
  all: {},
  noOperator: { missing: "operator" },
  noPin: { missing: "position" },
};

type VenueQueueProps = { initialFilter: VenueFilter; onShowClaims: () => void };

export function VenueQueue({ initialFilter, onShowClaims }: VenueQueueProps): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const [searchText, setSearchText] = useState("");
  const queryText = useDebouncedValue(searchText.trim());
  const venuesQuery = useAdminVenuesQuery({ ...QUERY_BY_FILTER[filter], q: queryText });
  const [venueToHide, setVenueToHide] = useState<AdminVenue | null>(null);
  const hasLimitedHeight = useHasLimitedHeight();
  const bulkApproval = filter === "pending" && <BulkApprovalFooter searchText={queryText} />;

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
        choices={FILTERS.map((value) => ({
          value,
          label: t(`admin.venues.filter.${value}`),
        }))}
        selectedValue={filter}
        onSelect={setFilter}
      />
      <QueueList
        key={`${filter}:${queryText}`}
        query={venuesQuery}
        renderCard={(venue) => (
          <AdminVenueCard
            venue={venue}
            onShowClaims={onShowClaims}
            onHide={() => setVenueToHide(venue)}
          />
        )}
        ListHeaderComponent={
          <>
            <DecisionButtons
              secondary={{
                label: t("admin.newVenue.title"),
                onPress: () => router.push("/admin/new-venue"),
              }}
              primary={{
                mode: "outlined",
                label: t("venueImport.action"),
                onPress: () => router.push("/admin/import"),
              }}
            />
            {hasLimitedHeight && bulkApproval}
          </>
        }
        ListHeaderComponentStyle={styles.listHeader}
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
      {!hasLimitedHeight && bulkApproval}
      {venueToHide && <HideVenueSheet venue={venueToHide} onDismiss={() => setVenueToHide(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.md },
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
