import type { Context } from "hono";
import type { z } from "zod";
import { RequestError } from "../errors";

const MAX_REPORTED_ISSUE_COUNT = 50;

/** By the media type that a route declares, the `Content-Type` values that it accepts. */
const CONTENT_TYPE_PATTERNS = {
  "application/json": /^application\/([\w.-]+\+)?json\s*(;|$)/i,
  "application/x-www-form-urlencoded":
    /^(application\/x-www-form-urlencoded|multipart\/form-data)\s*(;|$)/i,
};

export type BodyMediaType = keyof typeof CONTENT_TYPE_PATTERNS;

function createValidationError({ issues }: z.core.$ZodError): RequestError {
  const entries = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => [path.join(".") || "body", message] as const);
  const message = entries.map((entry) => entry.join(": ")).join("; ");
  return new RequestError("validation_failed", message, { fields: Object.fromEntries(entries) });
}

export function parseInput<Input>(schema: z.ZodType<Input>, value: unknown): Input {
  const result = schema.safeParse(value);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

/** A repeated parameter is an array. */
export function readQuery({ req }: Context): Record<string, unknown> {
  const query: Record<string, string | string[] | undefined> = req.queries();
  for (const [name, values] of Object.entries(query))
    if (values?.length === 1) query[name] = values[0];
  return query;
}

/** A request without content reads as an empty object. */
export async function readBody(
  { req }: Context,
  mediaType: BodyMediaType = "application/json",
): Promise<unknown> {
  const contentType = req.header("Content-Type") ?? "";
  if (contentType === "" && (await req.text()) === "") return {};
  if (!CONTENT_TYPE_PATTERNS[mediaType].test(contentType))
    throw new RequestError("unsupported_media_type", `Content-Type must be ${mediaType}`);
  return (mediaType === "application/json" ? req.json() : req.parseBody()).catch(() => {
    throw new RequestError("validation_failed", `the request body is not valid ${mediaType}`);
  });
}
