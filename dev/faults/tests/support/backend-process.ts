import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { createBackendClient, createHttpTransport } from "@decivino/common";
import { BUILD_DIRECTORY } from "./build-paths";

type LogEntry = { msg: string; status?: number; address?: { port: number } };

/** Runs the production build. `commandPrefix` is a wrapper that must `exec` its arguments. */
export function spawnBackend(environment: Record<string, string>, commandPrefix: string[] = []) {
  const [command, ...args] = [
    ...commandPrefix,
    process.execPath,
    join(BUILD_DIRECTORY, "index.js"),
  ];
  const child = spawn(command, args, {
    env: { PATH: process.env.PATH, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitStatus = once(child, "close").then(([code, signal]) => code ?? signal);
  const logEntries: LogEntry[] = [];
  let url = "";

  const isListening = new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const entry: LogEntry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg !== "listening") return;
      url = `http://127.0.0.1:${entry.address!.port}`;
      resolve();
    });
    exitStatus.then((status) => reject(new Error(`the backend exited with ${status}`)), reject);
  });

  return {
    pid: child.pid!,
    logEntries,
    waitUntilListening: () => isListening,
    getUrl: () => url,
    listLogEntries: (message: string) => logEntries.filter(({ msg }) => msg === message),
    /** The app's own client, so a request that takes more than 10 s fails with a timeout. */
    createClient: (token?: string) =>
      createBackendClient(createHttpTransport({ baseUrl: url, fetch, getToken: () => token })),
    /** Resolves with the exit code, or with the name of the signal that ended the process. */
    sendSignal(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitStatus;
    },
  };
}

export type BackendProcess = ReturnType<typeof spawnBackend>;
