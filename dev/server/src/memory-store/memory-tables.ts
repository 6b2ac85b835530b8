import type { ImportHistoryRecord } from "@decivino/backend/models/import-history.model";
import type {
  InvitationRecord,
  InvitedAddressRecord,
} from "@decivino/backend/models/invitation.model";
import type { DigestRecord, NoticeRecord } from "@decivino/backend/models/notice.model";
import type {
  BlockRecord,
  ClaimRecord,
  EventRecord,
  IdempotencyKeyRecord,
  OperatorRecord,
  PhotoRecord,
  PushTokenRecord,
  RatingRecord,
  RatingTombstoneRecord,
  ReportRecord,
  SessionRecord,
  SignInCodeRecord,
  UserRecord,
  VenueLinkRecord,
  VenueRecord,
  WineRecord,
} from "@decivino/backend/models/records";
import type { Job } from "@decivino/backend/repositories/jobs.repository";

type RowByTable = {
  blocks: BlockRecord;
  claims: ClaimRecord;
  digests: DigestRecord;
  events: EventRecord;
  favourites: VenueLinkRecord;
  idempotencyKeys: IdempotencyKeyRecord;
  importHistories: ImportHistoryRecord;
  invitations: InvitationRecord;
  invitedAddresses: InvitedAddressRecord;
  jobs: { id: string; payload: Job; startTime: number; state: string };
  notices: NoticeRecord;
  operators: OperatorRecord;
  photos: PhotoRecord;
  pushTokens: PushTokenRecord;
  ratings: RatingRecord;
  ratingTombstones: RatingTombstoneRecord;
  reports: ReportRecord;
  sessions: SessionRecord;
  signInCodes: SignInCodeRecord;
  subscriptions: VenueLinkRecord;
  users: UserRecord;
  venues: VenueRecord;
  wines: WineRecord;
  withheldJobs: { venueId: string; payload: Job };
};

/** For each column, a value or a list of values to match. `undefined` matches anything. */
type RowFilter<Row> = { [Column in keyof Row & string]?: Row[Column] | Row[Column][] };

type MemoryTable<Row> = {
  listRows: (filter?: RowFilter<Row>) => Row[];
  findRow: (filter: RowFilter<Row>) => Row | undefined;
  insertRow: (row: Row) => void;
  /** Returns the deleted rows. */
  deleteRows: (filter: RowFilter<Row>) => Row[];
  updateRows: (filter: RowFilter<Row>, changes: Partial<Row>) => void;
  /** Inserts `row` in place of the rows that match `filter`. */
  replaceRows: (filter: RowFilter<Row>, row: Row) => void;
};

export type MemoryRows = Map<string, Set<object>>;

/** Running these in reverse order rolls a transaction back. */
export type UndoLog = (() => void)[];

export type OpenTable = <Name extends keyof RowByTable>(
  name: Name,
) => MemoryTable<RowByTable[Name]>;

function createTable<Row extends object>(
  rows: Set<Row>,
  undoLog: UndoLog | undefined,
): MemoryTable<Row> {
  function listRows(filter: RowFilter<Row> = {}): Row[] {
    const conditions = Object.entries<unknown>(filter)
      .filter(([, value]) => value !== undefined)
      .map(([column, value]) => ({ column: column as keyof Row, values: new Set([value].flat()) }));
    return [...rows].filter((row) =>
      conditions.every(({ column, values }) => values.has(row[column])),
    );
  }

  function insertRow(row: Row): void {
    rows.add(row);
    undoLog?.push(() => rows.delete(row));
  }

  function deleteRows(filter: RowFilter<Row>): Row[] {
    const deletedRows = listRows(filter);
    for (const row of deletedRows) {
      rows.delete(row);
      undoLog?.push(() => rows.add(row));
    }
    return deletedRows;
  }

  return {
    listRows,
    insertRow,
    deleteRows,
    findRow: (filter) => listRows(filter)[0],
    updateRows(filter, changes) {
      for (const row of deleteRows(filter)) insertRow({ ...row, ...changes });
    },
    replaceRows(filter, row) {
      deleteRows(filter);
      insertRow(row);
    },
  };
}

export function createTableOpener(rowsByTable: MemoryRows, undoLog?: UndoLog): OpenTable {
  return <Name extends keyof RowByTable>(name: Name) => {
    const rows = rowsByTable.get(name) ?? new Set();
    rowsByTable.set(name, rows);
    return createTable(rows as Set<RowByTable[Name]>, undoLog);
  };
}
