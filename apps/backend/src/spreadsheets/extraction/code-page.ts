const COUNTRIES_BY_CODE_PAGE = {
  "windows-1250": ["AL", "BA", "CZ", "HR", "HU", "ME", "PL", "RO", "SI", "SK"],
  "windows-1251": ["BG", "BY", "MK", "RU", "UA"],
  "windows-1253": ["CY", "GR"],
  "windows-1254": ["TR"],
  "windows-1257": ["EE", "LT", "LV"],
};

/** Returns the encoding in which Excel saves CSV in `country`. */
export function getCodePage(country: string): string {
  const entries = Object.entries(COUNTRIES_BY_CODE_PAGE);
  return entries.find(([, countries]) => countries.includes(country))?.[0] ?? "windows-1252";
}
