// Node has built-ins that Hermes lacks. Without them, code that would fail on a phone fails here.
const ABSENT_BUILT_INS: [owner: object, propertyNames: string[]][] = [
  [
    Intl,
    ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  ],
  [Intl.DateTimeFormat.prototype, ["formatRange", "formatRangeToParts"]],
  // Hermes has the number formatToParts on Android only.
  [Intl.NumberFormat.prototype, ["formatRange", "formatRangeToParts", "formatToParts"]],
  [Array.prototype, ["toSorted"]],
  [Object, ["groupBy"]],
  [Map, ["groupBy"]],
];

for (const [owner, propertyNames] of ABSENT_BUILT_INS) {
  for (const propertyName of propertyNames) Reflect.deleteProperty(owner, propertyName);
}
