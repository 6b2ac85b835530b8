export const push = {
  published: "New event: {{title}}",
  publishedWeekly: "New weekly event: {{title}}",
  rescheduled: "New time: {{title}}",
  cancelled: "Cancelled: {{title}}",
} as const;
