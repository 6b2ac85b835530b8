import fc from "fast-check";
import type { Operation } from "./openapi-document";
import {
  corruptOneValue,
  createSchemaArbitrary,
  serializeJson,
  type RecordIds,
} from "./value-arbitraries";

/** Parameters by name, and the JSON body under `body`. */
type RequestValues = Record<string, unknown>;

const malformedHeaders = fc.constantFrom<Record<string, string>>(
  ...[
    "",
    "text/plain",
    "multipart/form-data",
    "application/json; charset=utf-16",
    "application/x+json",
    ";;",
  ].map((contentType) => ({ "Content-Type": contentType })),
  ...["", "Bearer", "Bearer ÿ", `Bearer ${"a".repeat(8000)}`].map((value) => ({
    Authorization: value,
  })),
  ...["", ",", "::", "fe80::1%eth0", "ÿ".repeat(8000)].map((value) => ({
    "X-Forwarded-For": value,
  })),
  ...["*", "cs;q=x,,;", "__proto__"].map((value) => ({ "Accept-Language": value })),
  ...["text/html", "text/html;q=x,,;"].map((value) => ({ Accept: value })),
  { "Content-Encoding": "gzip" },
);

/** A lone surrogate has no UTF-8 encoding, so it is sent as an invalid byte sequence. */
function encodeParameter(value: unknown) {
  const json = serializeJson(value);
  const text = json.startsWith('"') ? String(value) : json.slice(0, 4000);
  return text
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join("%ED%A0%80");
}

function encodeFields(fields: unknown) {
  return Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeParameter(value)}`)
    .join("&");
}

function formatUrl({ path, parameters = [] }: Operation, values: RequestValues) {
  const queryParameters = parameters.filter((parameter) => parameter.in === "query");
  const query = Object.fromEntries(queryParameters.map(({ name }) => [name, values[name]]));
  // An empty segment would select another route.
  const pathname = path.replace(/{(\w+)}/g, (_, name) => encodeParameter(values[name]) || "%");
  return `${pathname}?${encodeFields(query)}`;
}

function createValuesArbitrary(
  { path, parameters = [], requestBody }: Operation,
  recordIds: RecordIds,
) {
  const resourceName = /(\w+?)s?\/{id}/.exec(path)?.[1];
  const arbitraries: Record<string, fc.Arbitrary<unknown>> = {};
  for (const { name, required, schema } of parameters) {
    const arbitrary = createSchemaArbitrary(
      schema,
      name === "id" ? `${resourceName}Id` : name,
      recordIds,
    );
    arbitraries[name] = required ? arbitrary : fc.oneof(fc.constant(undefined), arbitrary);
  }
  const bodySchema = Object.values(requestBody?.content ?? {})[0]?.schema;
  if (bodySchema && bodySchema.format !== "binary")
    arbitraries.body = createSchemaArbitrary(bodySchema, "body", recordIds);
  return fc
    .record(arbitraries)
    .chain((values) => fc.oneof(fc.constant(values), corruptOneValue(values)));
}

/** A valid file, whole, truncated or with one byte changed. */
function createUploadArbitrary(files: Buffer[]) {
  return fc.constantFrom(...files).chain((file) => {
    const offsetArbitrary = fc.nat(file.length - 1);
    return fc.oneof(
      fc.constant(file),
      offsetArbitrary.map((offset) => file.subarray(0, offset)),
      fc.tuple(offsetArbitrary, fc.nat(255)).map(([offset, byte]) => file.with(offset, byte)),
    );
  });
}

export function createRequestArbitrary(
  operation: Operation,
  recordIds: RecordIds,
  files: Buffer[],
) {
  const { method, requestBody } = operation;
  const [mediaType = ""] = Object.keys(requestBody?.content ?? {});
  function createBodyArbitrary(body: unknown): fc.Arbitrary<string | Uint8Array | undefined> {
    if (!requestBody) return fc.constant(undefined);
    if (mediaType === "*/*") return createUploadArbitrary(files);
    const text = mediaType === "application/json" ? serializeJson(body) : encodeFields(body);
    return fc.oneof(
      { arbitrary: fc.constant(text), weight: 20 },
      fc.constant(text.slice(0, -1)),
      fc.uint8Array(),
    );
  }

  return createValuesArbitrary(operation, recordIds).chain((values) =>
    fc.record({
      method: fc.constant(method),
      url: fc.constant(formatUrl(operation, values)),
      headers: fc
        .oneof({ arbitrary: fc.constant({}), weight: 5 }, malformedHeaders)
        .map((headers) => ({ "Content-Type": mediaType, ...headers })),
      body: createBodyArbitrary(values.body),
    }),
  );
}
