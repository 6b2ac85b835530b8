import type { VenueImportOptions, VenueImportResult } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { BackendDependencies } from "../dependencies";
import { createInvitationRecord } from "../models/invitation.model";
import { getCell } from "../spreadsheets/extraction/sheet";
import { flatMapInBatches, iterateBatches } from "../spreadsheets/venues/batches";
import { matchVenues, type MatchedVenue } from "../spreadsheets/venues/match-venues";
import {
  createRowResult,
  isUncheckedProposal,
  planVenueRow,
  type RowPlan,
  type VenueUsage,
} from "../spreadsheets/venues/plan-venue-import";
import { readVenueList, type VenueList } from "../spreadsheets/venues/read-venue-list";
import { indexById } from "./index-by-id";
import { issueInvitations } from "./invitations.controller";
import { saveVenueDecision } from "./venue-status";

/** Bounds the result, in which every invalid row still appears. */
const MAX_ERROR_COUNT_PER_ROW = 3;

type PlannedRow = RowPlan & { matchedVenue: MatchedVenue };

function collectVenueIds(records: { venueId: string }[]): Set<string> {
  return new Set(records.map(({ venueId }) => venueId));
}

async function loadVenueUsage(repositories: Repositories, venueIds: string[]): Promise<VenueUsage> {
  const claims = await repositories.claims.listByVenues(venueIds);
  return {
    operatedVenueIds: collectVenueIds(await repositories.operators.listByVenues(venueIds)),
    claimedVenueIds: collectVenueIds(claims.filter(({ status }) => status === "pending")),
    proposedVenueIds: collectVenueIds(claims.filter(({ isVenueProposal }) => isVenueProposal)),
    invitedAddressHashes: new Set(await repositories.invitations.listAddressHashes(venueIds)),
  };
}

function planRows(
  matchedVenues: MatchedVenue[],
  usage: VenueUsage,
  options: VenueImportOptions,
): Promise<PlannedRow[]> {
  return flatMapInBatches(matchedVenues, (matchedVenue) => {
    const plan = planVenueRow(matchedVenue, usage, options);
    return plan ? { ...plan, matchedVenue } : [];
  });
}

/** Locks nothing. */
async function planImport(
  repositories: Repositories,
  list: VenueList,
  options: VenueImportOptions,
): Promise<PlannedRow[]> {
  const storedVenues = await repositories.venues.listByNameOrImportKey(
    list.venues.map(({ fields }) => fields.name),
    list.venues.map(({ fields }) => fields.importKey),
  );
  const usage = await loadVenueUsage(repositories, [...indexById(storedVenues).keys()]);
  // A rejected request is no decision about the venue that the file lists.
  const candidates = storedVenues.filter(
    (venue) => venue.status !== "hidden" || !isUncheckedProposal(venue, usage),
  );
  return planRows(await matchVenues(list.venues, candidates), usage, options);
}

/** Locks only the stored venues that `rows` write to, and plans those rows again from their locked state. */
async function lockWrittenVenues(
  transaction: Repositories,
  rows: PlannedRow[],
  options: VenueImportOptions,
): Promise<PlannedRow[]> {
  const otherRows: PlannedRow[] = [];
  const matchesByVenueId = new Map<string, MatchedVenue>();
  for (const row of rows) {
    const { stored } = row.matchedVenue;
    if (stored && (row.write ?? row.invitation)) matchesByVenueId.set(stored.id, row.matchedVenue);
    else otherRows.push(row);
  }
  const venueIds = [...matchesByVenueId.keys()];
  const venuesById = indexById(await transaction.venues.lockVenues(venueIds));
  const lockedMatches = [...matchesByVenueId].map(([venueId, matchedVenue]) => ({
    ...matchedVenue,
    stored: venuesById.get(venueId),
  }));
  const usage = await loadVenueUsage(transaction, venueIds);
  return [...otherRows, ...(await planRows(lockedMatches, usage, options))];
}

async function saveRows(transaction: Repositories, rows: RowPlan[], now: Date): Promise<void> {
  for (const status of ["pending", "approved"] as const) {
    const venues = rows.flatMap(({ write }) => (write?.status === status ? write.venue : []));
    for await (const batch of iterateBatches(venues)) {
      await saveVenueDecision(transaction, batch, { status }, now);
    }
  }
  await issueInvitations(
    transaction,
    rows.flatMap(({ invitation }) =>
      invitation ? createInvitationRecord(invitation, null, now) : [],
    ),
  );
}

function listInvalidRows({ rows }: VenueList): VenueList["rows"] {
  return rows.filter(({ errors }) => errors.length > 0);
}

function createResult(list: VenueList, plans: RowPlan[], isWritten: boolean): VenueImportResult {
  const hiddenRows = list.rows
    .filter(({ row }) => row.hiddenBy)
    .map(({ row, layout }) => ({ row: row.row, name: getCell(row, layout.name), address: "" }))
    .map((row) => createRowResult(row, "skipped", ["hidden_row"]));
  const invalidRows = listInvalidRows(list);
  return {
    rows: [...hiddenRows, ...plans.map(({ result }) => result)].sort(
      (left, right) => left.row - right.row,
    ),
    errors: [
      ...list.fileErrors,
      ...invalidRows.flatMap(({ errors }) => errors.slice(0, MAX_ERROR_COUNT_PER_ROW)),
    ],
    invalidRowCount: invalidRows.length,
    ignoredColumns: list.ignoredColumns,
    isWritten,
  };
}

/** Writes nothing on a dry run or, without `skipInvalid`, when any row has an error. */
export async function importVenues(
  { dataStore, clock, gazetteer }: Pick<BackendDependencies, "dataStore" | "clock" | "gazetteer">,
  bytes: Uint8Array,
  options: VenueImportOptions,
  maxRowCount = Infinity,
): Promise<VenueImportResult> {
  const now = clock.now();
  const list = await readVenueList(bytes, gazetteer, maxRowCount, now);
  if (options.dryRun) return createResult(list, await planImport(dataStore, list, options), false);

  return dataStore.runTransaction(async (transaction) => {
    // Otherwise two imports of one file would both create its venues.
    await transaction.venues.lockImports();
    const plannedRows = await planImport(transaction, list, options);
    const hasErrors = list.fileErrors.length > 0 || listInvalidRows(list).length > 0;
    if (hasErrors && (!options.skipInvalid || plannedRows.length === 0)) {
      return createResult(list, plannedRows, false);
    }
    const lockedRows = await lockWrittenVenues(transaction, plannedRows, options);
    await saveRows(transaction, lockedRows, now);
    return createResult(list, lockedRows, true);
  });
}
