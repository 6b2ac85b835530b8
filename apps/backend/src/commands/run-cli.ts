import type { DataStore } from "../data-store/data-store";
import { openPostgresDataStore } from "../data-store/postgres-data-store";
import { cliEnvironmentSchema, parseEnvironment } from "../environment";
import { formatErrorChain } from "../errors";
import type { Gazetteer } from "../gazetteer/gazetteer";
import { createLogger } from "../logger";
import { UsageError, type Command } from "./command";
import { grantAdminCommand } from "./grant-admin";
import { importVenuesCommand } from "./import-venues";

const COMMANDS = new Map<string, Command>([
  ["grant-admin", grantAdminCommand],
  ["import-venues", importVenuesCommand],
]);

const USAGE = ["Usage:", ...[...COMMANDS.values()].map(({ usage }) => usage)].join("\n  ");

/** Runs an administration command and resolves with its exit code. */
export async function runCli(
  [commandName = "", ...args]: string[],
  databaseUrl: string | undefined,
  loadGazetteer: () => Gazetteer,
): Promise<number> {
  if ([commandName, ...args].includes("--help")) {
    console.log(USAGE);
    return 0;
  }

  let dataStore: DataStore | undefined;
  async function openDataStore(): Promise<DataStore> {
    const environment = parseEnvironment(cliEnvironmentSchema, { DATABASE_URL: databaseUrl });
    dataStore ??= await openPostgresDataStore({
      databaseUrl: environment.DATABASE_URL,
      logger: createLogger("silent"),
      queryTimeoutMs: 0,
    });
    return dataStore;
  }

  try {
    const command = COMMANDS.get(commandName);
    if (!command) throw new UsageError(`expected a command, received "${commandName}"`);
    return await command.run(args, { openDataStore, loadGazetteer, writeLine: console.log });
  } catch (error) {
    console.error(formatErrorChain(error));
    if (!(error instanceof UsageError)) return 1;
    console.error(USAGE);
    return 2;
  } finally {
    await dataStore?.close();
  }
}
