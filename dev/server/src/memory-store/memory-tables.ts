import type { Tables } from "@decivino/backend/database/tables";
import type {
  OperatorRecord,
  RatingRecord,
  VenueLinkRecord,
  VenueRecord,
  WineRecord,
} from "@decivino/backend/models/records";
import type { Job } from "@decivino/backend/repositories/jobs.repository";

/** The tables whose rows differ from PostgreSQL's. */
type RowOverrides = {
  favourites: VenueLinkRecord;
  jobs: { id: string; payload: Job; startTime: number; state: string };
  operators: OperatorRecord;
  ratings: RatingRecord;
  subscriptions: VenueLinkRecord;
  venues: VenueRecord;
  wines: WineRecord;
  withheldJobs: { venueId: string; payload: Job };
};

type RowByTable = Omit<Tables, keyof RowOverrides> & RowOverrides;

/** For each column, a value or a list of values to match. `undefined` matches anything. */
type RowFilter<Row> = { [Column in keyof Row & string]?: Row[Column] | Row[Column][] };

type MemoryTable<Row> = {
  listRows: (filter?: RowFilter<Row>) => Row[];
  findRow: (filter: RowFilter<Row>) => Row | undefined;
  insertRow: (row: Row) => void;
  /** Returns the deleted rows. */
  deleteRows: (filter: RowFilter<Row> | ((row: Row) => boolean)) => Row[];
  updateRows: (filter: RowFilter<Row>, changes: Partial<Row>) => void;
  /** Deletes the rows that match `filter` and inserts `newRows`. */
  replaceRows: (filter: RowFilter<Row>, ...newRows: Row[]) => void;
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

  function deleteRows(filter: RowFilter<Row> | ((row: Row) => boolean)): Row[] {
    const deletedRows = typeof filter === "function" ? [...rows].filter(filter) : listRows(filter);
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
    replaceRows(filter, ...newRows) {
      deleteRows(filter);
      newRows.forEach(insertRow);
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
