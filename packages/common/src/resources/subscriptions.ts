import { subscriptionListSchema, type List, type SubscribedVenue } from "@decivino/validators";
import { noContentSchema, type Transport } from "../transport";

export type SubscriptionsResource = {
  listVenues: () => Promise<List<SubscribedVenue>>;
  addVenue: (venueId: string) => Promise<void>;
  removeVenue: (venueId: string) => Promise<void>;
};

export function createSubscriptionsResource(sendRequest: Transport): SubscriptionsResource {
  return {
    listVenues: () =>
      sendRequest({ method: "GET", path: "/subscriptions", schema: subscriptionListSchema }),
    addVenue: (venueId) =>
      sendRequest({ method: "PUT", path: `/subscriptions/${venueId}`, schema: noContentSchema }),
    removeVenue: (venueId) =>
      sendRequest({ method: "DELETE", path: `/subscriptions/${venueId}`, schema: noContentSchema }),
  };
}
