import { getLocalMinutes, MILLISECONDS_PER_MINUTE } from "@decivino/common";
import type { VenueEvent } from "@decivino/validators";

export function differsFromDeviceTime(timeZone: string, instant: Date): boolean {
  const deviceMinutes =
    Math.floor(instant.getTime() / MILLISECONDS_PER_MINUTE) - instant.getTimezoneOffset();
  return getLocalMinutes(instant, timeZone) !== deviceMinutes;
}

export function hasEventEnded({ endsAt }: Pick<VenueEvent, "endsAt">, instant: Date): boolean {
  return Date.parse(endsAt) <= instant.getTime();
}
