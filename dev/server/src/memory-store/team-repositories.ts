import type { DigestKind, VenueActivity } from "@decivino/backend/models/notice.model";
import type { OperatorRecord } from "@decivino/backend/models/records";
import type {
  DigestRepository,
  OperatorActivityQuery,
} from "@decivino/backend/repositories/digests.repository";
import type { InvitationRepository } from "@decivino/backend/repositories/invitations.repository";
import type { NoticeRepository } from "@decivino/backend/repositories/notices.repository";
import type { OperatorRepository } from "@decivino/backend/repositories/operators.repository";
import { createAsyncRepository } from "./async-repository";
import { sortRows } from "./memory-pagination";
import type { OpenTable } from "./memory-tables";

export function createOperatorRepository(openTable: OpenTable): OperatorRepository {
  const operators = openTable("operators");

  return createAsyncRepository({
    listByUser: (userId) => sortRows(operators.listRows({ userId }), ({ id }) => [id], "desc"),
    listByVenues: (venueIds) =>
      sortRows(operators.listRows({ venueId: venueIds }), ({ id }) => [id]),
    addLink({ role = "owner", ...link }) {
      const key = { userId: link.userId, venueId: link.venueId };
      const id = Math.max(0, ...operators.listRows().map((operator) => operator.id)) + 1;
      operators.replaceRows(key, { ...link, id, ...operators.findRow(key), role });
    },
    removeLink: (userId, venueId) => operators.deleteRows({ userId, venueId }),
  });
}

export function createInvitationRepository(openTable: OpenTable): InvitationRepository {
  const invitations = openTable("invitations");
  const addresses = openTable("invitedAddresses");

  return createAsyncRepository({
    listInvitations: (column, values) =>
      sortRows(invitations.listRows({ [column]: values }), ({ expiresAt, id }) => [expiresAt, id]),
    saveInvitations: (records) =>
      invitations.replaceRows({ id: records.map(({ id }) => id) }, ...records),
    deleteInvitations: invitations.deleteRows,
    deleteExpiredBefore: (cutoff) =>
      invitations.deleteRows(({ expiresAt }) => expiresAt < cutoff.toISOString()),
    listAddressHashes: (venueIds) =>
      addresses.listRows({ venueId: venueIds }).map(({ addressHash }) => addressHash),
    addInvitedAddresses: (records) =>
      addresses.replaceRows(
        { addressHash: records.map(({ addressHash }) => addressHash) },
        ...records,
      ),
  });
}

export function createNoticeRepository(openTable: OpenTable): NoticeRepository {
  const notices = openTable("notices");

  return createAsyncRepository({
    findNotice: (id) => notices.findRow({ id }),
    insertNotice: notices.insertRow,
    deleteNotice: (id) => notices.deleteRows({ id }),
    deleteCreatedBefore: (cutoff) =>
      notices.deleteRows(({ createdAt }) => createdAt < cutoff.toISOString()),
  });
}

export function createDigestRepository(openTable: OpenTable): DigestRepository {
  const digests = openTable("digests");
  const reports = openTable("reports");
  const users = openTable("users");
  /** The empty text precedes every timestamp. */
  const getSentAt = (userId: string, kind: DigestKind): string =>
    digests.findRow({ userId, kind })?.sentAt ?? "";

  function findActivity(
    { userId, venueId, createdAt }: OperatorRecord,
    { createdAfter, now, confirmationPeriodMs }: OperatorActivityQuery,
  ): VenueActivity | undefined {
    const venue = openTable("venues").findRow({ id: venueId, status: "approved" });
    if (!venue) return undefined;
    const { id, name, address, activeWineCount, wineListConfirmedAt } = venue;
    const sentAt = getSentAt(userId, "operatorDigest");
    const isNew = (row: { createdAt: string }): boolean =>
      [sentAt, createdAt, createdAfter].every((startTime) => row.createdAt > startTime);

    const ratings = openTable("ratings").listRows({ venueId, hidden: false, isByOperator: false });
    const ratingCount = ratings.filter(isNew).length;
    const { size: reportCount } = new Set(
      reports
        .listRows({ venueId, resolved: false, targetType: ["venue", "wine"] })
        .filter(isNew)
        .map(({ targetId, reason }) => `${targetId} ${reason}`),
    );
    const dueTime = Date.parse(wineListConfirmedAt ?? now) + confirmationPeriodMs;
    const dueAt = new Date(dueTime).toISOString();
    const isConfirmationDue = activeWineCount > 0 && dueAt > sentAt && dueAt <= now;
    if (ratingCount + reportCount === 0 && !isConfirmationDue) return undefined;
    return { id, name, address, ratingCount, reportCount, isConfirmationDue };
  }

  return createAsyncRepository({
    listByUser: (userId) => digests.listRows({ userId }),
    listUninformedAdminIds(sentBefore) {
      const claims = openTable("claims").listRows({ status: "pending" });
      const arrivalTimes = [
        ...claims.map(({ updatedAt }) => updatedAt),
        ...reports.listRows({ resolved: false }).map(({ createdAt }) => createdAt),
      ];
      return users
        .listRows({ isAdmin: true, adminDigestEnabled: true, suspended: false })
        .map(({ id }) => id)
        .filter((userId) => {
          const sentAt = getSentAt(userId, "adminDigest");
          return sentAt <= sentBefore && arrivalTimes.some((time) => time > sentAt);
        });
    },
    listOperatorActivity: (query) =>
      users
        .listRows({ operatorDigestEnabled: true })
        .filter(({ id }) => getSentAt(id, "operatorDigest") <= query.sentBefore)
        .map(({ id: userId }) => ({
          userId,
          venues: openTable("operators")
            .listRows({ userId })
            .flatMap((link) => findActivity(link, query) ?? []),
        }))
        .filter(({ venues }) => venues.length > 0)
        .slice(0, query.userLimit),
    markSent(digest, sentBefore) {
      const { userId, kind } = digest;
      if (getSentAt(userId, kind) > sentBefore) return false;
      digests.replaceRows({ userId, kind }, digest);
      return true;
    },
  });
}
