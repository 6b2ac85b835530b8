import type {
  AdminReport,
  CreateReportInput,
  List,
  OpenReport,
  Page,
  Report,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { NotFoundError } from "../errors";
import { indexById } from "./index-by-id";
import type { ReportGroup } from "../repositories/reports.repository";
import { isOperatorReport } from "./authorization";
import { createRecordOnce } from "./idempotency";
import { loadRatingDetails } from "./rating-details";
import { lockRating } from "./rating-totals";
import { runUserTransaction } from "./user-transaction";
import { getPublicVenue } from "./venues.controller";
import { getPublicWine } from "./wines.controller";

/** Throws `not_found` unless a member can see the target. */
async function getTargetVenueId(
  transaction: Repositories,
  { targetType, targetId }: CreateReportInput,
): Promise<string> {
  if (targetType === "venue") return (await getPublicVenue(transaction, targetId)).id;
  if (targetType === "wine") return (await getPublicWine(transaction, targetId)).venueId;

  // The lock stops the rating from being deleted before the report refers to it.
  const { rating } = await lockRating(transaction, targetId);
  const [details] = await loadRatingDetails(transaction, [rating]);
  const isMissingReply = targetType === "reply" && rating.operatorReply === null;
  if (rating.hidden || !details?.isTargetPublic || isMissingReply) {
    throw new NotFoundError("rating", targetId);
  }
  return rating.venueId;
}

/** Returns the member's open report with the same target and reason, if there is one. */
export function createReport(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  input: CreateReportInput,
): Promise<Report> {
  const { targetType, targetId, reason } = input;
  return runUserTransaction(dataStore, userId, (transaction) =>
    createRecordOnce(transaction, {
      input,
      userId,
      scope: `report:${targetType}:${targetId}`,
      findRecord: transaction.reports.findReport,
      async createRecord(id) {
        const venueId = await getTargetVenueId(transaction, input);
        const earlierReports = await transaction.reports.listByUser(userId, [targetId]);
        const openReport = earlierReports.find(
          (report) =>
            !report.resolved && report.targetType === targetType && report.reason === reason,
        );
        if (openReport) return openReport;

        const createdAt = clock.now().toISOString();
        const report = { ...input, id, userId, venueId, resolved: false, createdAt };
        await transaction.reports.insertReport(report);
        return report;
      },
      async correctRecord(report) {
        await transaction.reports.updateReason(report.id, reason);
        return { ...report, reason };
      },
    }),
  );
}

async function loadTargetNames(
  { venues, wines }: Repositories,
  groups: ReportGroup[],
): Promise<OpenReport[]> {
  const venuesById = indexById(await venues.listVenues(groups.map(({ venueId }) => venueId)));
  const winesById = indexById(await wines.listWines(groups.map(({ targetId }) => targetId)));
  return groups.flatMap((group) => {
    const venue = venuesById.get(group.venueId);
    const wine = group.targetType === "wine" ? winesById.get(group.targetId) : undefined;
    return venue ? { ...group, venueName: venue.name, wineName: wine?.name ?? null } : [];
  });
}

export async function listVenueReports(
  { dataStore }: StoreDependencies,
  venueId: string,
): Promise<List<OpenReport>> {
  const groups = await dataStore.reports.listGroupsByVenue(venueId);
  return { items: await loadTargetNames(dataStore, groups.filter(isOperatorReport)) };
}

export async function listAdminReports(
  { dataStore }: StoreDependencies,
  cursor: string | undefined,
): Promise<Page<AdminReport>> {
  const { items: groups, nextCursor } = await dataStore.reports.listGroupPage(cursor);
  const reports = await loadTargetNames(dataStore, groups);
  const ratings = await dataStore.ratings.listRatings(groups.map(({ targetId }) => targetId));
  const ratingsById = indexById(await loadRatingDetails(dataStore, ratings));
  const items = reports.map((report) => ({
    ...report,
    rating: isOperatorReport(report) ? null : (ratingsById.get(report.targetId) ?? null),
  }));
  return { items, nextCursor };
}

/** Resolves every open report with the same target and reason. Repeating it leaves newer reports open. */
export async function resolveReportGroup(
  { dataStore }: StoreDependencies,
  reportId: string,
): Promise<void> {
  const report = await dataStore.reports.findReport(reportId);
  if (!report) throw new NotFoundError("report", reportId);
  if (!report.resolved) await dataStore.reports.resolveReports(report);
}
