import type { ReactNode } from "react";
import { useAdminCountsQuery } from "@/hooks/admin/use-admin-queries";
import { useVenueReportsQuery } from "@/hooks/operator/use-reports";
import { useReceivedInvitationsQuery } from "@/hooks/teams/use-received-invitations";

function renderCount(taskCount = 0): ReactNode {
  return taskCount > 0 && <b className="task-count">{taskCount}</b>;
}

type ReportCountProps = { venueId: string };

export function ReportCount({ venueId }: ReportCountProps): ReactNode {
  return renderCount(useVenueReportsQuery(venueId).data?.length);
}

export function InvitationCount(): ReactNode {
  return renderCount(useReceivedInvitationsQuery().data?.length);
}

export function AdminTaskCount(): ReactNode {
  const { data: counts } = useAdminCountsQuery();
  return renderCount(counts && counts.pendingClaimCount + counts.openReportCount);
}
