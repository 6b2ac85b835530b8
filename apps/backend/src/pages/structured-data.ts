import { calculateOverallRating, formatVolume, formatWineName, listPours } from "@decivino/common";
import type {
  EventWithVenue,
  VenueDetail,
  VenueSummary,
  Wine,
  WineWithVenue,
} from "@decivino/validators";

/** A schema.org node. Records can hold private properties, so each property is copied by name. */
export type StructuredData = { "@type": string } & Record<string, unknown>;

const DAYS_OF_WEEK = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

/** Escapes `<`, so that no value can close the script element or open a comment in it. */
export function serializeStructuredData(data: StructuredData): string {
  return JSON.stringify({ "@context": "https://schema.org", ...data }).replaceAll("<", "\\u003c");
}

function describeRating(average: number | null, ratingCount: number): StructuredData | undefined {
  if (average === null) return undefined;
  return { "@type": "AggregateRating", ratingValue: Number(average.toFixed(2)), ratingCount };
}

function describePlace(venue: VenueSummary, publicUrl: string): StructuredData {
  return {
    "@type": "BarOrPub",
    name: venue.name,
    url: `${publicUrl}/venue/${venue.id}`,
    address: venue.address,
    geo: { "@type": "GeoCoordinates", latitude: venue.lat, longitude: venue.lng },
    image: venue.photoUrl ? publicUrl + venue.photoUrl : undefined,
  };
}

function describeOffers(wine: Wine, seller?: StructuredData): StructuredData[] {
  return listPours(wine).map(({ glassMl, priceMinor }) => ({
    "@type": "Offer",
    name: formatVolume(glassMl),
    price: priceMinor / 100,
    priceCurrency: wine.currency,
    seller,
  }));
}

export function describeVenue(venue: VenueDetail, publicUrl: string): StructuredData {
  return {
    ...describePlace(venue, publicUrl),
    description: venue.description || undefined,
    telephone: venue.phone ?? undefined,
    sameAs: venue.website ?? undefined,
    hasMenu: `${publicUrl}/venue/${venue.id}/menu`,
    aggregateRating: describeRating(
      venue.ratingAvg && calculateOverallRating(venue.ratingAvg),
      venue.ratingCount,
    ),
    openingHoursSpecification: venue.hours
      .filter(({ closed }) => !closed)
      .map(({ weekday, opens, closes }) => ({
        "@type": "OpeningHoursSpecification",
        dayOfWeek: DAYS_OF_WEEK[weekday],
        opens,
        // Search engines read 00:00 to 00:00 as closed all day.
        closes: closes === "00:00" ? "23:59" : closes,
      })),
  };
}

export function describeMenu(venue: VenueDetail, publicUrl: string): StructuredData {
  return {
    "@type": "Menu",
    name: venue.name,
    hasMenuItem: venue.wines.map((wine) => ({
      "@type": "MenuItem",
      name: formatWineName(wine),
      url: `${publicUrl}/wine/${wine.id}`,
      offers: describeOffers(wine),
    })),
  };
}

export function describeWine(wine: WineWithVenue, publicUrl: string): StructuredData {
  return {
    "@type": "Product",
    name: formatWineName(wine),
    url: `${publicUrl}/wine/${wine.id}`,
    description: wine.description || undefined,
    brand: wine.producer ? { "@type": "Brand", name: wine.producer } : undefined,
    countryOfOrigin: wine.country ? { "@type": "Country", name: wine.country } : undefined,
    aggregateRating: describeRating(wine.ratingAvg, wine.ratingCount),
    offers: describeOffers(wine, describePlace(wine.venue, publicUrl)),
  };
}

export function describeEvent(event: EventWithVenue, publicUrl: string): StructuredData {
  return {
    "@type": "Event",
    name: event.title,
    url: `${publicUrl}/event/${event.id}`,
    description: event.description || undefined,
    startDate: event.startsAt,
    endDate: event.endsAt,
    eventStatus: `https://schema.org/${event.status === "cancelled" ? "EventCancelled" : "EventScheduled"}`,
    location: describePlace(event.venue, publicUrl),
  };
}
