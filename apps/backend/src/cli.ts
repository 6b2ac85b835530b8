import { runCli } from "./commands/run-cli";

process.exitCode = await runCli(process.argv.slice(2), process.env.DATABASE_URL);
