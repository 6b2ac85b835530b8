import type { EventRecord, VenueRecord } from "@decivino/backend/models/records";
import {
  addDays,
  getEpochDay,
  getLocalDateTime,
  getWeekday,
  MILLISECONDS_PER_MINUTE,
  resolveLocalDateTime,
} from "@decivino/common";
import type { Language } from "@decivino/validators";
import { EVENT_TEMPLATES } from "../content/event-templates";
import { TEST_OPERATOR_VENUES } from "../content/scenarios";
import type { VenueProfile } from "../content/venues/venue-profile";
import { createRandomSource, getCyclicItem, type RandomSource } from "../random-source";
import { createSampleId } from "./identifiers";

type EventSlot = { dayOffset: number; status?: EventRecord["status"] };

/** Venues with shorter lists hold no events. */
const MIN_WINE_COUNT = 15;

const FULL_CALENDAR: EventSlot[] = [
  { dayOffset: 1 },
  { dayOffset: 6 },
  { dayOffset: 13, status: "cancelled" },
  { dayOffset: 27 },
  { dayOffset: -9 },
];

function planEventSlots(
  { name, wineList, closure }: VenueProfile,
  random: RandomSource,
): EventSlot[] {
  if (name === TEST_OPERATOR_VENUES[0]) return FULL_CALENDAR;
  if (wineList.wineCount < MIN_WINE_COUNT) return [];
  return Array.from({ length: random.nextInteger(1, 3) }, (_, index) => ({
    dayOffset: (closure?.endDayOffset ?? 0) + index * 18 + random.nextInteger(1, 12),
  }));
}

function findOpenDate(venue: VenueRecord, earliestDate: string): string {
  const weekday = getWeekday(getEpochDay(earliestDate));
  const dayCounts = venue.hours.map((interval) => (interval.weekday - weekday + 7) % 7);
  return addDays(earliestDate, Math.min(7, ...dayCounts));
}

export function buildEvents(
  venue: VenueRecord,
  profile: VenueProfile,
  language: Language,
  now: Date,
): EventRecord[] {
  const random = createRandomSource(`${venue.id}/events`);
  const today = getLocalDateTime(now, venue.timeZone).date;
  const templates = random.shuffleItems(EVENT_TEMPLATES, ({ tag }) =>
    tag && profile.wineList.focus.includes(tag) ? 20 : 1,
  );

  return planEventSlots(profile, random).map(({ dayOffset, status = "scheduled" }, index) => {
    const { title, description, startTime, durationMinutes } = getCyclicItem(templates, index);
    const date = findOpenDate(venue, addDays(today, dayOffset));
    const start = resolveLocalDateTime({ date, time: startTime }, venue.timeZone);
    return {
      id: createSampleId("event", venue.id, title.en),
      venueId: venue.id,
      title: title[language],
      description: description[language],
      startsAt: start.toISOString(),
      endsAt: new Date(start.getTime() + durationMinutes * MILLISECONDS_PER_MINUTE).toISOString(),
      status,
      revision: 0,
      scheduleRevision: 0,
    };
  });
}
