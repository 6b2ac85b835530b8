export const subscriptions = {
  title: "Subscriptions",
  subscribed: "Subscribed. We’ll tell you about new events here.",
  subscribedWithoutNotifications: "Subscribed, but notifications are off.",
  removeVenue: "Unsubscribe from {{name}}",
  removed: "Unsubscribed from {{name}}",
  additionFailed: "Couldn’t subscribe to {{name}}.",
  removalFailed: "Couldn’t unsubscribe from {{name}}.",
  empty: "No subscriptions yet",
  emptyHint: "Tap Subscribe on a venue to hear about its tastings and other events.",
} as const;
