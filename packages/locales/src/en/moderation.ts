export const moderation = {
  openActions: "Report or block {{name}}",
  actionsTitle: "Report or block",
  reporters: "Who reported this",
  reportAndBlock: { submit: "Report and block" },
  report: {
    title: {
      rating: "Report this rating",
      reply: "Report the venue’s reply",
      wine: "Report this wine",
      venue: "Report a problem",
    },
    abuseHint:
      "You’ll stop seeing it, and an administrator will review it. Its author won’t learn who reported it.",
    listingHint:
      "We’ll tell the venue and our administrators. The venue won’t learn who reported it.",
    reasonLabel: "What’s wrong?",
    option: "Also report this rating",
    submit: "Send report",
    sent: "Thank you. Your report has been sent.",
    sentAndBlocked: "Your report has been sent, and {{name}} is blocked.",
  },
  reason: {
    offensive: "Offensive or hateful",
    spam: "Spam or advertising",
    off_topic: "Off topic",
    personal_data: "Reveals personal details",
    not_available: "Wine not available",
    wrong_hours: "Wrong opening hours",
    closed_permanently: "Closed for good",
  },
  block: {
    action: "Block this author",
    option: "Also block this author",
    submit: "Block",
    hint: "You won’t see their ratings. They aren’t told.",
    blocked: "{{name}} is blocked.",
    unblocked: "{{name}} is unblocked.",
  },
} as const;
