import { normalizeSearchText } from "@decivino/common";
import { CellError } from "./cell-error";
import { createKeywordSet } from "./keywords";

const TRUE_KEYWORDS = createKeywordSet("yes, y, true, ano, a, pravda, tak, t, prawda, 1, x, ✓, ✔");
const FALSE_KEYWORDS = createKeywordSet("no, n, false, f, ne, nepravda, nie, falsz, 0, -");

export function parseBoolean(text: string): boolean {
  const keyword = normalizeSearchText(text).replace(/\.$/, "");
  if (TRUE_KEYWORDS.has(keyword)) return true;
  if (FALSE_KEYWORDS.has(keyword)) return false;
  throw new CellError("invalid_boolean", "value must be yes or no in Czech, Polish or English");
}
