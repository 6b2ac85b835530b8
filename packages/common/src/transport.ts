import { errorResponseSchema, isErrorCode } from "@decivino/validators";
import { z } from "zod";
import { BackendError } from "./backend-error";

export const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const PATH_PATTERN = /^(\/[\w-]+)+$/;

export const noContentSchema = z.void();

export type BackendRequest<Result> = {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  json?: unknown;
  bytes?: Uint8Array<ArrayBuffer>;
  /** Validates parsed JSON, the `Uint8Array` of a `text/csv` body, or `undefined` for status 204. */
  schema: z.ZodType<Result>;
  /** An error status whose body is also a result when it matches `schema`. */
  resultStatus?: number;
};

/** Resolves with the validated result or rejects with a `BackendError`. */
export type Transport = <Result>(request: BackendRequest<Result>) => Promise<Result>;

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

type HttpTransportOptions = {
  baseUrl: string;
  fetch: FetchFunction;
  getToken?: () => string | undefined;
};

type ReceivedResponse = { response: Response; body: unknown };

function formatQueryString(query: BackendRequest<unknown>["query"] = {}): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.append(name, String(value));
  }
  const queryString = parameters.toString();
  return queryString && `?${queryString}`;
}

function createRequestInit(
  { method, json, bytes }: BackendRequest<unknown>,
  token: string | undefined,
): RequestInit {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  if (!bytes && json === undefined) return { method, headers };

  headers["Content-Type"] = bytes ? "application/octet-stream" : "application/json";
  return { method, headers, body: bytes ?? JSON.stringify(json) };
}

async function readBody(response: Response): Promise<unknown> {
  if (response.status === 204) return undefined;
  if (response.headers.get("Content-Type")?.startsWith("text/csv"))
    return new Uint8Array(await response.arrayBuffer());
  return JSON.parse(await response.text());
}

function parseResponse<Result>(
  request: BackendRequest<Result>,
  { response, body }: ReceivedResponse,
): Result {
  if (response.ok || response.status === request.resultStatus) {
    const result = request.schema.safeParse(body);
    if (result.success) return result.data;
  }
  const failure = errorResponseSchema.safeParse(body);
  if (response.ok || !failure.success) {
    throw new BackendError(
      "invalid_response",
      `${request.method} ${request.path} returned status ${response.status} with a body that does not match its schema`,
    );
  }
  const { code, message, fields } = failure.data.error;
  throw new BackendError("http", message, {
    status: response.status,
    code: isErrorCode(code) ? code : undefined,
    fields,
    retryAfterSeconds: Number(response.headers.get("Retry-After")) || undefined,
  });
}

export function createHttpTransport({ baseUrl, fetch, getToken }: HttpTransportOptions): Transport {
  async function receiveResponse(request: BackendRequest<unknown>): Promise<ReceivedResponse> {
    const timeoutMs = request.bytes ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await fetch(baseUrl + request.path + formatQueryString(request.query), {
        ...createRequestInit(request, getToken?.()),
        signal: abortController.signal,
      });
      return { response, body: await readBody(response) };
    } catch (cause) {
      const operation = `${request.method} ${request.path}`;
      if (abortController.signal.aborted)
        throw new BackendError("timeout", `${operation} exceeded the timeout of ${timeoutMs} ms`);
      if (cause instanceof SyntaxError)
        throw new BackendError("invalid_response", `${operation} returned a body that is not JSON`);
      throw new BackendError("network", `${operation} failed before a complete response`, {
        cause,
      });
    } finally {
      clearTimeout(timer);
    }
  }

  return async (request) => {
    // IDs come from links, and one such as "../me" must not select another route.
    if (!PATH_PATTERN.test(request.path)) {
      throw new BackendError("http", `path ${request.path} contains an invalid ID`, {
        status: 404,
        code: "not_found",
      });
    }
    return parseResponse(request, await receiveResponse(request));
  };
}
