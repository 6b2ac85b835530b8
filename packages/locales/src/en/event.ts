export const event = {
  title: "Event",
  callToReserve: "Call to reserve",
  shareAndLike: "Share and Like",
  shareText: {
    scheduled: "{{title}} at {{venue}}: {{period}}.",
    cancelled: "Cancelled: {{title}} at {{venue}} ({{period}}).",
  },
  cancelled: "The venue has cancelled this event.",
  ended: "This event has ended",
  showUpcoming: "See upcoming events",
  day: { today: "Today", tomorrow: "Tomorrow", now: "On now" },
  nearby: {
    empty: "No events within {{radiusKm}}\u00a0km",
    emptyHint: "Try another place, or subscribe to a venue to hear about its next event.",
  },
  list: {
    title: "Events",
    showAll: "All events ({{total}})",
    empty: "No upcoming events",
    emptyHint: "Subscribers are told as soon as there is a new one.",
  },
  calendar: {
    add: "Add to calendar",
    added: "Added to calendar",
    outdated:
      "The time has changed. Add the event again, and delete the old entry from your calendar.",
    cancelled: "The venue has cancelled this event. Delete it from your calendar too.",
    result: {
      added: "The event is in your calendar.",
      denied: "Decivino isn’t allowed to add to your calendar. You can allow it in Settings.",
      unavailable: "This phone has no calendar to add to. Set one up in your calendar app first.",
    },
    duplicate: {
      title: "Add it again?",
      message:
        "You have already added this event. Unless you deleted it, it will be in your calendar twice.",
      confirm: "Add again",
    },
  },
} as const;
