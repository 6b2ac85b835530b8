import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  QUEUE_NAMES,
  useAdminCountsQuery,
  useQueueRefresh,
  type QueueName,
} from "@/hooks/admin/use-admin-queries";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";
import { ClaimQueue } from "./claims/ClaimQueue";
import { QueueTab } from "./QueueTab";
import { RatingQueue } from "./ratings/RatingQueue";
import { ReportQueue } from "./reports/ReportQueue";
import { VenueQueue } from "./venues/VenueQueue";

export function AdminQueue(): ReactElement {
  const colors = useColors();
  const { data: counts } = useAdminCountsQuery();
  const refreshQueue = useQueueRefresh();
  const [selectedName, setSelectedName] = useState<QueueName>("claims");
  const queues = {
    claims: { count: counts?.pendingClaimCount, content: <ClaimQueue /> },
    reports: { count: counts?.openReportCount, content: <ReportQueue /> },
    ratings: { count: undefined, content: <RatingQueue /> },
    venues: {
      count: counts?.pendingVenueCount,
      content: (
        <VenueQueue
          initialFilter={counts?.pendingVenueCount === 0 ? "all" : "pending"}
          onShowClaims={() => setSelectedName("claims")}
        />
      ),
    },
  };

  return (
    <>
      <View role="tablist" style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
        {QUEUE_NAMES.map((name) => (
          <QueueTab
            key={name}
            name={name}
            count={queues[name].count}
            isSelected={name === selectedName}
            onPress={() => {
              setSelectedName(name);
              void refreshQueue();
            }}
          />
        ))}
      </View>
      {queues[selectedName].content}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: "row",
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
