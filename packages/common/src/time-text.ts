const TIME_PATTERN = /^(\d{1,2})(?:[:.,]?([0-5]\d)(?::00)?)? ?(?:(am|pm)|h|hod\.?)?$/;

/** Converts a time as people type it (`17`, `1730`, `17.30`, `24:00`, `5 pm`) to `HH:mm`. */
export function normalizeTimeText(text: string): string | undefined {
  const [, hourText, minutes = "00", meridiem] = TIME_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  const hour = Number(hourText);
  const isValid = meridiem ? hour <= 12 : hour < 24 || (hour === 24 && minutes === "00");
  if (!isValid) return undefined;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === "pm" ? 12 : 0) : hour % 24;
  return `${String(hourOfDay).padStart(2, "0")}:${minutes}`;
}
