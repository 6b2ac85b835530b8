import { sql, type SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../database/tables";
import { toSearchName } from "../derived-data/venue-columns";
import { escapeLikePattern } from "./conditions";

// The SQL function `list_name_keys` indexes each word's substrings of these lengths.
const SHORT_KEY_LENGTH = 3;
const LONG_KEY_LENGTH = 5;

/** Returns the words of `text`. A short one has a leading space: it matches only a word's start. */
export function listNameTerms(text: string): string[] {
  const words = new Set(toSearchName(text).split(" ").filter(Boolean));
  return [...words].map((word) => ([...word].length < SHORT_KEY_LENGTH ? ` ${word}` : word));
}

function getIndexKey(term: string): string {
  const characters = [...term];
  const keyLength = characters.length < LONG_KEY_LENGTH ? SHORT_KEY_LENGTH : LONG_KEY_LENGTH;
  return characters.slice(0, keyLength).join("");
}

/** Selects the IDs of the venues whose name contains each term of `text`. */
export function selectNameMatches(
  database: Database,
  text: string,
): SelectQueryBuilder<Tables, "venueNames", { id: string }> {
  let query = database.selectFrom("venueNames").select("id");
  for (const term of listNameTerms(text)) {
    query = query
      .where(sql`list_name_keys("searchName")`, "@>", sql.val([getIndexKey(term)]))
      .where("searchName", "like", `%${escapeLikePattern(term.trim())}%`);
  }
  return query;
}
