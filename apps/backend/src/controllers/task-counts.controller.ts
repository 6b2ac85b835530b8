import { MILLISECONDS_PER_DAY } from "@decivino/common";
import { LIMITS, type AdminCounts, type TaskCounts, type User } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { isOperatorReport } from "./authorization";

const RECENT_RATING_WINDOW_MS = 7 * MILLISECONDS_PER_DAY;

export async function countAdminQueues({
  dataStore,
  clock,
}: StoreDependencies): Promise<AdminCounts> {
  const cutoff = new Date(clock.now().getTime() - RECENT_RATING_WINDOW_MS);
  return {
    pendingClaimCount: await dataStore.claims.countPending(),
    openReportCount: await dataStore.reports.countGroups(),
    pendingVenueCount: await dataStore.venues.countPending(),
    recentRatingCount: await dataStore.ratings.countCreatedAfter(cutoff),
  };
}

async function countAdminDecisions({ claims, reports, venues }: Repositories): Promise<number> {
  // A claim and the venue that it proposes are one decision.
  const venueIds = await venues.listUnclaimedPendingIds(undefined, LIMITS.venuesPerStatusChange);
  return (await claims.countPending()) + (await reports.countGroups()) + venueIds.length;
}

export async function countTasks(repositories: Repositories, user: User): Promise<TaskCounts> {
  const claims = await repositories.claims.listByUser(user.id);
  const reportGroups = await repositories.reports.listGroupsByVenues(user.operatedVenueIds);
  return {
    pendingClaimCount: claims.filter(({ status }) => status === "pending").length,
    guestReportCount: reportGroups.filter(isOperatorReport).length,
    adminQueueCount: user.role === "admin" ? await countAdminDecisions(repositories) : 0,
  };
}
