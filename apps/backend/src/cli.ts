import { join } from "node:path";
import { runCli } from "./commands/run-cli";
import { loadGazetteer } from "./gazetteer/gazetteer";
import { GAZETTEER_FILE_NAME } from "./gazetteer/gazetteer-index";

process.exitCode = await runCli(process.argv.slice(2), process.env.DATABASE_URL, () =>
  loadGazetteer(join(import.meta.dirname, GAZETTEER_FILE_NAME)),
);
