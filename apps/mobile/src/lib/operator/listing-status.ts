import { MILLISECONDS_PER_DAY } from "@decivino/common";
import { CONFIRMATION_PERIOD_DAYS, type OperatorVenue } from "@decivino/validators";

type ChecklistItem = {
  name: "wines" | "hours" | "photo" | "phone" | "description";
  /** The console screen that completes the item. */
  screenName: "wines" | "hours" | "profile";
  isComplete: boolean;
};

/** In order of importance to guests. */
export function getChecklist(venue: OperatorVenue): ChecklistItem[] {
  return [
    { name: "wines", screenName: "wines", isComplete: venue.activeWineCount > 0 },
    { name: "hours", screenName: "hours", isComplete: venue.hours.length > 0 },
    { name: "photo", screenName: "profile", isComplete: venue.photoUrl !== null },
    { name: "phone", screenName: "profile", isComplete: venue.phone !== null },
    { name: "description", screenName: "profile", isComplete: venue.description !== "" },
  ];
}

export function isConfirmationDue(
  venue: Pick<OperatorVenue, "status" | "activeWineCount" | "wineListConfirmedAt">,
  now: Date,
): boolean {
  if (venue.status !== "approved" || venue.activeWineCount === 0) return false;
  if (venue.wineListConfirmedAt === null) return true;
  const ageMs = now.getTime() - Date.parse(venue.wineListConfirmedAt);
  return ageMs >= CONFIRMATION_PERIOD_DAYS * MILLISECONDS_PER_DAY;
}
