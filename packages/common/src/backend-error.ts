import type { ErrorCode } from "@decivino/validators";

/**
 * - `network`: the request did not complete.
 * - `timeout`: no complete response arrived in time.
 * - `invalid_response`: the body is not the backend's, as from a captive portal or a proxy.
 * - `http`: the backend answered with its error format.
 */
export type BackendErrorKind = "network" | "timeout" | "invalid_response" | "http";

type BackendErrorDetails = {
  status?: number;
  code?: ErrorCode;
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
};

export class BackendError extends Error {
  override readonly name = "BackendError";
  readonly kind: BackendErrorKind;
  /** Set only when `kind` is `http`. */
  readonly status: number | undefined;
  readonly code: ErrorCode | undefined;
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | undefined;

  constructor(kind: BackendErrorKind, message: string, details: BackendErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof BackendError && error.code === code;
}

/** True when the error means that the backend is unavailable, rather than that it refused the request. */
export function isUnavailableError(error: unknown): boolean {
  if (!(error instanceof BackendError)) return false;
  return error.status === undefined || (error.status >= 500 && error.code !== "mail_unavailable");
}
