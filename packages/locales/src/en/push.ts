export const push = {
  published: "New event: {{title}}",
  rescheduled: "New time: {{title}}",
  cancelled: "Cancelled: {{title}}",
} as const;
