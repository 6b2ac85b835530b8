/** A stored reason is translated only while its text matches one of these exactly. */
export const reasons = {
  noSystem: "We couldn’t confirm a preservation system.",
  notVerified: "We couldn’t confirm that you run this venue.",
  duplicate: "This venue is already listed.",
  closed: "The venue has closed for good.",
  termsBroken: "The terms of use were broken.",
  leftVenue: "You no longer work at this venue.",
  addedByMistake: "You were added by mistake.",
} as const;
