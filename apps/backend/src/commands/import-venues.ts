import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { LIMITS, type ImportError } from "@decivino/validators";
import { importVenues } from "../controllers/venue-import.controller";
import { systemClock } from "../dependencies";
import { sortByLocation } from "../spreadsheets/import-report";
import { UsageError, type Command } from "./command";

const FLAGS = ["--approve", "--dry-run"];

/** JSON quoting keeps a cell's control characters out of the terminal. */
function formatImportError({ sheet, row, column, value, message }: ImportError): string {
  const location = [
    sheet && `sheet ${JSON.stringify(sheet)}`,
    `line ${row}`,
    column && `column ${JSON.stringify(column)}`,
  ];
  return `${location.filter(Boolean).join(", ")}: ${message}${value && `, received ${JSON.stringify(value)}`}`;
}

export const importVenuesCommand: Command = {
  usage: "import-venues FILE [--approve] [--dry-run]",
  async run(args, { openDataStore, writeLine }) {
    const [filePath, ...unknownArgs] = args.filter((arg) => !FLAGS.includes(arg));
    if (!filePath || unknownArgs.length > 0) {
      throw new UsageError(`expected one FILE and known flags, received "${args.join(" ")}"`);
    }
    const approve = args.includes("--approve");
    const dryRun = args.includes("--dry-run");

    // `end` is inclusive: one byte past the limit is enough for the reader to refuse the file.
    const bytes = await buffer(createReadStream(filePath, { end: LIMITS.spreadsheetBytes }));
    const dependencies = { dataStore: await openDataStore(), clock: systemClock };
    const { plan, report } = await importVenues(dependencies, bytes, { approve, dryRun });

    for (const title of report.ignoredColumns)
      writeLine(`ignored unknown column ${JSON.stringify(title)}`);
    if (report.errors.length > 0) {
      for (const error of sortByLocation(report.errors)) writeLine(formatImportError(error));
      writeLine(`errors: ${report.errors.length}; nothing was written`);
      return 1;
    }

    for (const { row, name, reason } of plan.skipped)
      writeLine(`line ${row}: skipped ${JSON.stringify(name)}, which ${reason}`);
    const counts = `${plan.created.length} created, ${plan.updated.length} updated, ${plan.unchangedCount} unchanged, ${plan.skipped.length} skipped`;
    writeLine(dryRun ? `${counts} (dry run; nothing was written)` : counts);
    return 0;
  },
};
