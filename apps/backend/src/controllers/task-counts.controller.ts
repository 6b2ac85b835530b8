import { LIMITS, type TaskCounts, type User } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import { isOperatorReport } from "./authorization";

async function countAdminQueue({ claims, reports, venues }: Repositories): Promise<number> {
  // A claim and the venue that it proposes are one decision.
  const venueIds = await venues.listUnclaimedPendingIds(undefined, LIMITS.venuesPerStatusChange);
  return (await claims.countPending()) + (await reports.countGroups()) + venueIds.length;
}

export async function countTasks(repositories: Repositories, user: User): Promise<TaskCounts> {
  const claims = await repositories.claims.listByUser(user.id);
  let guestReportCount = 0;
  for (const venueId of user.operatedVenueIds) {
    const reportGroups = await repositories.reports.listGroupsByVenue(venueId);
    guestReportCount += reportGroups.filter(isOperatorReport).length;
  }
  return {
    pendingClaimCount: claims.filter(({ status }) => status === "pending").length,
    guestReportCount,
    adminQueueCount: user.role === "admin" ? await countAdminQueue(repositories) : 0,
  };
}
