import type { HonoRequest } from "hono";
import { z } from "zod";
import { createValidationError } from "../middleware/errors.middleware";

type ParameterReader = (request: HonoRequest) => unknown;

/** A repeated name stays an array, which no schema accepts. */
function readQueryParameters(request: HonoRequest): unknown {
  const query: Record<string, unknown> = request.queries();
  for (const name in query) {
    const values = query[name] as string[];
    if (values.length === 1) query[name] = values[0];
  }
  return query;
}

const READERS_BY_LOCATION: Record<"path" | "query", ParameterReader> = {
  path: (request) => request.param(),
  query: readQueryParameters,
};

/** Hono's validator middleware parses asynchronously, which bypasses Zod's compiled parser. */
export function createParameterParser(
  location: keyof typeof READERS_BY_LOCATION,
  schema: z.ZodObject | undefined,
): ParameterReader {
  if (!schema) return () => undefined;
  const compiledSchema = z.compile(schema);
  return (request) => {
    const result = compiledSchema.safeParse(READERS_BY_LOCATION[location](request));
    if (!result.success) throw createValidationError(result.error);
    return result.data;
  };
}
