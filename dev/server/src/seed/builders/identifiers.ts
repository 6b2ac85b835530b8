import { hash } from "node:crypto";
import { normalizeSearchText } from "@decivino/common";

/** Returns a version 8 UUID derived from `keyParts`, so that links survive reseeding. */
export function createSampleId(...keyParts: string[]): string {
  return hash("md5", keyParts.join("/")).replace(
    /(.{8})(.{4}).(.{3}).(.{3})(.{12})/,
    "$1-$2-8$3-8$4-$5",
  );
}

export function createSlug(name: string): string {
  return (normalizeSearchText(name).match(/[a-z]+/g) ?? []).join("-");
}
