import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import type { z } from "zod";
import { createTestBackend } from "../support/test-backend";

export type JsonSchema = z.core.JSONSchema.JSONSchema;
type Content = Record<string, { schema: JsonSchema }>;

export type Operation = {
  method: string;
  path: string;
  parameters?: { in: string; name: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
};

export async function listOperations(): Promise<Operation[]> {
  const response =
    await createTestBackend(createMemoryDataStore()).guest.sendRequest("/openapi.json");
  const { paths } = (await response.json()) as { paths: Record<string, Record<string, Operation>> };
  return Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );
}
