import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { listOperations } from "../bad-input/openapi-document";

type Schema = {
  anyOf?: Schema[];
  oneOf?: Schema[];
  type?: string | string[];
  enum?: unknown[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  [keyword: string]: unknown;
};

const CONSTRAINT_KEYWORDS = [
  "type",
  "format",
  "pattern",
  "minimum",
  "maximum",
  "minItems",
  "maxItems",
];

/**
 * The fixture holds the JSON response schemas of a release's `/openapi.json`. Each line is a name
 * and a schema, in which a string that starts with `#` names an earlier line.
 */
function readReleasedResponses(version: string) {
  const fixture = readFileSync(new URL(`version-${version}.jsonl`, import.meta.url), "utf8");
  const schemasByName = new Map<string, Schema>();
  for (const line of fixture.trim().split("\n")) {
    const [name, schema] = JSON.parse(line, (_, value) => schemasByName.get(value) ?? value);
    schemasByName.set(name, schema);
  }
  return [...schemasByName].filter(([name]) => !name.startsWith("#"));
}

function listVariants(schema: Schema): Schema[] {
  return (
    (schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ??
    [schema.type].flat().map((type) => (type === "null" ? { type } : { ...schema, type }))
  );
}

/** Lists the paths at which `current` allows a value that `released` rejects. */
function listViolations(released: Schema, current: Schema | undefined, path: string): string[] {
  if (!current) return [`${path} is missing`];
  return listVariants(current).flatMap((variant) => {
    const results = listVariants(released).map((candidate) =>
      compareVariants(candidate, variant, path),
    );
    return results.some(({ length }) => length === 0) ? [] : results.flat();
  });
}

function compareVariants(released: Schema, current: Schema, path: string) {
  const violations = CONSTRAINT_KEYWORDS.filter(
    (keyword) => keyword in released && released[keyword] !== current[keyword],
  ).map((keyword) => `${path} has another ${keyword}`);
  if (released.enum && !current.enum?.every((value) => released.enum?.includes(value))) {
    violations.push(`${path} has a wider enum`);
  }
  if (released.items)
    violations.push(...listViolations(released.items, current.items, `${path}[]`));
  for (const [name, schema] of Object.entries(released.properties ?? {})) {
    const property = current.properties?.[name];
    violations.push(...listViolations(schema, property, `${path}.${name}`));
    // The backend fills in a default before it responds.
    const isOptional = property && !("default" in property) && !current.required?.includes(name);
    if (isOptional && released.required?.includes(name))
      violations.push(`${path}.${name} is optional`);
  }
  return violations;
}

it("sends only responses that the schemas of version 1.1 accept", async () => {
  const schemasByName = new Map<string, Schema>();
  for (const { method, path, responses } of await listOperations()) {
    for (const [status, { content }] of Object.entries(responses)) {
      const schema = content?.["application/json"]?.schema ?? {};
      schemasByName.set(`${method} ${path} ${status}`, schema as Schema);
    }
  }
  const releasedResponses = readReleasedResponses("1.1");

  expect(releasedResponses).toHaveLength(96);
  expect(
    releasedResponses.flatMap(([name, schema]) =>
      listViolations(schema, schemasByName.get(name), name),
    ),
  ).toEqual([]);
});

const colour = { type: "string", enum: ["red"] };

it.for<[string, Schema]>([
  ["is missing", { properties: {} }],
  ["is optional", { required: [] }],
  ["has another type", { properties: { colour: { ...colour, type: ["string", "null"] } } }],
  ["has a wider enum", { properties: { colour: { ...colour, enum: ["red", "white"] } } }],
])("detects that a property %s", ([violation, changes]) => {
  const released = { properties: { colour }, required: ["colour"] };

  expect(listViolations(released, { ...released, ...changes }, "wine")).toContain(
    `wine.colour ${violation}`,
  );
});
