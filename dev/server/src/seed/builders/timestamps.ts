import { MILLISECONDS_PER_DAY } from "@decivino/common";

/** Accounts and operator links predate every rating. */
export const ACCOUNT_AGE_DAYS = 400;

export function subtractDays(instant: Date, dayCount: number): Date {
  return new Date(instant.getTime() - dayCount * MILLISECONDS_PER_DAY);
}
