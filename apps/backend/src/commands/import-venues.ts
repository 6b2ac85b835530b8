import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { LIMITS, type ImportedRow, type ImportError } from "@decivino/validators";
import { importVenues } from "../controllers/venue-import.controller";
import { systemClock } from "../dependencies";
import { UsageError, type Command } from "./command";

const FLAGS = ["--approve", "--invite", "--skip-invalid", "--dry-run"];
const OUTCOMES = ["created", "updated", "unchanged", "skipped"] as const;

const TEXT_BY_NOTE: Record<ImportedRow["notes"][number], string> = {
  hidden_venue: "is hidden",
  hidden_row: "is hidden in the file",
  has_operator: "has an operator",
  has_pending_claim: "has a pending claim",
  doubtful_town:
    "may be in the wrong town until its pin is placed: the name is ambiguous or misspelt",
  incomplete_hours: "gets no opening hours, because the row does not cover all seven days",
  missing_email: "has no e-mail address to invite",
  possible_duplicate: "may be a duplicate of a stored venue with the same name",
};

/** JSON quoting keeps a cell's control characters out of the terminal. */
function formatImportError({ sheet, row, column, value, message }: ImportError): string {
  const location = [
    sheet && `sheet ${JSON.stringify(sheet)}`,
    `line ${row}`,
    column && `column ${JSON.stringify(column)}`,
  ];
  return `${location.filter(Boolean).join(", ")}: ${message}${value && `, received ${JSON.stringify(value)}`}`;
}

function formatRowNotes({ row, name, outcome, notes }: ImportedRow): string[] {
  return notes.map(
    (note) => `line ${row}: ${outcome} ${JSON.stringify(name)}, which ${TEXT_BY_NOTE[note]}`,
  );
}

function formatCounts(rows: ImportedRow[], invalidRowCount: number, invite: boolean): string {
  const counts = OUTCOMES.map(
    (outcome) => `${rows.filter((row) => row.outcome === outcome).length} ${outcome}`,
  );
  if (invalidRowCount > 0) counts.push(`${invalidRowCount} invalid`);
  if (invite) counts.push(`${rows.filter((row) => row.invitedEmail !== null).length} invited`);
  return counts.join(", ");
}

export const importVenuesCommand: Command = {
  usage: `import-venues FILE ${FLAGS.map((flag) => `[${flag}]`).join(" ")}`,
  async run(args, { openDataStore, loadGazetteer, writeLine }) {
    const [filePath, ...unknownArgs] = args.filter((arg) => !FLAGS.includes(arg));
    if (!filePath || unknownArgs.length > 0) {
      throw new UsageError(`expected one FILE and known flags, received "${args.join(" ")}"`);
    }
    const options = {
      approve: args.includes("--approve"),
      invite: args.includes("--invite"),
      skipInvalid: args.includes("--skip-invalid"),
      dryRun: args.includes("--dry-run"),
    };

    // `end` is inclusive: one byte past the limit is enough for the reader to refuse the file.
    const bytes = await buffer(createReadStream(filePath, { end: LIMITS.spreadsheetBytes }));
    const dataStore = await openDataStore();
    const dependencies = { dataStore, clock: systemClock, gazetteer: loadGazetteer() };
    const result = await importVenues(dependencies, bytes, options);
    const { rows, errors } = result;

    for (const title of result.ignoredColumns)
      writeLine(`ignored unknown column ${JSON.stringify(title)}`);
    for (const error of errors) writeLine(formatImportError(error));
    if (errors.length > 0 && (!options.skipInvalid || rows.length === 0)) {
      const offer =
        rows.length > 0 ? `; --skip-invalid imports the valid rows (${rows.length})` : "";
      writeLine(`errors: ${errors.length}; nothing was written${offer}`);
      return 1;
    }

    for (const line of rows.flatMap(formatRowNotes)) writeLine(line);
    const approximateCount = rows.filter((row) => row.approximatePlace !== null).length;
    if (approximateCount > 0) {
      writeLine(`venues that guests will not see until their pin is placed: ${approximateCount}`);
    }
    const counts = formatCounts(rows, result.invalidRowCount, options.invite);
    writeLine(options.dryRun ? `${counts} (dry run; nothing was written)` : counts);
    return 0;
  },
};
