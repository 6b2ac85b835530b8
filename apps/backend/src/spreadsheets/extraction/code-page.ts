const CENTRAL_EUROPEAN_COUNTRIES = new Set(["AL", "BA", "CZ", "HR", "HU", "PL", "RO", "SI", "SK"]);

export type CodePage = "windows-1250" | "windows-1252";

/** Returns the encoding in which Excel saves CSV in `country`. */
export function getCodePage(country: string): CodePage {
  return CENTRAL_EUROPEAN_COUNTRIES.has(country) ? "windows-1250" : "windows-1252";
}
