import { sql, type RawBuilder } from "kysely";

/** Unlike `in`, this takes one parameter for any number of values, including none. */
export function matchAnyValue(column: string, values: readonly string[]): RawBuilder<boolean> {
  // An empty array implies every predicate, which lets the planner scan a whole partial index.
  if (values.length === 0) return sql`false`;
  return sql`${sql.ref(column)} = any(${values})`;
}

export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, "\\$&");
}
