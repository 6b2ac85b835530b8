export const push = {
  published: "Nowe wydarzenie: {{title}}",
  publishedWeekly: "Nowe cotygodniowe wydarzenie: {{title}}",
  rescheduled: "Zmiana terminu: {{title}}",
  cancelled: "Odwołano: {{title}}",
} as const;
