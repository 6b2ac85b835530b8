import { runCli } from "@decivino/backend/commands/run-cli";
import { loadCachedGazetteer } from "./cached-gazetteer";
import { exitIfDatabaseUnreachable } from "./dev-data-store";
import { ensureDatabaseExists, getDatabaseUrl } from "./temporary-database";

const databaseUrl = getDatabaseUrl();
await ensureDatabaseExists(databaseUrl).catch(exitIfDatabaseUnreachable);
process.exitCode = await runCli(process.argv.slice(2), databaseUrl, loadCachedGazetteer);
