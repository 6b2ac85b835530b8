import type { ErrorCode } from "@decivino/validators";

type RequestErrorDetails = {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
  cause?: unknown;
};

/** An expected failure. Its code determines the HTTP status, and its message reaches the client. */
export class RequestError extends Error {
  override readonly name = "RequestError";
  readonly code: ErrorCode;
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, details: RequestErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.code = code;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export class InvalidFieldError extends RequestError {
  constructor(field: string, message: string) {
    super("validation_failed", `${field}: ${message}`, { fields: { [field]: message } });
  }
}

/** Identical for an unknown record and for one that the caller may not see. */
export class NotFoundError extends RequestError {
  constructor(entityName: string, id: string) {
    super("not_found", `${entityName} with id ${id} was not found`);
  }
}

/**
 * No device of `undeliveredUserIds` received the notification. For `unconfirmedUserIds` the request
 * timed out, so they may have received it. The other users need no retry.
 */
export class PushDeliveryError extends Error {
  override readonly name = "PushDeliveryError";
  readonly undeliveredUserIds: string[];
  readonly unconfirmedUserIds: string[];

  constructor(undeliveredUserIds: string[], unconfirmedUserIds: string[], cause: unknown) {
    super(
      `the notification failed for ${undeliveredUserIds.length} users and timed out for ${unconfirmedUserIds.length}`,
      { cause },
    );
    this.undeliveredUserIds = undeliveredUserIds;
    this.unconfirmedUserIds = unconfirmedUserIds;
  }
}

/** Joins the messages of an error and its causes, for a terminal. */
export function formatErrorChain(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(formatErrorChain).join(", ");
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${formatErrorChain(error.cause)}` : error.message;
}
