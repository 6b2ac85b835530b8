import type { Language, OpeningInterval, VenueStatus, WineColour } from "@decivino/validators";
import type { WineCountry } from "../wines/producer";
import type { WineStyleName } from "../wines/styles";

export type WineTag = WineCountry | WineColour | "sparkling" | "premium" | WineStyleName;

/** A fictional venue on a real street. */
export type VenueProfile = {
  name: string;
  address: string;
  coordinates: [lat: number, lng: number];
  description: string;
  hours: OpeningInterval[];
  /** A file in `content/covers`, without its extension. */
  coverName: string | null;
  /** `focus` lists the tags that the selection favours; `priceFactor` scales catalogue prices. */
  wineList: { wineCount: number; focus: WineTag[]; priceFactor: number };
  /** Absent for a venue without ratings. */
  feedback?: { ratingCount: number; meanStars: number };
  /** Defaults to approved. */
  status?: VenueStatus;
  /** Days since the wine list was confirmed. Defaults to a value under three weeks. */
  listAgeDays?: number;
  isPhoneUnlisted?: true;
  /** Inclusive offsets from today. */
  closure?: { startDayOffset: number; endDayOffset: number };
};

export type CityProfile = {
  country: WineCountry;
  /** The language in which the city's venues write. */
  language: Language;
  /** An E.164 number without its last two digits, in a block that is unlikely to be assigned. */
  phonePrefix: string;
  glassMl: number;
  venues: VenueProfile[];
};
