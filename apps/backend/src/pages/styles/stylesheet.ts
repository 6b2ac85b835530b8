import { createHash } from "node:crypto";
import { BASE_STYLES } from "./base";
import { CATALOG_STYLES } from "./catalog";
import { CONTROL_STYLES } from "./controls";
import { DIRECTORY_STYLES } from "./directory";
import { LAYOUT_STYLES } from "./layout";
import { PRINT_STYLES } from "./print";

/** Inlined in each page, so that the first response can be painted on a weak connection. */
export const STYLESHEET =
  BASE_STYLES + LAYOUT_STYLES + CONTROL_STYLES + CATALOG_STYLES + DIRECTORY_STYLES + PRINT_STYLES;

export const STYLESHEET_HASH = `sha256-${createHash("sha256").update(STYLESHEET).digest("base64")}`;
