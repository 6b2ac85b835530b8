export const notifications = {
  title: "Notifications",
  venueEvents: "Venue events",
  venueEventsHint: "When a venue you subscribe to announces, moves or cancels an event.",
  scope: "This applies to every phone you’re signed in on. Decivino sends no other notifications.",
  disabled: "Event notifications are off for your account.",
  undetermined: "This phone doesn’t show Decivino’s notifications yet.",
  denied: "Notifications from Decivino are blocked in this phone’s settings.",
  enable: "Turn on notifications",
  openSettings: "Open phone settings",
} as const;
