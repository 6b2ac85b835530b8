import { formatWineName } from "@decivino/common";
import {
  REPORT_REASONS_BY_TARGET_TYPE,
  type AdminReport,
  type CreateReportInput,
  type List,
  type OpenReport,
  type Page,
  type Report,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { NotFoundError } from "../errors";
import { indexById } from "./index-by-id";
import type { ReportGroup } from "../repositories/reports.repository";
import { assertNotSuspended, isOperatorReport } from "./authorization";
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
  if (rating.hidden || rating.isByOperator || !details?.isTargetPublic || isMissingReply) {
    throw new NotFoundError("rating", targetId);
  }
  return rating.venueId;
}

/** Each standard reason of the target type is one kind, and all free text is another. */
function getReportKind({ targetType, reason }: CreateReportInput): string {
  const standardReasons: readonly string[] = REPORT_REASONS_BY_TARGET_TYPE[targetType];
  return `${targetType}:${standardReasons.indexOf(reason)}`;
}

/** A member has one open report per target and kind; a later one replaces its reason. */
export function createReport(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  input: CreateReportInput,
): Promise<Report> {
  return runUserTransaction(dataStore, userId, (transaction, user) => {
    // A suspension can commit between the access check and the user's lock.
    assertNotSuspended(user);

    async function saveOpenReport(newId: string): Promise<Report> {
      const venueId = await getTargetVenueId(transaction, input);
      const openReport = (await transaction.reports.listByUser(userId, [input.targetId])).find(
        (report) => !report.resolved && getReportKind(report) === getReportKind(input),
      );
      const { id, createdAt } = openReport ?? { id: newId, createdAt: clock.now().toISOString() };
      const report = { ...input, id, userId, venueId, resolved: false, createdAt };
      await transaction.reports.saveReport(report);
      return report;
    }

    return createRecordOnce<Report>(transaction, {
      input,
      userId,
      scope: `report:${input.targetType}:${input.targetId}`,
      findRecord: transaction.reports.findReport,
      createRecord: saveOpenReport,
      correctRecord: ({ id }) => saveOpenReport(id),
    });
  });
}

async function loadTargetNames(
  { venues, wines }: Repositories,
  groups: ReportGroup[],
): Promise<(OpenReport & ReportGroup)[]> {
  const venuesById = indexById(await venues.listVenues(groups.map(({ venueId }) => venueId)));
  const winesById = indexById(await wines.listWines(groups.map(({ targetId }) => targetId)));
  return groups.flatMap((group) => {
    const venue = venuesById.get(group.venueId);
    const wine = group.targetType === "wine" ? winesById.get(group.targetId) : undefined;
    const wineFields = { wineName: wine ? formatWineName(wine) : null, wineSummary: wine ?? null };
    return venue ? { ...group, ...wineFields, venueName: venue.name } : [];
  });
}

export async function listVenueReports(
  { dataStore }: StoreDependencies,
  venueId: string,
): Promise<List<OpenReport>> {
  const groups = await dataStore.reports.listGroupsByVenues([venueId]);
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
  const usersById = indexById(
    await dataStore.users.listUsers(groups.flatMap(({ reporterIds }) => reporterIds)),
  );
  const items = reports.map((report) => ({
    ...report,
    reporters: report.reporterIds.flatMap((id) => usersById.get(id) ?? []),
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
  const { targetType, targetId, reason, resolved } = report;
  if (!resolved) await dataStore.reports.resolveReports({ targetType, targetId, reason });
}
