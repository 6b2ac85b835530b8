export const push = {
  published: "Nová akce: {{title}}",
  publishedWeekly: "Nově každý týden: {{title}}",
  rescheduled: "Změna termínu: {{title}}",
  cancelled: "Zrušeno: {{title}}",
} as const;
