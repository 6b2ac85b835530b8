import { randomUUID } from "node:crypto";
import {
  MIN_VENUE_RATING_COUNT,
  type Amenities,
  type AmenityChanges,
  type NewVenue,
  type VenueChanges,
  type VenueDetail,
  type VenueStatus,
  type VenueSummary,
} from "@decivino/validators";
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js";
import { InvalidFieldError } from "../errors";
import { calculateVenueAverages, EMPTY_VENUE_RATING_TOTALS } from "./rating-totals.model";
import type { PhotoSize, VenueRecord } from "./records";
import { findTimeZone } from "../time-zones/find-time-zone";

function parseCountry(country: string): CountryCode {
  if (isSupportedCountry(country)) return country;
  throw new InvalidFieldError("country", `must be an ISO 3166 alpha-2 code, received ${country}`);
}

function parsePhone(
  text: string | null,
  country: CountryCode,
): Pick<VenueRecord, "phone" | "formattedPhone"> {
  if (text === null) return { phone: null, formattedPhone: null };
  const phoneNumber = parsePhoneNumberFromString(text, country);
  if (!phoneNumber?.isValid()) {
    throw new InvalidFieldError(
      "phone",
      `must be a valid number in country ${country} or start with +`,
    );
  }
  return { phone: phoneNumber.number, formattedPhone: phoneNumber.formatInternational() };
}

function mergeAmenities(amenities: AmenityChanges, changes: AmenityChanges = {}): Amenities {
  const entries = Object.entries({ ...amenities, ...changes });
  return Object.fromEntries(entries.filter(([, isAvailable]) => isAvailable !== null));
}

/** Derives the time zone and the E.164 phone number. Throws an `InvalidFieldError` on `phone` or `country`. */
export function applyVenueChanges(
  venue: Omit<VenueRecord, "timeZone" | "formattedPhone" | "updatedAt">,
  changes: VenueChanges,
  now: Date,
): VenueRecord {
  const merged = { ...venue, ...changes };
  return {
    ...merged,
    ...parsePhone(merged.phone, parseCountry(merged.country)),
    amenities: mergeAmenities(venue.amenities, changes.amenities),
    timeZone: findTimeZone(merged),
    updatedAt: now.toISOString(),
  };
}

/** Unlike an edit, this clears the optional fields that `fields` omits. */
export function replaceContactFields(venue: VenueRecord, fields: NewVenue, now: Date): VenueRecord {
  return applyVenueChanges(venue, { phone: null, website: null, ...fields }, now);
}

export function createVenueRecord(
  fields: NewVenue & VenueChanges,
  status: VenueStatus,
  now: Date,
): VenueRecord {
  const defaults = {
    id: randomUUID(),
    description: "",
    phone: null,
    website: null,
    hours: [],
    closedDateRanges: [],
    photoId: null,
    nextEvents: [],
    nextEventsExpireAt: null,
    activeWineCount: 0,
    wineListConfirmedAt: null,
    ratingTotals: EMPTY_VENUE_RATING_TOTALS,
    isEquipmentApproved: status !== "pending",
    isPositionApproximate: false,
    hiddenReason: null,
    importKey: null,
  };
  return applyVenueChanges({ ...defaults, ...fields, status, amenities: {} }, fields, now);
}

function getPhotoUrl({ photoId }: VenueRecord, size: PhotoSize): string | null {
  return photoId === null ? null : `/photos/${photoId}/${size}`;
}

export function toVenueSummary(venue: VenueRecord): VenueSummary {
  const { id, name, address, lat, lng, timeZone, hours, closedDateRanges, ratingTotals } = venue;
  const hasEnoughRatings = ratingTotals.count >= MIN_VENUE_RATING_COUNT;
  return {
    id,
    name,
    address,
    lat,
    lng,
    timeZone,
    hours,
    closedDateRanges,
    nextEvents: venue.nextEvents,
    photoUrl: getPhotoUrl(venue, "list"),
    ratingAvg: hasEnoughRatings ? calculateVenueAverages(ratingTotals) : null,
    ratingCount: ratingTotals.count,
    activeWineCount: venue.activeWineCount,
    amenities: venue.amenities,
  };
}

export function toVenueProfile(venue: VenueRecord): Omit<VenueDetail, "wines" | "events"> {
  return {
    ...toVenueSummary(venue),
    photoUrl: getPhotoUrl(venue, "detail"),
    country: venue.country,
    description: venue.description,
    phone: venue.phone,
    formattedPhone: venue.formattedPhone,
    website: venue.website,
    wineListConfirmedAt: venue.wineListConfirmedAt,
    updatedAt: venue.updatedAt,
  };
}
