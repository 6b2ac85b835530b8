const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** Upper bounds shared by the forms and the server. Lengths count Unicode code points. */
export const LIMITS = {
  radiusKm: 50,
  nearbyVenueCount: 500,
  searchQueryLength: 100,
  emailLength: 254,
  displayNameLength: 40,
  nameLength: 120,
  designationLength: 60,
  regionLength: 60,
  addressLength: 200,
  phoneLength: 40,
  websiteLength: 300,
  descriptionLength: 2000,
  wineNoteLength: 500,
  commentLength: 1000,
  reasonLength: 500,
  openingIntervalCount: 42,
  closedDateRangeCount: 50,
  extraPourCount: 3,
  glassMl: 1000,
  priceMinor: 10_000_000,
  /** Active wines. */
  winesPerVenue: 2000,
  /** Active and inactive wines, which an import reads to match its rows. */
  storedWinesPerVenue: 20_000,
  upcomingEventsPerVenue: 500,
  eventWeekCount: 12,
  openClaimsPerMember: 10,
  venuesPerStatusChange: 1000,
  jsonBodyBytes: 64 * KIBIBYTE,
  spreadsheetBytes: 5 * MEBIBYTE,
  spreadsheetUnpackedBytes: 50 * MEBIBYTE,
  spreadsheetRowCount: 10_000,
  /** Bounds the memory of an import in the server. The command line has its own process. */
  uploadedVenueCount: 2000,
  /** A PDF or a DOCX, whose pictures can be most of it. */
  menuBytes: 15 * MEBIBYTE,
  wineReviewBytes: 8 * MEBIBYTE,
  importColumnCount: 100,
  photoBytes: 15 * MEBIBYTE,
  photoPixelCount: 60_000_000,
} as const;

export const MIN_GLASS_ML = 10;
export const MIN_VINTAGE = 1800;
export const MAX_VINTAGE = 2100;

/** A venue's averages are withheld below this number of visible ratings. */
export const MIN_VENUE_RATING_COUNT = 3;

export const SIGN_IN_CODE_LENGTH = 6;
