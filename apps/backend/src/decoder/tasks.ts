import type { ErrorCode } from "@decivino/validators";

/**
 * Loads the function of each task, so that a photo does not pay for the workbook parser. Arguments
 * and results are copied between processes and must be plain data.
 */
export const TASK_LOADERS = {
  encodePhoto: async () => (await import("../images/encode-photo")).encodePhoto,
  renderSvg: async () => (await import("../images/render-svg")).renderSvg,
  readSpreadsheet: async () =>
    (await import("../spreadsheets/extraction/read-spreadsheet")).readSpreadsheet,
  readWineList: async () =>
    (await import("../spreadsheets/wines/reading/read-wine-list")).readWineList,
} satisfies Record<string, () => Promise<(bytes: Uint8Array, ...args: never[]) => unknown>>;

export type TaskName = keyof typeof TASK_LOADERS;
export type Task<Name extends TaskName> = Awaited<ReturnType<(typeof TASK_LOADERS)[Name]>>;

/** The file's bytes follow on standard input, because a message is copied in both processes. */
export type DecoderRequest = { name: TaskName; byteCount: number; args: unknown[] };
/** A copied error loses its class, so `code` marks a `RequestError`. */
export type DecoderResponse = { result: unknown } | { error: Error; code?: ErrorCode };
