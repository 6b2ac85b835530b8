export const push = {
  published: "Nová akce: {{title}}",
  rescheduled: "Změna termínu: {{title}}",
  cancelled: "Zrušeno: {{title}}",
} as const;
