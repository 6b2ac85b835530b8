export const operatorFeedback = {
  feedback: {
    title: "Feedback",
    tabs: {
      overview: "Overview",
      ratings: "Ratings",
      wines: "Wines",
    },
    emptyHint:
      "Put the table card on your tables. Its QR code takes guests straight to the wine they’re tasting.",
    threshold: "Guests see your averages once you have {{minimum}} ratings.",
    distribution: "Ratings by stars",
    trend: "Month by month",
    previousMonth: "Previous month",
    nextMonth: "Next month",
    trendHint: "Average rating over the last year.",
    reportHint:
      "An administrator will review it, and it stays public until then. Its author won’t learn who reported it.",
    recentComments: "Recent comments",
    allRatings: "All ratings ({{ratingCount}})",
    bestWines: "Best rated",
    worstWines: "Lowest rated",
    recentWineRatings: "Recent ratings",
  },
  reply: {
    add: "Reply",
    edit: "Edit reply",
    title: "Public reply",
    text: "Your reply",
    hint: "Everyone sees it under the rating.",
    publish: "Publish reply",
    saved: "Reply published.",
    deletion: {
      action: "Delete reply",
      title: "Delete your reply?",
      message: "The rating stays, and you can reply again later.",
    },
  },
  reports: {
    title: "Guest reports",
    summary: "Missing wines, wrong hours",
    openCount: "{{reportCount}} open",
    count_one: "Reported once, on {{date}}",
    count_other: "Reported {{count}} times since {{date}}",
    wine: {
      reason: "Wine not available",
      fix: "Take off the list",
      dismiss: "We have it",
    },
    hours: {
      reason: "Wrong opening hours",
      fix: "Edit hours",
    },
    closure: {
      reason: "Closed for good",
      fix: "Add a closure",
      hint: "Only closed for a while? Add the dates. If you’ve closed for good, leave this report open: administrators see it too.",
    },
    resolve: "Mark resolved",
    resolved: "Report resolved.",
    wineDeactivated: "Taken off the list. You can switch it back on in Wine list.",
    empty: {
      title: "Nothing to fix",
      message: "When a guest reports a missing wine or wrong hours, it appears here.",
    },
  },
} as const;
