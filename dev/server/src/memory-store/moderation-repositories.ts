import type { BlockRepository } from "@decivino/backend/repositories/blocks.repository";
import type { ClaimRepository } from "@decivino/backend/repositories/claims.repository";
import { getChronologicalKey } from "@decivino/backend/repositories/pagination";
import type { RatingRepository } from "@decivino/backend/repositories/ratings.repository";
import {
  MAX_LISTED_REPORTERS,
  type ReportGroup,
  type ReportRepository,
} from "@decivino/backend/repositories/reports.repository";
import { createAsyncRepository } from "./async-repository";
import { paginateChronologically, sortRows } from "./memory-pagination";
import type { OpenTable } from "./memory-tables";

export function createRatingRepository(openTable: OpenTable): RatingRepository {
  const ratings = openTable("ratings");
  const tombstones = openTable("ratingTombstones");
  const reports = openTable("reports");
  const blocks = openTable("blocks");

  return createAsyncRepository({
    findRating: (id) => ratings.findRow({ id }),
    listRatings: (ids) => ratings.listRows({ id: ids }),
    findByKey: ratings.findRow,
    listByUser: (userId) => sortRows(ratings.listRows({ userId }), getChronologicalKey, "desc"),
    listByReplyAuthor: (replyAuthorId) => ratings.listRows({ replyAuthorId }),
    listPage({ viewerId, ...filter }, cursor, pageSize) {
      const rows = ratings
        .listRows(filter)
        .filter(
          ({ id, userId }) =>
            !viewerId ||
            (!blocks.findRow({ userId: viewerId, blockedUserId: userId }) &&
              !reports.findRow({ userId: viewerId, targetType: "rating", targetId: id })),
        );
      return paginateChronologically(rows, "desc", cursor, pageSize);
    },
    countCreatedAfter: (cutoff) =>
      ratings.listRows().filter(({ createdAt }) => createdAt > cutoff.toISOString()).length,
    saveRatings: (records) => ratings.replaceRows({ id: records.map(({ id }) => id) }, ...records),
    deleteRating(id) {
      ratings.deleteRows({ id });
      reports.deleteRows({ targetId: id });
    },
    insertTombstone: tombstones.insertRow,
    deleteTombstone: (key) => tombstones.deleteRows(key)[0],
  });
}

export function createReportRepository(openTable: OpenTable): ReportRepository {
  const reports = openTable("reports");

  function listGroups(venueIds?: string[]): ReportGroup[] {
    const openReports = reports.listRows({ venueId: venueIds, resolved: false });
    const groupsByKey = new Map<string, ReportGroup>();
    for (const report of sortRows(openReports, getChronologicalKey)) {
      const key = [report.targetType, report.targetId, report.reason].join();
      const group = groupsByKey.get(key) ?? { ...report, reportCount: 0, reporterIds: [] };
      const reporterIds = [...group.reporterIds, report.userId].slice(0, MAX_LISTED_REPORTERS);
      groupsByKey.set(key, { ...group, reportCount: group.reportCount + 1, reporterIds });
    }
    return [...groupsByKey.values()];
  }

  return createAsyncRepository({
    findReport: (id) => reports.findRow({ id }),
    listByUser: (userId, targetIds) => reports.listRows({ userId, targetId: targetIds }),
    listGroupsByVenues: listGroups,
    listGroupPage: (cursor) => paginateChronologically(listGroups(), "asc", cursor),
    countGroups: () => listGroups().length,
    saveReport: (report) => reports.replaceRows({ id: report.id }, report),
    resolveReports: (filter) => reports.updateRows(filter, { resolved: true }),
  });
}

export function createBlockRepository(openTable: OpenTable): BlockRepository {
  const blocks = openTable("blocks");

  return createAsyncRepository({
    listByUser: (userId) =>
      sortRows(blocks.listRows({ userId }), ({ createdAt }) => [createdAt], "desc"),
    addBlock(block) {
      const { userId, blockedUserId } = block;
      if (!openTable("users").findRow({ id: blockedUserId })) return false;
      if (!blocks.findRow({ userId, blockedUserId })) blocks.insertRow(block);
      return true;
    },
    removeBlock: (userId, blockedUserId) => blocks.deleteRows({ userId, blockedUserId }),
  });
}

export function createClaimRepository(openTable: OpenTable): ClaimRepository {
  const claims = openTable("claims");

  return createAsyncRepository({
    findClaim: (id) => claims.findRow({ id }),
    listByUser: (userId) => sortRows(claims.listRows({ userId }), getChronologicalKey, "desc"),
    listByVenues: (venueIds) => claims.listRows({ venueId: venueIds }),
    deleteClaim: (id) => claims.deleteRows({ id }),
    listPendingPage: (cursor) =>
      paginateChronologically(claims.listRows({ status: "pending" }), "asc", cursor),
    countPending: () => claims.listRows({ status: "pending" }).length,
    saveClaim: (claim) => claims.replaceRows({ id: claim.id }, claim),
  });
}
