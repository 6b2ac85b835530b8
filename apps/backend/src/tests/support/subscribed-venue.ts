import type { TestBackend } from "./test-backend";

export async function createSubscribedVenue(backend: TestBackend) {
  const { id: venueId } = await backend.createVenue();
  const { operator } = await backend.createOperator(venueId);
  const subscriber = await backend.createMember();
  await subscriber.subscriptions.addVenue(venueId);
  return { venueId, operator, subscriber };
}

/** Runs the due jobs and returns the title of every notification sent so far. */
export async function deliverPushTitles(backend: TestBackend) {
  await backend.runDueJobs();
  return backend.pushSender.sends.map(({ title }) => title);
}
