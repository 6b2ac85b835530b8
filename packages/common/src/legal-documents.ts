/** Each name is a path segment and a key of the `legal.documents` messages. */
export const LEGAL_DOCUMENTS = [
  "responsible-drinking",
  "terms",
  "privacy",
  "contact",
  "licences",
] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENTS)[number];

/** The sources and licence texts that the `licences` document credits. */
export const LICENCE_LINKS = [
  { title: "GeoNames", url: "https://www.geonames.org/" },
  { title: "polskie-miejscowosci", url: "https://github.com/jjbartek/polskie-miejscowosci" },
  { title: "CC BY 4.0", url: "https://creativecommons.org/licenses/by/4.0/" },
  { title: "SIL Open Font License 1.1", url: "https://openfontlicense.org/" },
  { title: "Apache License 2.0", url: "https://www.apache.org/licenses/LICENSE-2.0" },
];
