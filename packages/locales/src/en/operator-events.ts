export const operatorEvents = {
  events: {
    title: "Events",
    next: "Next: {{title}}",
    upcoming: "Upcoming ({{eventCount}})",
    past: "Past ({{eventCount}})",
    ended: "Ended",
    add: "New event",
    repeat: "Plan it again",
    empty: {
      title: "Nothing planned",
      message:
        "Hosting a tasting or a winemaker? Publish it, and your subscribers get a notification.",
    },
  },
  eventForm: {
    title: "Event",
    name: "Event title",
    startDate: "Start date",
    startTime: "Start time",
    endDate: "End date",
    endTime: "End time",
    timeZone: "Times are local to the venue ({{timeZone}}), where it’s now {{time}}.",
    descriptionHint: "Wines, price and how to book.",
    notification: {
      published: "Subscribers get a notification as soon as you publish.",
      rescheduled: "Subscribers will be notified of the new time when you save.",
      edited: "Subscribers are notified only if you change the date or time.",
    },
    submit: {
      published: "Publish and notify",
      rescheduled: "Save and notify",
      edited: "Save",
    },
    published: "Event published.",
  },
  cancellation: {
    action: "Cancel event",
    title: "Cancel this event?",
    message: "Subscribers will be notified that “{{title}}” is cancelled. This can’t be undone.",
    confirm: "Cancel and notify",
    keep: "Keep event",
    done: "Event cancelled.",
  },
} as const;
