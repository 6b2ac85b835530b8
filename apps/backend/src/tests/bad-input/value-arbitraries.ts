import fc from "fast-check";
import type { JsonSchema } from "./openapi-document";

/** IDs of existing records, by the singular name that paths and properties use for them. */
export type RecordIds = Record<string, string>;

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const TIMESTAMPS = [
  "2000-01-01T00:00:00Z",
  "2080-02-29T19:00:00+14:00",
  "2099-12-31T23:59:59.999Z",
];

/** `JSON.stringify` cannot produce these, so each key is replaced after serialization. */
const RAW_JSON_BY_PLACEHOLDER = {
  $overflow: "1e999",
  $longInteger: "9".repeat(400),
  $nestedArrays: "[".repeat(20_000) + "]".repeat(20_000),
  $nestedObjects: `${'{"a":'.repeat(10_000)}1${"}".repeat(10_000)}`,
  $prototypeKey: '{"__proto__":{"isAdmin":true},"toString":1}',
};

export function serializeJson(value: unknown) {
  return Object.entries(RAW_JSON_BY_PLACEHOLDER).reduce(
    (json, [placeholder, rawJson]) => json.replaceAll(`"${placeholder}"`, rawJson),
    JSON.stringify(value) ?? "",
  );
}

const malformedText = fc.constantFrom(
  ...["", " ", "\0", "a\0b", "\ud800", "a\udfffb", "\u200b", "\u0301", "\uffff", "a\r\nBcc: b"],
  ...["%", "_", "\\", "'", '"', "(*[", "{{x}}", "$t(x)", "<script>", "__proto__", "constructor"],
  ...["ﷺ".repeat(100), "🍷".repeat(120), "a ".repeat(50), "a".repeat(10_000), "ZZ", UNKNOWN_ID],
  ...["0000-01-01", "2031-02-30", "24:00", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59"],
);
const malformedNumber = fc.constantFrom<unknown>(
  ...[0, -1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, 2 ** 63, Number.MAX_VALUE, -Number.MAX_VALUE],
  ...[Number.MIN_VALUE, 1e-200, "NaN", "Infinity", "0x10", "$overflow", "$longInteger"],
);
const malformedStructure = fc.constantFrom<unknown>(
  ...[undefined, null, true, [], [null], {}, "$nestedArrays", "$nestedObjects", "$prototypeKey"],
);

function listPaths(value: unknown, path: string[] = []): string[][] {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

/** Replaces one value at any depth, so that the valid remainder lets it reach the handler. */
export function corruptOneValue<Value extends object>(value: Value): fc.Arbitrary<Value> {
  const paths = listPaths(value);
  if (paths.length === 0) return fc.constant(value);
  return fc.constantFrom(...paths).chain((path) => {
    const getParent = (root: object) =>
      path.slice(0, -1).reduce((parent, key) => Reflect.get(parent, key), root);
    const key = path.at(-1)!;
    const isNumber = typeof Reflect.get(getParent(value), key) === "number";
    const sameType = { arbitrary: isNumber ? malformedNumber : malformedText, weight: 5 };
    return fc
      .oneof(sameType, malformedText, malformedNumber, malformedStructure)
      .map((replacement) => {
        const copy = structuredClone(value);
        Reflect.set(getParent(copy), key, replacement);
        return copy;
      });
  });
}

/** The sort key of each kind of list, encoded as a cursor. */
const cursorArbitrary = fc
  .constantFrom(
    [TIMESTAMPS[1], UNKNOWN_ID],
    ["Name", UNKNOWN_ID],
    [0, "CZK", 1, 1, "Name", UNKNOWN_ID],
  )
  .chain((sortKey) => fc.oneof(fc.constant(sortKey), corruptOneValue(sortKey)))
  .map((sortKey) => Buffer.from(serializeJson(sortKey)).toString("base64url"));

function createStringArbitrary(schema: JsonSchema, name: string, recordIds: RecordIds) {
  const { format, pattern, minLength = 0, maxLength = 20 } = schema;
  if (name === "cursor") return cursorArbitrary;
  if (/^id$|Id$/.test(name)) {
    const recordId = recordIds[name.replace(/Id$/, "")];
    return recordId
      ? fc.constant(recordId)
      : fc.constantFrom(UNKNOWN_ID, ...Object.values(recordIds));
  }
  if (format === "email") return fc.nat().map((index) => `user${index}@example.com`);
  if (format === "date-time") return fc.constantFrom(...TIMESTAMPS);
  if (format === "date") return fc.constantFrom("0001-01-01", "2080-02-29", "9999-12-31");
  if (name === "country") return fc.constantFrom("CZ", "pl", "KI");
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.constantFrom("a".repeat(minLength), "🍷".repeat(maxLength)),
    fc.string({ unit: "grapheme-composite", minLength, maxLength }),
  );
}

/** Generates values that `schema` allows, with a bias toward its bounds. */
export function createSchemaArbitrary(
  schema: JsonSchema,
  name: string,
  recordIds: RecordIds,
): fc.Arbitrary<unknown> {
  const createChild = (child: unknown, childName = name) =>
    createSchemaArbitrary(child as JsonSchema, childName, recordIds);
  const alternatives = Array.isArray(schema.type)
    ? schema.type.map((type) => ({ ...schema, type }))
    : (schema.anyOf ?? schema.oneOf);
  if (alternatives) return fc.oneof(...alternatives.map((alternative) => createChild(alternative)));
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const { minimum: min = 0, maximum: max = 50 } = schema;
  switch (schema.type) {
    case "null":
      return fc.constant(null);
    case "boolean":
      return fc.boolean();
    case "integer":
      return fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max }));
    case "number":
      return fc.oneof(fc.constantFrom(min, max), fc.double({ min, max, noNaN: true }));
    case "string":
      return createStringArbitrary(schema, name, recordIds);
    case "array":
      return fc.array(createChild(schema.items), { maxLength: 2 });
    case "object": {
      const entries = Object.entries(schema.properties ?? {}).map(([key, child]) => [
        key,
        createChild(child, key),
      ]);
      const requiredKeys = schema.required ?? [];
      const optionalKeys = entries
        .map(([key]) => key)
        .filter((key) => !requiredKeys.includes(key as string));
      return fc
        .subarray(optionalKeys)
        .chain((omittedKeys) =>
          fc.record(Object.fromEntries(entries.filter(([key]) => !omittedKeys.includes(key)))),
        );
    }
    default:
      throw new Error(`${name} has no documented type: ${JSON.stringify(schema)}`);
  }
}
