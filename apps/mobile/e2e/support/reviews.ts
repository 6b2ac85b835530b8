import type { TestBackend } from "./test-backend";

/** Adds the newest rating of the operator's venue, by a new member, with the operator's reply. */
export async function createReview(backend: TestBackend, comment: string, reply: string) {
  const venue = await backend.getVenueByName("Třetí deci");
  const author = await backend.createMember("Rude Reviewer");
  const scores = { wine: 1, service: 1, ambience: 1, value: 1 };
  const rating = await author.venues.upsertRating(venue.id, { ...scores, comment });
  await (await backend.signIn("operator")).operator.upsertReply(rating.id, { reply });
  return { venue, author, rating };
}
