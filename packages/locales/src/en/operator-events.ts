export const operatorEvents = {
  events: {
    title: "Events",
    next: "Next: {{title}}",
    upcoming: "Upcoming ({{eventCount}})",
    past: "Past",
    ended: "Ended",
    add: "New event",
    copy: "Copy or repeat",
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
    timeZone: "Times are local to the venue, where it’s now {{time}}.",
    descriptionHint: "Wines, price and how to book.",
    repetition: {
      title: "Repeat",
      once: "Doesn’t repeat",
      weekly: "Weekly, {{weekCount}} times",
      lastDate: "Last on {{date}}",
    },
    notification: {
      series:
        "Subscribers get one notification for the whole series. You can then edit or cancel each date on its own.",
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
    seriesPublished: "Events published.",
  },
  cancellation: {
    action: "Cancel event",
    title: "Cancel this event?",
    message: "Subscribers will be notified that “{{title}}” is cancelled. This can’t be undone.",
    confirm: "Cancel and notify",
    unlisted: {
      message:
        "The venue isn’t listed, so nobody is notified now. If it’s restored in time, subscribers will be told that “{{title}}” is cancelled. This can’t be undone.",
      confirm: "Yes, cancel it",
    },
    keep: "Keep event",
    done: "Event cancelled.",
  },
} as const;
