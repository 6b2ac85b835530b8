import type { DataStore } from "../data-store/data-store";
import type { Gazetteer } from "../gazetteer/gazetteer";

type CommandContext = {
  /** Connects and migrates, so call it after validating the arguments. The caller closes the store. */
  openDataStore: () => Promise<DataStore>;
  loadGazetteer: () => Gazetteer;
  writeLine: (line: string) => void;
};

export type Command = {
  usage: string;
  /** Resolves with the exit code. */
  run: (args: string[], context: CommandContext) => Promise<number>;
};

/** Makes the CLI print the message and the command's usage, and exit with code 2. */
export class UsageError extends Error {
  override readonly name = "UsageError";
}
