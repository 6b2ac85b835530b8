import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import type { Socket } from "node:net";
import { extname, join } from "node:path";
import pLimit from "p-limit";
import { RequestError } from "../errors";
import {
  CPU_LIMIT_SIGNAL,
  DECODER_CPU_TIME_MS,
  DECODER_HEAP_MEBIBYTES,
  DECODER_RESIDENT_BYTES,
  DECODER_TIMEOUT_MS,
  RESIDENT_LIMIT_SIGNAL,
} from "./decoder-limits";
import type { DecoderRequest, DecoderResponse, Task, TaskName } from "./tasks";

const IDLE_TIMEOUT_MS = 60_000;
/** A larger file starts a new process, so that its memory does not add to what earlier tasks left. */
const MAX_REUSED_PROCESS_FILE_BYTES = 2 * 1024 * 1024;
/** V8 aborts at its heap limit. */
const MEMORY_LIMIT_SIGNALS = ["SIGABRT", RESIDENT_LIMIT_SIGNAL];

const MODULE_EXTENSION = extname(import.meta.filename);
const MODULE_PATH = join(import.meta.dirname, `decoder-process${MODULE_EXTENSION}`);
const NODE_ARGUMENTS = [
  `--max-old-space-size=${DECODER_HEAP_MEBIBYTES}`,
  "--max-semi-space-size=8",
  "--expose-gc",
  ...(MODULE_EXTENSION === ".ts" ? ["--import", "tsx"] : []),
];

const limitTasks = pLimit(1);
let idleProcess: ChildProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;

function startProcess(): ChildProcess {
  const child = fork(MODULE_PATH, {
    execArgv: NODE_ARGUMENTS,
    // The parsers of untrusted files get none of the server's secrets.
    env: {},
    serialization: "advanced",
    stdio: ["pipe", "ignore", "inherit", "ipc"],
  });
  // A failed write is followed by the exit.
  (child.stdin as Socket | null)?.on("error", () => undefined).unref();
  child.unref();
  child.channel?.unref();
  return child;
}

/** Resolves with `undefined` if `child` exits before it responds. */
async function sendRequest(
  child: ChildProcess,
  request: DecoderRequest,
  bytes: Uint8Array,
): Promise<DecoderResponse | undefined> {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => controller.abort(), DECODER_TIMEOUT_MS);
  try {
    child.send(request, () => undefined);
    child.stdin?.write(bytes);
    return await Promise.race([
      once(child, "message", { signal }).then(([response]) => response as DecoderResponse),
      once(child, "exit", { signal }).then(() => undefined),
    ]);
  } catch (cause) {
    child.kill("SIGKILL");
    const message = `the file was not decoded within ${DECODER_TIMEOUT_MS} ms`;
    throw new RequestError("service_unavailable", message, { cause });
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}

function createExitError({ exitCode, signalCode }: ChildProcess): RequestError {
  if (signalCode && MEMORY_LIMIT_SIGNALS.includes(signalCode)) {
    const message = `decoding the file must take at most ${DECODER_RESIDENT_BYTES} bytes of memory`;
    return new RequestError("payload_too_large", message);
  }
  if (signalCode === CPU_LIMIT_SIGNAL) {
    const message = `decoding the file must take at most ${DECODER_CPU_TIME_MS} ms of CPU time`;
    return new RequestError("payload_too_large", message);
  }
  const message = `the decoder process exited with ${signalCode ?? exitCode}`;
  return new RequestError("service_unavailable", message);
}

function takeIdleProcess(): ChildProcess | undefined {
  const child = idleProcess;
  idleProcess = undefined;
  clearTimeout(idleTimer);
  return child?.connected ? child : undefined;
}

async function runTask(request: DecoderRequest, bytes: Uint8Array): Promise<unknown> {
  if (bytes.length > MAX_REUSED_PROCESS_FILE_BYTES) takeIdleProcess()?.disconnect();
  const reusedProcess = takeIdleProcess();
  const child = reusedProcess ?? startProcess();
  const response = await sendRequest(child, request, bytes);
  if (!response) {
    // Earlier tasks can have left memory allocated, so only a new process gives a reliable result.
    if (reusedProcess && child.signalCode !== CPU_LIMIT_SIGNAL) return runTask(request, bytes);
    throw createExitError(child);
  }

  idleProcess = child;
  idleTimer = setTimeout(() => takeIdleProcess()?.disconnect(), IDLE_TIMEOUT_MS).unref();
  if ("result" in response) return response.result;
  throw response.code ? new RequestError(response.code, response.error.message) : response.error;
}

/** Runs one task at a time in a child process that has limits on its memory and time. */
export function runDecoder<Name extends TaskName>(
  name: Name,
  ...parameters: Parameters<Task<Name>>
): Promise<Awaited<ReturnType<Task<Name>>>> {
  const [bytes, ...args] = parameters as [Uint8Array, ...unknown[]];
  return limitTasks(runTask, { name, byteCount: bytes.length, args }, bytes) as Promise<
    Awaited<ReturnType<Task<Name>>>
  >;
}
