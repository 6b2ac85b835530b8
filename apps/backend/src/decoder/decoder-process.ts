import { readSync } from "node:fs";
import { Worker } from "node:worker_threads";
import { RequestError } from "../errors";
import {
  CPU_LIMIT_SIGNAL,
  DECODER_CPU_TIME_MS,
  DECODER_RESIDENT_BYTES,
  RESIDENT_LIMIT_SIGNAL,
} from "./decoder-limits";
import { TASK_LOADERS, type DecoderRequest, type DecoderResponse } from "./tasks";

/** Using `process.stdin` would make it non-blocking. */
const STANDARD_INPUT_DESCRIPTOR = 0;
/** More than the largest permitted image needs. */
const PROBE_BYTES = 160 * 1024 * 1024;

/** Runs on its own thread, because a parser blocks the main one. A message starts a task. */
const MONITOR_SOURCE = `
let startUsage = process.cpuUsage();
require("node:worker_threads").parentPort.on("message", () => (startUsage = process.cpuUsage()));
setInterval(() => {
  if (process.memoryUsage.rss() > ${process.memoryUsage.rss() + DECODER_RESIDENT_BYTES}) process.kill(process.pid, "${RESIDENT_LIMIT_SIGNAL}");
  if (process.cpuUsage(startUsage).user > ${DECODER_CPU_TIME_MS * 1000}) process.kill(process.pid, "${CPU_LIMIT_SIGNAL}");
}, 20);`;
const monitor = new Worker(MONITOR_SOURCE, { eval: true, execArgv: [] });
monitor.unref();

/** Libraries report a failed allocation as corrupt input. Throws if memory is in fact exhausted. */
function assertMemoryAvailable(): void {
  Buffer.allocUnsafeSlow(PROBE_BYTES);
  globalThis.gc?.();
}

function readInput(byteCount: number): Buffer {
  const bytes = Buffer.alloc(byteCount);
  for (let offset = 0; offset < byteCount;) {
    const readCount = readSync(STANDARD_INPUT_DESCRIPTOR, bytes, { offset });
    if (readCount === 0) throw new Error(`standard input ended at ${offset} of ${byteCount} bytes`);
    offset += readCount;
  }
  return bytes;
}

async function runTask({ name, byteCount, args }: DecoderRequest): Promise<DecoderResponse> {
  monitor.postMessage(name);
  const bytes = readInput(byteCount);
  const task = (await TASK_LOADERS[name]()) as (...args: unknown[]) => unknown;
  try {
    return { result: await task(bytes, ...args) };
  } catch (error) {
    if (!(error instanceof RequestError)) return { error: error as Error };
    if (error.cause) assertMemoryAvailable();
    return { error: new Error(error.message), code: error.code };
  }
}

// A terminal and systemd signal every process of the server, which then finishes its requests.
// This process exits when the server disconnects.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => undefined);

// A rejection is left unhandled, so that it ends the process.
process.on("message", (request: DecoderRequest) => {
  void runTask(request).then((response) => process.send?.(response));
});
