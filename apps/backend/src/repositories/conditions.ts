import { sql, type RawBuilder } from "kysely";

/** Unlike `in`, this takes one parameter for any number of values, including none. */
export function matchAnyValue(column: string, values: readonly string[]): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(${values})`;
}

export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, "\\$&");
}
