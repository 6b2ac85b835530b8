import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";

const EMAIL_PATTERN = /[\w.+'-]{1,254}@[a-z\d.-]+\.[a-z]{2,}/gi;

type SerializedError = { stack: string; code?: unknown; cause?: SerializedError };

/** SMTP and PostgreSQL errors carry addresses and row values, so only these properties are logged. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return serializeError(new Error(String(error)));
  return {
    stack: (error.stack ?? error.message).replace(EMAIL_PATTERN, "[email]"),
    code: "code" in error ? error.code : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log errors under the `error` key: `logger.error({ error }, "message")`. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: "error", serializers: { error: serializeError } }, destination);
}
